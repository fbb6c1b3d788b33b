import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Quote } from '../../../../components/Quote';
import { Text } from '../../../../components/Text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RequestHeader } from '../../request-parts/RequestHeader';
import { useRequestText } from '../../request-parts/useRequestText';

export function DayOffSummary({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const t = useTranslation();
  const { formatDayOffPeriod } = useRequestText();
  return (
    <View className="gap-3">
      <RequestHeader
        name={dayOff.userName}
        label={t(`daysOff.type.${dayOff.type}`)}
        createdAt={dayOff.createdAt}
        origin={dayOff.isRecorded ? 'recorded' : 'asked'}
        status={dayOff.status}
      />
      <View className="gap-0.5">
        <Text variant="heading">{formatDayOffPeriod(dayOff)}</Text>
        <Quote text={dayOff.reason} />
      </View>
    </View>
  );
}
