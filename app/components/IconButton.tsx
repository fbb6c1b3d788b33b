import { Pressable } from 'react-native';

import type { ColorName } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, onPress, color = 'text', disabled, className = '' }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-50 ${disabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
