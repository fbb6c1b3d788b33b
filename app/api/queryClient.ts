import { QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { isRefusal } from './errors';
import type { Schemas } from './types';

type Topic = Schemas['LiveTopic'];

declare module '@tanstack/react-query' {
  interface Register {
    /** Every key starts with the live topic that invalidates it. */
    queryKey: readonly [Topic, ...unknown[]];
  }
}

const READ_RETRY_COUNT = 2;
const FAILED_READ_INTERVAL_MS = 20_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A request is always attempted, because its outcome is the only reliable sign of connectivity.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 10_000,
        // The persister bounds what is kept across restarts.
        gcTime: Infinity,
        retry: (failureCount, error) => !isRefusal(error) && failureCount < READ_RETRY_COUNT,
        retryDelay: (failureCount) => 500 * 2 ** failureCount,
        refetchInterval: ({ state }) =>
          state.error && !isRefusal(state.error) ? FAILED_READ_INTERVAL_MS : false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The queries that a topic invalidates although their keys start with another topic. */
const dependentQueryKeys: Partial<Record<Topic, QueryKey[]>> = {
  schedule: [
    ['dayOffs', 'venue'],
    ['dayOffs', 'detail'],
    ['timeEntries', 'liveBoard'],
    ['timeEntries', 'missedShifts'],
    ['timeEntries', 'pendingActions'],
  ],
  dayOffs: [
    ['timeEntries', 'liveBoard'],
    ['timeEntries', 'missedShifts'],
    ['timeEntries', 'pendingActions'],
    ['timeEntries', 'hoursReport'],
    ['timeEntries', 'employeeHours'],
  ],
  reports: [['timeEntries', 'pendingActions']],
  timeEntries: [['finance']],
};

export async function invalidateTopics(queryClient: QueryClient, topics: readonly Topic[]) {
  const queryKeys = topics.flatMap((topic): QueryKey[] => [[topic], ...(dependentQueryKeys[topic] ?? [])]);
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** True until the first attempt succeeds or fails. For a control that must not wait for the retries. */
export function isAwaitingFirstResponse(query: UseQueryResult) {
  return query.isPending && query.failureCount === 0 && query.errorUpdateCount === 0;
}
