import { View } from 'react-native';

import { useFormatter } from '../hooks/useFormatter';
import { useTranslation } from '../i18n/useTranslation';
import { Text } from './Text';

/** The weekday above the day of the month. */
export function DateBlock({ date, isToday }: { date: string; isToday?: boolean }) {
  const t = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View className="min-w-11 items-center">
      <Text variant={isToday ? 'captionStrong' : 'caption'} color={isToday ? 'primary' : 'muted'}>
        {isToday ? t('common.today') : formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="heading" tabular>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
