import { useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import type { DateRange } from '../utils/date';
import { useApiMutation } from './useApiMutation';

/** Reads one item per date of the range, newest first, including the days that are not entered. */
export function useFinanceDays(venueId: string, { from, to }: DateRange) {
  return useQuery({
    queryKey: ['finance', 'days', venueId, from, to],
    queryFn: () => api.get('/finance', { query: { venueId, from, to } }),
  });
}

export function useFinanceComparison({ from, to }: DateRange) {
  return useQuery({
    queryKey: ['finance', 'comparison', from, to],
    queryFn: () => api.get('/finance/comparison', { query: { from, to } }),
  });
}

/** Saves a day and puts the result in the cached lists, so that the next edit starts from the new version. */
export function useSaveFinanceDay() {
  const queryClient = useQueryClient();
  return useApiMutation(
    async ({ id, ...body }: { id: string } & Schemas['SaveFinanceDayRequest']) => {
      const savedDay = await api.put('/finance/{id}', { path: { id }, body });
      queryClient.setQueriesData<Schemas['FinanceDayList']>(
        { queryKey: ['finance', 'days'] },
        (list) => list && { ...list, items: list.items.map((day) => (day.id === id ? savedDay : day)) },
      );
    },
    ['finance'],
  );
}
