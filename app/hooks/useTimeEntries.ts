import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

/** A change to hours also changes the labor cost in the finance figures. */
export const TIME_CHANGE_TOPICS = ['timeEntries', 'finance'] as const;

export function useTimeEntry(entryId: string) {
  return useQuery({
    queryKey: ['timeEntries', 'detail', entryId],
    queryFn: () => api.get('/time-entries/{id}', { path: { id: entryId } }),
  });
}

export function useFlaggedEntries(venueId: string | undefined) {
  return usePagedQuery(['timeEntries', 'flagged', venueId], (cursor) =>
    api.get('/time-entries/flagged', { query: { venueId, cursor } }),
  );
}

export function useEntryEmployees(venueId: string) {
  return useQuery({
    queryKey: ['profile', 'entryEmployees', venueId],
    queryFn: async () => (await api.get('/time-entries/employees', { query: { venueId } })).items,
  });
}

export function useCreateManualEntry() {
  return useApiMutation(
    (body: Schemas['CreateManualEntryRequest']) => api.post('/time-entries/manual', { body }),
    TIME_CHANGE_TOPICS,
  );
}

export function useCorrectEntry(entryId: string) {
  return useApiMutation(
    (body: Schemas['CorrectTimeEntryRequest']) =>
      api.patch('/time-entries/{id}', { path: { id: entryId }, body }),
    TIME_CHANGE_TOPICS,
  );
}

export function useVoidEntry(entryId: string) {
  return useApiMutation(
    (body: Schemas['VoidTimeEntryRequest']) =>
      api.post('/time-entries/{id}/void', { path: { id: entryId }, body }),
    TIME_CHANGE_TOPICS,
  );
}

export function useAcceptEntry(entryId: string) {
  return useApiMutation(
    (body: Schemas['AcceptTimeEntryRequest']) =>
      api.post('/time-entries/{id}/accept', { path: { id: entryId }, body }),
    ['timeEntries'],
  );
}
