import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { Schemas } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useOwnDayOffs } from '../../../hooks/useOwnDayOffs';
import { useOwnShifts } from '../../../hooks/useOwnShifts';
import { useClaimableShifts } from '../../../hooks/useShiftTransfers';
import { useTranslation } from '../../../i18n/useTranslation';
import type { MainParamList, ScreenProps } from '../../../navigation/types';
import { addDays, countMinutes, getWeekStart } from '../../../utils/date';
import { joinDetails } from '../../../utils/text';
import { ClaimableShifts } from '../../shared/shift-transfer/components/ClaimableShifts';
import { OwnDayOffRow } from '../requests/components/OwnDayOffRow';
import { WeekDays } from './components/WeekDays';

export function MyScheduleScreen({ route }: ScreenProps<'Schedule' | 'MySchedule'>) {
  const t = useTranslation();
  const navigation = useNavigation<NavigationProp<MainParamList, 'MySchedule'>>();
  const { formatDateRange } = useFormatter();
  const currentWeek = getWeekStart(useToday());
  const week = route.params?.week ?? currentWeek;
  const sunday = addDays(week, 6);
  const shiftsQuery = useOwnShifts(week, sunday);
  const { data: dayOffs = [] } = useOwnDayOffs(week, sunday);
  const { data: claimableShifts = [] } = useClaimableShifts();
  const isCurrentWeek = week === currentWeek;
  // Without the parameter, the screen follows the current week past Sunday midnight.
  const showWeek = (monday: string) =>
    navigation.setParams({ week: monday === currentWeek ? undefined : monday });

  const header = (
    <ScreenHeader title={t('mySchedule.title')} trailing={<WeekTotalBadge shifts={shiftsQuery.data} />}>
      <PeriodNavigator
        label={formatDateRange(week, sunday)}
        onPrevious={() => showWeek(addDays(week, -7))}
        onNext={() => showWeek(addDays(week, 7))}
        onPressLabel={isCurrentWeek ? undefined : () => showWeek(currentWeek)}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <QueryView query={shiftsQuery}>
          {(shifts) => (
            <>
              {shifts.length > 0 ? (
                <WeekDays week={week} shifts={shifts} dayOffs={dayOffs} />
              ) : (
                <>
                  <EmptyState
                    icon="calendar-clear-outline"
                    title={t('mySchedule.emptyTitle')}
                    message={t(
                      week < currentWeek ? 'mySchedule.emptyPastMessage' : 'mySchedule.emptyMessage',
                    )}
                    action={
                      isCurrentWeek
                        ? undefined
                        : { label: t('mySchedule.backToThisWeek'), onPress: () => showWeek(currentWeek) }
                    }
                  />
                  {dayOffs.map((dayOff) => (
                    <OwnDayOffRow key={dayOff.id} dayOff={dayOff} />
                  ))}
                </>
              )}
              <ClaimableShifts
                items={claimableShifts.filter(({ shift }) => getWeekStart(shift.date) === week)}
              />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function WeekTotalBadge({ shifts = [] }: { shifts: Schemas['ShiftSummary'][] | undefined }) {
  const t = useTranslation();
  const { formatNumber } = useFormatter();
  if (shifts.length === 0) return null;
  const minutes = shifts.reduce((sum, shift) => sum + countMinutes(shift.startAt, shift.endAt), 0);
  return (
    <Badge
      tone="primary"
      label={joinDetails(
        t('mySchedule.shiftCount', { count: shifts.length }),
        t('mySchedule.hours', { duration: formatNumber(minutes / 60) }),
      )}
    />
  );
}
