import { View } from 'react-native';

import { Text } from '../../../../components/Text';

interface Props {
  label: string;
  value: string;
  isStrong?: boolean;
}

export function FigureLine({ label, value, isStrong }: Props) {
  const variant = isStrong ? 'label' : 'body';
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={variant} color={isStrong ? 'text' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text variant={variant} tabular>
        {value}
      </Text>
    </View>
  );
}
