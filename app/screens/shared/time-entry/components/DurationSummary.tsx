import { View } from 'react-native';

import { Text } from '../../../../components/Text';

export function DurationSummary({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      aria-live="polite"
      className="flex-row items-center gap-3 rounded-xl bg-primaryTint px-3.5 py-3"
    >
      <Text variant="label" color="primary" className="flex-1">
        {label}
      </Text>
      <Text variant="heading" color="primary" tabular>
        {value}
      </Text>
    </View>
  );
}
