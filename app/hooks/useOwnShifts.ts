import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import { useProfile } from '../context/ProfileContext';
import { useConnectivity } from '../store/connectivity';
import { addDays, getDateOf, getWeekStart } from '../utils/date';

const UPCOMING_WEEK_COUNT = 7;

/**
 * Reads the user's published shifts that start in the inclusive date range. Offline, a range that was never
 * opened is taken from the upcoming shifts, if they cover it.
 */
export function useOwnShifts(from: string, to: string) {
  const { timezone } = useProfile().organization;
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  const upcoming = useUpcomingShifts();
  const { data, error, refetch } = useQuery({
    queryKey: ['schedule', 'own', from, to],
    queryFn: async () => (await api.get('/me/shifts', { query: { from, to } })).items,
  });

  const cachedRange = getUpcomingRange(upcoming.dataUpdatedAt, timezone);
  const canUseUpcoming = !isOnline && from >= cachedRange.from && to <= cachedRange.to;
  const fallback = canUseUpcoming
    ? upcoming.data?.filter(({ date }) => date >= from && date <= to)
    : undefined;
  return { data: data ?? fallback, error, refetch };
}

/**
 * Reads the user's published shifts from last week on. The key holds no date, so that a phone that is
 * offline on a later day still finds them in its cache.
 */
export function useUpcomingShifts() {
  const { timezone } = useProfile().organization;
  return useQuery({
    queryKey: ['schedule', 'own', 'upcoming'],
    queryFn: async () =>
      (await api.get('/me/shifts', { query: getUpcomingRange(Date.now(), timezone) })).items,
  });
}

function getUpcomingRange(fetchedAt: number, timeZone: string) {
  const weekStart = getWeekStart(getDateOf(fetchedAt, timeZone));
  return { from: addDays(weekStart, -7), to: addDays(weekStart, UPCOMING_WEEK_COUNT * 7 - 1) };
}
