import { useQuery, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { useApiMutation } from './useApiMutation';
import { usePagedQuery } from './usePagedQuery';

export function useOwnReports() {
  return usePagedQuery(['reports', 'own'], (cursor) => api.get('/me/reports', { query: { cursor } }));
}

/** `venueId` is undefined for all managed venues. */
export function useVenueReports(venueId: string | undefined, isResolved: boolean) {
  return usePagedQuery(['reports', 'venue', venueId, isResolved], (cursor) =>
    api.get('/reports', { query: { venueId, isResolved, cursor } }),
  );
}

export function useUnresolvedReportCount(venueId: string | undefined) {
  return useQuery({
    queryKey: ['reports', 'unresolvedCount', venueId],
    queryFn: async () =>
      (await api.get('/reports', { query: { venueId, isResolved: false } })).unresolvedCount,
  });
}

/** Reads a report. It starts from a cached list's copy, so that it opens at once and also offline. */
export function useReport(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['reports', 'detail', id],
    queryFn: () => api.get('/reports/{id}', { path: { id } }),
    initialData: () => findListedReport(queryClient, id),
    initialDataUpdatedAt: 0,
  });
}

function findListedReport(queryClient: QueryClient, id: string) {
  return ['own', 'venue']
    .flatMap((list) =>
      queryClient.getQueriesData<InfiniteData<Schemas['IssueReportList']>>({ queryKey: ['reports', list] }),
    )
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((report) => report.id === id);
}

export function useUpdateReport(id: string) {
  const queryClient = useQueryClient();
  return useApiMutation(
    async (body: Schemas['UpdateIssueReportRequest']) => {
      queryClient.setQueryData(
        ['reports', 'detail', id],
        await api.patch('/reports/{id}', { path: { id }, body }),
      );
    },
    ['reports'],
  );
}
