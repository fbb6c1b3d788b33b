import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import type { ColorName } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { background: 'action', foreground: 'onAction' },
  secondary: { background: 'neutralTint', foreground: 'text' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'primary' },
  /** White buttons for the blue, the green and the red GradientCard. */
  onBlue: { background: 'onAction', foreground: 'action' },
  onGreen: { background: 'onAction', foreground: 'successStart' },
  onRed: { background: 'onAction', foreground: 'dangerStart' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** 44 pt high instead of 52, for cards and toolbars. */
  compact?: boolean;
  /** Shows `icon` without the label, where a large font leaves no room for it. */
  isIconOnly?: boolean;
  /** Shows a spinner and ignores taps. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, compact, isLoading, disabled, className = '' } = props;
  const { colors } = useTheme();
  const { background, foreground } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-[14px] px-4 py-2 active:opacity-70 ${compact ? 'min-h-11' : 'min-h-control'} ${disabled ? 'opacity-50' : ''} ${className}`}
      style={background && { backgroundColor: colors[background] }}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      {!props.isIconOnly && (
        <Text
          variant={compact ? 'label' : 'heading'}
          color={foreground}
          maxFontSizeMultiplier={compact ? 1.5 : 2}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
