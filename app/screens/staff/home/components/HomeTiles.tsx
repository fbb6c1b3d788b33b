import { useNavigation } from '@react-navigation/native';

import { Columns } from '../../../../components/Columns';
import { StatTile } from '../../../../components/StatTile';
import { useToday } from '../../../../hooks/useNow';
import { useOwnDayOffs } from '../../../../hooks/useOwnDayOffs';
import { useOwnHours } from '../../../../hooks/useOwnHours';
import { useTranslation } from '../../../../i18n/useTranslation';
import { addDays, getWeekStart } from '../../../../utils/date';
import { formatDuration } from '../../../../utils/formatter';

const UNKNOWN_VALUE = '–';

export function HomeTiles() {
  const t = useTranslation();
  const navigation = useNavigation();
  const weekStart = getWeekStart(useToday());
  const { data: hours } = useOwnHours(weekStart, addDays(weekStart, 6));
  const { data: dayOffs } = useOwnDayOffs(weekStart, addDays(weekStart, 365));
  const pendingCount = dayOffs?.filter(({ status }) => status === 'pending').length;
  const dayOffsValue = pendingCount
    ? t('clock.home.pendingDaysOff', { count: pendingCount })
    : t('clock.home.noPendingDaysOff');

  return (
    <Columns>
      <StatTile
        icon="time-outline"
        tone="primary"
        value={hours ? formatDuration(hours.regularMinutes + hours.overtimeMinutes) : UNKNOWN_VALUE}
        label={t('clock.home.thisWeek')}
        onPress={() => navigation.navigate('MyHours')}
      />
      <StatTile
        icon="sunny-outline"
        tone="warning"
        value={dayOffs ? dayOffsValue : UNKNOWN_VALUE}
        label={t('clock.home.daysOff')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Requests' })}
      />
    </Columns>
  );
}
