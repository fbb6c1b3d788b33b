import { NoVenueState } from '../../../components/EmptyState';
import { GreetingHeader } from '../../../components/GreetingHeader';
import { ErrorState, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { VenuePicker } from '../../../components/VenuePicker';
import { useProfile } from '../../../context/ProfileContext';
import { useClockStatus } from '../../../hooks/useClock';
import { useLiveBoard } from '../../../hooks/useLiveBoard';
import { usePendingActions } from '../../../hooks/useOverview';
import { useVenueFilter } from '../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../i18n/useTranslation';
import { useConnectivity } from '../../../store/connectivity';
import { ClockCard } from '../../shared/clock/ClockCard';
import { useOfflineClockMessage } from '../../shared/clock/useOfflineClockMessage';
import { AttendanceCard } from './components/AttendanceCard';
import { PendingActionList } from './components/PendingActionList';
import { YesterdayFigures } from './components/YesterdayFigures';

export function ManagerHomeScreen() {
  const hasVenue = useProfile().venues.length > 0;
  const { openEntry } = useClockStatus();
  const offlineMessage = useOfflineClockMessage();
  return (
    <Screen header={<GreetingHeader />} offlineMessage={offlineMessage}>
      <ScrollContent>
        {hasVenue ? <Overview /> : <NoVenueState />}
        {(hasVenue || openEntry) && <ClockCard compact />}
      </ScrollContent>
    </Screen>
  );
}

function Overview() {
  const t = useTranslation();
  const venueId = useVenueFilter();
  const hasVenueChoice = useProfile().venues.length > 1;
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const boardQuery = useLiveBoard(venueId);
  const actionsQuery = usePendingActions(venueId);
  // When both reads fail, one error state with one retry is enough.
  const hasNoData = !boardQuery.data && !actionsQuery.data;

  if (hasNoData && boardQuery.error) {
    return (
      <ErrorState
        error={boardQuery.error}
        onRetry={() => Promise.all([boardQuery.refetch(), actionsQuery.refetch()])}
      />
    );
  }
  return (
    <>
      <QueryView query={boardQuery} skeleton={<Skeleton className="h-36 rounded-[20px]" />}>
        {(board) => <AttendanceCard board={board} isCurrent={isOnline && !boardQuery.error} />}
      </QueryView>
      <YesterdayFigures />
      <SectionHeader
        title={t('timeReview.home.pendingActions')}
        trailing={hasVenueChoice && <VenuePicker allowsAll />}
      />
      <QueryView query={actionsQuery}>
        {(actions) => <PendingActionList actions={actions} missedShifts={boardQuery.data?.missed ?? []} />}
      </QueryView>
    </>
  );
}
