import { queryOptions, useQuery } from '@tanstack/react-query';

import { api } from '../api/client';

/** `week` is a Monday's date. */
export function getScheduleWeekOptions(venueId: string, week: string) {
  return queryOptions({
    queryKey: ['schedule', 'week', venueId, week] as const,
    queryFn: () => api.get('/shifts', { query: { venueId, week } }),
  });
}

/** Reads a venue's drafts and published shifts of one week, with its employees and planned totals. */
export function useScheduleWeek(venueId: string, week: string) {
  return useQuery(getScheduleWeekOptions(venueId, week));
}
