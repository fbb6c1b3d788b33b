import { Pressable, View } from 'react-native';

import type { Tone } from '../theme/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress?: () => void;
}

export function StatTile({ icon, tone, value, label, onPress }: Props) {
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="grow flex-row items-center gap-2 rounded-2xl bg-surface py-3 pl-3 pr-1 active:opacity-70"
    >
      <IconCircle icon={icon} tone={tone} size={36} />
      <View className="flex-1">
        <Text variant="heading" tabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
