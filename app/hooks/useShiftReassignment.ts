import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { useApiMutation } from './useApiMutation';

/** A day-off request lists the shifts that it affects, so it changes with them. */
const AFFECTED_TOPICS = ['schedule', 'dayOffs'] as const;

/** Reads a shift together with the employees who are free to take it. */
export function useShiftCandidates(shiftId: string) {
  return useQuery({
    queryKey: ['schedule', 'candidates', shiftId],
    queryFn: async () => {
      const path = { id: shiftId };
      const [shift, candidates] = await Promise.all([
        api.get('/shifts/{id}', { path }),
        api.get('/shifts/{id}/candidates', { path }),
      ]);
      return { shift, candidates: candidates.items };
    },
    staleTime: 0,
  });
}

/** The mutation's input is the new employee's id, or undefined to leave the shift unassigned. */
export function useReassignShift({ id, version }: Schemas['Shift']) {
  return useApiMutation(
    (userId: string | undefined) =>
      api.patch('/shifts/{id}', { path: { id }, body: { version, userId, unassign: !userId } }),
    AFFECTED_TOPICS,
  );
}

/** Deletes the shift if it is a draft, and cancels it otherwise. */
export function useRemoveShift({ id, version, status }: Schemas['Shift']) {
  return useApiMutation(async () => {
    if (status === 'draft') await api.delete('/shifts/{id}', { path: { id }, query: { version } });
    else await api.post('/shifts/{id}/cancel', { path: { id }, body: { version } });
  }, AFFECTED_TOPICS);
}
