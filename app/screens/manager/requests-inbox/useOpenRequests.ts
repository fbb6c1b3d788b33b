import type { Schemas } from '../../../api/types';
import { usePendingCorrectionRequests } from '../../../hooks/useCorrectionRequests';
import { useVenueDayOffs } from '../../../hooks/useDayOffs';
import { ACTIVE_TRANSFER_STATUSES, useVenueTransfers } from '../../../hooks/useShiftTransfers';

function sortBySoonest(dayOffs: Schemas['DayOff'][]) {
  return [...dayOffs].sort((a, b) => a.from.localeCompare(b.from));
}

/** Reads the three kinds of open request as one query, so that a failure of any of them is shown. */
export function useOpenRequests(venueId: string | undefined) {
  const dayOffs = useVenueDayOffs(venueId, ['pending']);
  const transfers = useVenueTransfers(venueId, ACTIVE_TRANSFER_STATUSES);
  const corrections = usePendingCorrectionRequests(venueId);
  const queries = [dayOffs, transfers, corrections];
  const incompleteQueries = queries.filter((query) => query.hasNextPage);
  return {
    data:
      dayOffs.data && transfers.data && corrections.data
        ? { dayOffs: sortBySoonest(dayOffs.data), transfers: transfers.data, corrections: corrections.data }
        : undefined,
    error: queries.find((query) => query.error)?.error,
    hasNextPage: incompleteQueries.length > 0,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
    fetchNextPage: () => Promise.all(incompleteQueries.map((query) => query.fetchNextPage())),
  };
}
