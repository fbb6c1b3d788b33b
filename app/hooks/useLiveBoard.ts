import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';

const REFETCH_INTERVAL_MS = 30_000;

/** Reads the board, and polls while the screen is focused: no live event says that a shift has started. */
export function useLiveBoard(venueId: string | undefined) {
  return useQuery({
    queryKey: ['timeEntries', 'liveBoard', venueId],
    queryFn: () => api.get('/live-board', { query: { venueId } }),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
