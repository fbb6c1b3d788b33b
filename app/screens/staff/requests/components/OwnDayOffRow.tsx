import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Quote } from '../../../../components/Quote';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { dayOffAppearances } from '../../../../theme/requestAppearance';
import { countDays } from '../../../../utils/date';
import { joinDetails } from '../../../../utils/text';
import { RequestStatusBadge } from '../../../shared/request-parts/RequestStatusBadge';

export function OwnDayOffRow({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const { from, to, type } = dayOff;
  return (
    <ListCard>
      <ListRow
        leading={<IconCircle {...dayOffAppearances[type]} />}
        title={formatDateRange(from, to)}
        subtitle={joinDetails(
          t(`daysOff.type.${type}`),
          t('daysOff.dayCount', { count: countDays(from, to) }),
        )}
        trailing={<RequestStatusBadge status={dayOff.status} />}
        onPress={() => navigation.navigate('DayOffDetail', { dayOffId: dayOff.id })}
      />
      {dayOff.comment ? (
        <View className="px-4 py-3">
          <Quote text={dayOff.comment} authorName={dayOff.decidedByName} numberOfLines={3} />
        </View>
      ) : null}
    </ListCard>
  );
}
