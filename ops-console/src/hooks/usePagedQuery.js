import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocation, useNavigate } from 'react-router';

/**
 * Loads the page that the URL's `cursor` names. The API only pages forwards, so the history entry
 * holds the earlier pages. Without them, as in a shared link, the previous page is the first.
 */
export function usePagedQuery(buildPageQuery, params, queryOptions) {
  const { search, state } = useLocation();
  const navigate = useNavigate();
  const {
    cursor,
    offset: offsetText,
    ...filters
  } = Object.fromEntries(new URLSearchParams(search));
  const offset = Number(offsetText) || 0;
  const previousSearches = state?.previousSearches ?? [];

  const query = useQuery({
    ...buildPageQuery({ ...params, cursor }),
    placeholderData: keepPreviousData,
    ...queryOptions,
  });
  const { items = [], nextCursor, totalCount } = query.data ?? {};

  function openNextPage() {
    const nextParams = { ...filters, cursor: nextCursor, offset: offset + items.length };
    navigate(`?${new URLSearchParams(nextParams)}`, {
      state: { previousSearches: [...previousSearches, search] },
    });
  }

  function openPreviousPage() {
    navigate(previousSearches.at(-1) || `?${new URLSearchParams(filters)}`, {
      state: { previousSearches: previousSearches.slice(0, -1) },
    });
  }

  const pager = {
    offset,
    itemCount: items.length,
    totalCount,
    onNext: nextCursor && !query.isPlaceholderData ? openNextPage : undefined,
    onPrevious: cursor ? openPreviousPage : undefined,
  };
  return { query, pager };
}
