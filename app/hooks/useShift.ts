import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';

/** Reads one of the user's shifts, also a cancelled one, or any shift at a venue that they manage. */
export function useShift(id: string) {
  return useQuery({
    queryKey: ['schedule', 'shift', id],
    queryFn: () => api.get('/shifts/{id}', { path: { id } }),
  });
}
