import { View } from 'react-native';

import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';

interface Props {
  date: string;
  isSelected: boolean;
  isToday?: boolean;
}

/** A weekday above its day of the month, one seventh of a phone wide. */
export function DayLabel({ date, isSelected, isToday }: Props) {
  const { formatDate } = useFormatter();
  const restingColor = isToday ? 'primary' : undefined;
  const accentColor = isSelected ? 'onAction' : restingColor;
  return (
    <View
      // Android drops the radius of a flattened view that gains a background.
      collapsable={false}
      className={`grow items-center justify-center rounded-[10px] py-0.5 ${isSelected ? 'bg-action' : ''}`}
    >
      <Text variant="micro" color={accentColor ?? 'muted'} numberOfLines={1}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="label" color={accentColor ?? 'text'} tabular maxFontSizeMultiplier={1.4}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}
