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

/** Puts the day that `writeDay` returns in the cached lists, so that the next edit starts from its version. */
function useFinanceDayMutation<Input>(writeDay: (input: Input) => Promise<Schemas['FinanceDay']>) {
  const queryClient = useQueryClient();
  return useApiMutation(
    async (input: Input) => {
      const storedDay = await writeDay(input);
      queryClient.setQueriesData<Schemas['FinanceDayList']>(
        { queryKey: ['finance', 'days'] },
        (list) =>
          list && { ...list, items: list.items.map((day) => (day.id === storedDay.id ? storedDay : day)) },
      );
    },
    ['finance'],
  );
}

export function useSaveFinanceDay() {
  return useFinanceDayMutation(({ id, ...body }: { id: string } & Schemas['SaveFinanceDayRequest']) =>
    api.put('/finance/{id}', { path: { id }, body }),
  );
}

export function useClearFinanceDay() {
  return useFinanceDayMutation(({ id, version }: Schemas['FinanceDay']) =>
    api.delete('/finance/{id}', { path: { id }, query: { version } }),
  );
}
