import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { textStyles, type ColorName } from '../theme/theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  /** Equal-width digits, for times and money. */
  tabular?: boolean;
}

/** Text that is already large scales less, so that it still fits at the largest system font size. */
const maxFontScales: Partial<Record<keyof typeof textStyles, number>> = {
  display: 1.3,
  title: 1.5,
  micro: 1.2,
};

export function Text({ variant = 'body', color = 'text', tabular, style, ...props }: Props) {
  const { colors } = useTheme();
  const { lineHeight, ...fontStyle } = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? 2}
      // Unlike View, React Native's Text does not map aria-live.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        fontStyle,
        // With a fixed line height, iOS can shrink text that fits down to 4 pt.
        props.adjustsFontSizeToFit ? { minHeight: lineHeight } : { lineHeight },
        { color: colors[color] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
