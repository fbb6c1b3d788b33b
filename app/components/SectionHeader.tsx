import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: Props) {
  return (
    <View className="mt-1.5 flex-row items-center gap-3">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      {trailing}
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="-my-3 min-h-11 justify-center pl-3 active:opacity-60"
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
