import { dehydrate, QueryClient } from '@tanstack/react-query';

import { serializeCache } from './queryPersister';

function listPersistedQueries(queryClient) {
  const clientState = dehydrate(queryClient, { shouldDehydrateQuery: () => true });
  return JSON.parse(serializeCache({ buster: '', timestamp: 0, clientState })).clientState.queries;
}

function createClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

test("keeps the user's own data and the most recent queries when the cache is too large", () => {
  const queryClient = createClient();
  const largeData = 'x'.repeat(400_000);
  queryClient.setQueryData(['schedule', 'own'], largeData, { updatedAt: 1 });
  queryClient.setQueryData(['schedule', 'older'], largeData, { updatedAt: 2 });
  queryClient.setQueryData(['schedule', 'newer'], largeData, { updatedAt: 3 });

  const keys = listPersistedQueries(queryClient).map((query) => query.queryKey[1]);

  expect(keys).toEqual(['own', 'newer']);
});

test('keeps the data of a query whose last refetch failed', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(['profile'], 'cached');
  await queryClient.prefetchQuery({
    queryKey: ['profile'],
    queryFn: () => Promise.reject(new Error('offline')),
  });

  expect(listPersistedQueries(queryClient)[0].state).toMatchObject({
    data: 'cached',
    status: 'success',
    error: null,
  });
});
