import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import { useProfile } from '../context/ProfileContext';
import { useConnectivity } from '../store/connectivity';
import { useUpcomingShifts } from './useOwnShifts';

/**
 * Reads one of the user's shifts, also a cancelled one, or any shift at a venue that they manage. Offline,
 * a shift that was never opened is taken from the user's upcoming shifts.
 */
export function useShift(id: string) {
  const userId = useProfile().id;
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const upcomingShift = useUpcomingShifts().data?.find((shift) => shift.id === id);
  const { data, error, refetch } = useQuery({
    queryKey: ['schedule', 'shift', id],
    queryFn: () => api.get('/shifts/{id}', { path: { id } }),
  });
  const fallback = !isOnline && upcomingShift ? { ...upcomingShift, userId } : undefined;
  return { data: data ?? fallback, error, refetch };
}
