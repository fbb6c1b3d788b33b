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
      className="grow flex-row items-center gap-2.5 rounded-2xl bg-surface p-3 active:opacity-70"
    >
      <IconCircle icon={icon} tone={tone} />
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
