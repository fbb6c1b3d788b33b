import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';

/** Reads the user's published shifts that start in the inclusive date range. */
export function useOwnShifts(from: string, to: string) {
  return useQuery({
    queryKey: ['schedule', 'own', from, to],
    queryFn: async () => (await api.get('/me/shifts', { query: { from, to } })).items,
  });
}
