import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

const affectedTopics = ['dayOffs', 'schedule'] as const;

/** Reads all of the user's requests, newest first. */
export function useOwnDayOffHistory() {
  return usePagedQuery(['dayOffs', 'own', 'history'], (cursor) =>
    api.get('/me/day-offs', { query: { cursor } }),
  );
}

/** Reads the requests at a managed venue, or at all of them if `venueId` is undefined. */
export function useVenueDayOffs(venueId: string | undefined, status: Schemas['DayOffStatus'][]) {
  return usePagedQuery(['dayOffs', 'venue', venueId, status], (cursor) =>
    api.get('/day-offs', { query: { venueId, status, cursor } }),
  );
}

export function useDayOff(id: string) {
  return useQuery({
    queryKey: ['dayOffs', 'detail', id],
    queryFn: () => api.get('/day-offs/{id}', { path: { id } }),
  });
}

export function useCreateDayOff() {
  return useApiMutation(
    (body: Schemas['CreateDayOffRequest']) => api.post('/day-offs', { body }),
    affectedTopics,
  );
}

export function useRecordAbsence() {
  return useApiMutation(
    (body: Schemas['RecordAbsenceRequest']) => api.post('/absences', { body }),
    affectedTopics,
  );
}

export function useUpdateDayOff(id: string) {
  return useApiMutation(
    (body: Schemas['UpdateDayOffRequest']) => api.patch('/day-offs/{id}', { path: { id }, body }),
    affectedTopics,
  );
}
