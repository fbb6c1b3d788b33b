import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { RequestStatusBadge } from '../../../shared/request-parts/RequestStatusBadge';

export function DecidedDayOffRow({ dayOff }: { dayOff: Schemas['DayOff'] }) {
  const t = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();
  const typeLabel = t(`daysOff.type.${dayOff.type}`);
  const conflictCount = dayOff.impact?.shifts.filter((shift) => shift.date >= today).length ?? 0;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={dayOff.userName} />}
        title={dayOff.userName}
        subtitle={`${typeLabel}\n${formatDateRange(dayOff.from, dayOff.to)}`}
        trailing={<RequestStatusBadge status={dayOff.status} />}
        onPress={() => navigation.navigate('DayOffDetail', { dayOffId: dayOff.id })}
      >
        {conflictCount > 0 && (
          <Text variant="captionStrong" color="danger">
            {t('daysOff.inbox.shiftsToReassign', { count: conflictCount })}
          </Text>
        )}
      </ListRow>
    </ListCard>
  );
}
