import { useQuery } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';
import { TIME_CHANGE_TOPICS } from './useTimeEntries';

export function useCorrectionRequest(requestId: string) {
  return useQuery({
    queryKey: ['timeEntries', 'correctionRequest', requestId],
    queryFn: () => api.get('/correction-requests/{id}', { path: { id: requestId } }),
  });
}

export function usePendingCorrectionRequests(venueId: string | undefined) {
  return usePagedQuery(['timeEntries', 'pendingCorrectionRequests', venueId], (cursor) =>
    api.get('/correction-requests', { query: { venueId, cursor } }),
  );
}

export function useOwnCorrectionRequests() {
  return usePagedQuery(['timeEntries', 'own', 'correctionRequests'], (cursor) =>
    api.get('/me/correction-requests', { query: { cursor } }),
  );
}

export function useCreateCorrectionRequest() {
  return useApiMutation(
    (body: Schemas['CreateCorrectionRequest']) => api.post('/correction-requests', { body }),
    ['timeEntries'],
  );
}

export function useDecideCorrectionRequest(requestId: string) {
  return useApiMutation(
    (body: Schemas['DecideCorrectionRequest']) =>
      api.patch('/correction-requests/{id}', { path: { id: requestId }, body }),
    TIME_CHANGE_TOPICS,
  );
}

export function useCancelCorrectionRequest(requestId: string) {
  return useApiMutation(
    () => api.post('/correction-requests/{id}/cancel', { path: { id: requestId } }),
    ['timeEntries'],
  );
}
