import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

const MAX_PERSISTED_PAGES = 2;

export interface QueryCache {
  queryClient: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Deletes the stored cache and blocks any write that is still pending. */
  eraseCache(): Promise<void>;
}

/** Stores each query's data without its last error, and only the first pages of a list. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => {
    const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
    const data = pages
      ? {
          pages: pages.slice(0, MAX_PERSISTED_PAGES),
          pageParams: pageParams?.slice(0, MAX_PERSISTED_PAGES),
        }
      : query.state.data;
    return {
      ...query,
      state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
    };
  });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Creates the cache of `ownerId`. Only queries with `meta.isPersisted` reach the device's storage. */
export function createQueryCache(ownerId: string): QueryCache {
  const key = `tipahiya.cache.${ownerId}`;
  let isErased = false;
  const storage = {
    getItem: (name: string) => AsyncStorage.getItem(name),
    setItem: async (name: string, value: string) =>
      isErased ? undefined : AsyncStorage.setItem(name, value),
    removeItem: (name: string) => AsyncStorage.removeItem(name),
  };
  return {
    // Requests are attempted whatever the device claims about its connection.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage,
        key,
        serialize: serializeCache,
        throttleTime: 200,
      }),
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) =>
          query.meta?.isPersisted === true && query.state.data !== undefined,
      },
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    },
    async eraseCache() {
      isErased = true;
      await AsyncStorage.removeItem(key);
    },
  };
}
