import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import { useProfile } from '../context/ProfileContext';
import { addDays, getDateOf, getWeekStart } from '../utils/date';

/** Reads the user's published shifts that start in the inclusive date range. */
export function useOwnShifts(from: string, to: string) {
  return useQuery({
    queryKey: ['schedule', 'own', from, to],
    queryFn: async () => (await api.get('/me/shifts', { query: { from, to } })).items,
  });
}

const UPCOMING_WEEK_COUNT = 7;

/**
 * Reads the user's published shifts from last week on. The key holds no date, so that a phone that is
 * offline on a later day still finds them in its cache.
 */
export function useUpcomingShifts() {
  const { timezone } = useProfile().organization;
  return useQuery({
    queryKey: ['schedule', 'own', 'upcoming'],
    queryFn: async () => {
      const weekStart = getWeekStart(getDateOf(Date.now(), timezone));
      const query = { from: addDays(weekStart, -7), to: addDays(weekStart, UPCOMING_WEEK_COUNT * 7 - 1) };
      return (await api.get('/me/shifts', { query })).items;
    },
  });
}
