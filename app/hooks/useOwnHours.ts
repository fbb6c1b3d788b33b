import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';

/** Reads the user's minutes, entries and pending correction requests in the inclusive date range. */
export function useOwnHours(from: string, to: string) {
  return useQuery({
    queryKey: ['timeEntries', 'own', 'hours', from, to],
    queryFn: () => api.get('/me/hours', { query: { from, to } }),
  });
}
