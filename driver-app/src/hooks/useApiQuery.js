import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { OFFLINE_QUERY_OPTIONS } from '../offline/queryCache';
import { useServices } from './useServices';

/** A failed refresh keeps the last data on screen, so `error` is set only when there is none. */
function toScreenState(query, stores) {
  const hasData = query.data !== undefined;
  const { clockOffsetMs } = stores.account.getState();
  return {
    isLoading: query.isLoading,
    error: hasData ? null : query.error,
    updatedAt: query.dataUpdatedAt ? query.dataUpdatedAt + clockOffsetMs : null,
    refetch: () => query.refetch(),
  };
}

/**
 * Loads `request(api)` and keeps it current. With `isStoredOffline` the data also opens without
 * signal, and `updatedAt` gives its age. Other options go to `useQuery`.
 */
export function useApiQuery({ request, isStoredOffline = false, ...options }) {
  const { api, stores } = useServices();
  const query = useQuery({
    queryFn: () => request(api),
    ...(isStoredOffline && OFFLINE_QUERY_OPTIONS),
    ...options,
  });
  return { ...toScreenState(query, stores), data: query.data };
}

/**
 * `useApiQuery` for an `{items, nextCursor}` list, loaded page by page with `request(api, cursor)`.
 * Only the first page is stored offline.
 */
export function useApiListQuery({ request, isStoredOffline = false, ...options }) {
  const { api, stores } = useServices();
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => request(api, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...(isStoredOffline && OFFLINE_QUERY_OPTIONS),
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);

  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    ...toScreenState(query, stores),
    items,
    pages,
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    nextPageError: query.isFetchNextPageError ? query.error : null,
    loadNextPage,
  };
}
