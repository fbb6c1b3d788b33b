import { useState } from 'react';

import { NoVenueState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useProfile } from '../../../context/ProfileContext';
import { useToday } from '../../../hooks/useNow';
import { useHoursReport } from '../../../hooks/usePayroll';
import { useVenueFilter } from '../../../hooks/useSelectedVenue';
import { getWeekOf } from '../../../utils/period';
import { HoursQueryView } from '../../shared/hours/components/HoursQueryView';
import { PeriodPicker } from '../../shared/hours/components/PeriodPicker';
import { TeamHeader } from '../team/TeamHeader';
import { EmployeeList } from './components/EmployeeList';
import { HoursTotals } from './components/HoursTotals';

export function HoursScreen() {
  const today = useToday();
  const { venues } = useProfile();
  const [period, setPeriod] = useState(() => getWeekOf(today));
  const filter = { ...period, venueId: useVenueFilter() };
  const query = useHoursReport(filter);

  if (venues.length === 0) {
    return (
      <Screen header={<TeamHeader section="hours" />}>
        <NoVenueState />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <TeamHeader section="hours">
          <PeriodPicker period={period} onChange={setPeriod} />
        </TeamHeader>
      }
      footer={
        query.data?.rows.length ? <HoursTotals totals={query.data.totals} filter={filter} /> : undefined
      }
    >
      <HoursQueryView query={query} skeleton={<ListSkeleton rowCount={6} />}>
        {(report) => <EmployeeList key={period.from} report={report} filter={filter} />}
      </HoursQueryView>
    </Screen>
  );
}
