import { useState } from 'react';

import { Card } from '../../../components/Card';
import { NoVenueState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useProfile } from '../../../context/ProfileContext';
import { useToday } from '../../../hooks/useNow';
import { useHoursReport } from '../../../hooks/usePayroll';
import { useHasLargeText } from '../../../hooks/useScreenLayout';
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
  const hasLargeText = useHasLargeText();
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

  const periodPicker = <PeriodPicker period={period} onChange={setPeriod} />;
  const totals = query.data?.rows.length ? (
    <HoursTotals totals={query.data.totals} filter={filter} />
  ) : undefined;
  // At large font scales, pinned controls would leave room for one row, so they scroll with the rows.
  const listHeader = hasLargeText && (
    <Card>
      {periodPicker}
      {totals}
    </Card>
  );

  return (
    <Screen
      header={<TeamHeader section="hours">{!hasLargeText && periodPicker}</TeamHeader>}
      footer={!hasLargeText && totals}
    >
      <HoursQueryView query={query} header={listHeader} skeleton={<ListSkeleton rowCount={6} />}>
        {(report) => <EmployeeList key={period.from} report={report} filter={filter} header={listHeader} />}
      </HoursQueryView>
    </Screen>
  );
}
