import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { ListCard } from '../../../../components/Card';
import { DateBlock } from '../../../../components/DateBlock';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { QueryView } from '../../../../components/QueryView';
import { SectionHeader } from '../../../../components/SectionHeader';
import { ListSkeleton } from '../../../../components/Skeleton';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useNow, useToday } from '../../../../hooks/useNow';
import { useUpcomingShifts } from '../../../../hooks/useOwnShifts';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getShiftAppearance } from '../../../../theme/shiftAppearance';
import { findTodayShift } from '../../../../utils/clockShift';
import { getWeekStart } from '../../../../utils/date';
import { joinDetails } from '../../../../utils/text';

const NEXT_SHIFT_COUNT = 3;

export function NextShifts() {
  const t = useTranslation();
  const navigation = useNavigation();
  const query = useUpcomingShifts();
  const openSchedule = () => navigation.navigate('Tabs', { screen: 'Schedule' });
  return (
    <>
      <SectionHeader
        title={t('clock.home.nextShifts')}
        action={{ label: t('clock.home.seeAll'), onPress: openSchedule }}
      />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={NEXT_SHIFT_COUNT} />}>
        {(shifts) => <NextShiftList shifts={shifts} />}
      </QueryView>
    </>
  );
}

function NextShiftList({ shifts }: { shifts: Schemas['ShiftSummary'][] }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const { formatTimeRange } = useFormatter();
  // The clock card already shows today's shift.
  const todayShift = findTodayShift(shifts, now, today);
  const nextShifts = shifts
    .filter((shift) => shift !== todayShift && Date.parse(shift.startAt) > now)
    .slice(0, NEXT_SHIFT_COUNT);

  if (nextShifts.length === 0) {
    const hasShiftThisWeek =
      todayShift !== undefined || shifts.some((shift) => shift.date >= getWeekStart(today));
    return (
      <ListCard>
        <EmptyState
          icon="calendar-clear-outline"
          title={t(hasShiftThisWeek ? 'clock.home.noMoreShifts' : 'clock.home.noShifts')}
          message={t('clock.home.noShiftsHint')}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      {nextShifts.map((shift) => (
        <ListRow
          key={shift.id}
          leading={<DateBlock date={shift.date} isToday={shift.date === today} />}
          title={formatTimeRange(shift.startAt, shift.endAt)}
          subtitle={joinDetails(shift.positionName, shift.venueName)}
          trailing={
            shift.templateName && (
              <Badge
                tone={getShiftAppearance(shift.templateName).tone}
                label={t(`common.template.${shift.templateName}`)}
              />
            )
          }
          onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
        />
      ))}
    </ListCard>
  );
}
