import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { CACHE_VERSION } from '../stores/accountStorage';

// Android cannot read an AsyncStorage value above 2 MB.
const MAX_STORED_QUERY_COUNT = 150;

/** Query options that keep a query's data on the phone for reading without signal. */
export const OFFLINE_QUERY_OPTIONS = { gcTime: Infinity, meta: { isStoredOffline: true } };

export function createQueryClient() {
  // Without signal a call fails at once. By default it would be paused and replayed on reconnect.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, retry: false, refetchOnWindowFocus: false },
      // A mutation's variables can hold a PIN, so it leaves the cache with its last observer.
      mutations: { networkMode, gcTime: 0 },
    },
  });
}

/** Stores `data` that arrived in another response as the offline copy of `queryKey`. */
export function setOfflineQueryData(queryClient, queryKey, data) {
  return queryClient.query({ queryKey, queryFn: () => data, ...OFFLINE_QUERY_OPTIONS });
}

/** Keeps a query's last good data without its last error, and only the first page of a list. */
function toStoredQuery(query) {
  const { data } = query.state;
  const storedData = data?.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  const successState = { status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state: { ...query.state, ...successState, data: storedData } };
}

function toStoredCache(cache) {
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_STORED_QUERY_COUNT)
    .map(toStoredQuery);
  return { ...cache, clientState: { mutations: [], queries } };
}

/** Returns the controls of the queries' offline copy in `accountStorage`. */
export function createOfflineQueryCache(queryClient, accountStorage) {
  const persister = createAsyncStoragePersister({
    key: 'queries',
    storage: accountStorage,
    // `accountStorage` does the JSON encoding.
    serialize: toStoredCache,
    deserialize: (cache) => cache,
  });

  let stopPersistence;

  return {
    /** Loads the stored queries, and from then on stores every change. */
    restore() {
      const [unsubscribe, restoration] = persistQueryClient({
        queryClient,
        persister,
        buster: String(CACHE_VERSION),
        maxAge: Infinity,
        hydrateOptions: { defaultOptions: { queries: OFFLINE_QUERY_OPTIONS } },
        dehydrateOptions: {
          shouldDehydrateQuery: ({ meta, state }) =>
            Boolean(meta?.isStoredOffline) && state.data !== undefined,
        },
      });
      stopPersistence = unsubscribe;
      return restoration;
    },

    close: () => stopPersistence?.(),

    clear() {
      queryClient.clear();
      return persister.removeClient();
    },
  };
}
