import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../../api/types';
import { useVenueDayOffs } from '../../../hooks/useDayOffs';
import { useVenueTransfers } from '../../../hooks/useShiftTransfers';

type DecidedRequest = Schemas['DayOff'] | Schemas['ShiftTransfer'];
type DecidedQuery = UseInfiniteQueryResult<DecidedRequest[]>;

/** Returns the creation time, in epoch milliseconds, from which `query` has loaded all its items. */
function getLoadedSince({ data, hasNextPage }: DecidedQuery) {
  const oldest = data?.at(-1);
  return hasNextPage && oldest ? Date.parse(oldest.createdAt) : -Infinity;
}

/**
 * Reads decided days off and shift transfers as one paged list, newest first. It ends where the less
 * complete of the two lists does, and pages that list, so that a new page only appends items.
 */
export function useDecidedRequests(venueId: string | undefined): DecidedQuery {
  const dayOffs: DecidedQuery = useVenueDayOffs(venueId, ['approved', 'rejected', 'cancelled']);
  const transfers: DecidedQuery = useVenueTransfers(venueId, ['approved', 'rejected']);
  if (!dayOffs.data) return dayOffs;
  if (!transfers.data) return transfers;

  const limitingQuery = getLoadedSince(dayOffs) >= getLoadedSince(transfers) ? dayOffs : transfers;
  const loadedSince = getLoadedSince(limitingQuery);
  const data = [...dayOffs.data, ...transfers.data]
    .filter((request) => Date.parse(request.createdAt) >= loadedSince)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return { ...limitingQuery, data };
}
