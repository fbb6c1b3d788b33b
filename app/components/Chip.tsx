import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `checkbox` if several chips of the group can be selected. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, icon, role = 'radio' }: Props) {
  const color = isSelected ? 'primary' : 'text';
  const iconName = isSelected ? 'checkmark' : icon;
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 active:opacity-70 ${isSelected ? 'border-primary bg-primaryTint' : 'border-border bg-surface'}`}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
