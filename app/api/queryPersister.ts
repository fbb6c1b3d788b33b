import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

/** Increment when a cached response's shape changes incompatibly; older caches are then discarded. */
const CACHE_VERSION = '1';

/** Android's AsyncStorage cannot read an item above 2 MB, and a Greek character takes two bytes. */
const MAX_CACHE_LENGTH = 900_000;

type CachedQuery = PersistedClient['clientState']['queries'][number];

function getStorageKey(userId: string) {
  return `query-cache:${userId}`;
}

/** The profile and the user's own data (second key element "own") come first: they are needed to clock in offline. */
function comparePriority(a: CachedQuery, b: CachedQuery) {
  const isEssential = ({ queryKey }: CachedQuery) =>
    Number(queryKey[0] === 'profile' || queryKey[1] === 'own');
  return isEssential(b) - isEssential(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

/** Serializes the queries that fit MAX_CACHE_LENGTH, most recent first, without their last error. */
export function serializeCache(client: PersistedClient) {
  const queries: CachedQuery[] = [];
  let totalLength = 0;
  for (const query of [...client.clientState.queries].sort(comparePriority)) {
    const state = { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null };
    const length = JSON.stringify({ ...query, state }).length;
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    totalLength += length;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** `isSignedIn` keeps a throttled write from restoring the cache after sign-out has removed it. */
export function createPersistOptions(
  userId: string,
  isSignedIn: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    setItem: async (key: string, value: string) =>
      isSignedIn() ? AsyncStorage.setItem(key, value) : undefined,
    removeItem: (key: string) => AsyncStorage.removeItem(key),
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: getStorageKey(userId),
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}

export function removeQueryCache(userId: string) {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
