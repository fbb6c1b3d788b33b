import { View } from 'react-native';

import { Text } from '../../../../components/Text';

/** A reason or comment in a person's own words. */
export function Remark({ text, numberOfLines }: { text: string; numberOfLines?: number }) {
  return (
    <View className="mt-1 rounded-xl bg-background px-3 py-2">
      <Text numberOfLines={numberOfLines}>{text}</Text>
    </View>
  );
}
