import { useIsFocused } from '@react-navigation/native';

import { listTransactions } from '../../api/statement';
import { useApiListQuery } from '../../hooks/useApiQuery';
import { useRecentReceipts } from '../../hooks/useRecentReceipts';

function filterStoredItems(items, filter) {
  return items.filter(({ direction, type }) => ['all', direction, type].includes(filter));
}

/** Returns the stored page in the shape of a statement, or null if it cannot answer `filter`. */
function selectStoredStatement({ data, updatedAt }, filter) {
  if (!data) {
    return null;
  }
  const items = filterStoredItems(data.items, filter);
  if (items.length === 0 && data.hasOlderItems) {
    return null;
  }
  return { items, days: data.days, updatedAt, isTruncated: data.hasOlderItems };
}

function hasNewerItem(stored, list) {
  const isListed = (item) => list.items.some(({ id }) => id === item.id);
  return stored.updatedAt > list.updatedAt && !stored.items.every(isListed);
}

/** Loads the statement. The page stored on the phone stands in until the server answers. */
export function useStatement({ filter, query, period }) {
  const params = {
    filter,
    query,
    startDate: period?.startDate,
    endDate: period?.endDate,
  };
  const list = useApiListQuery({
    queryKey: ['statement', params],
    request: (api, cursor) => listTransactions(api, { ...params, cursor }),
    // A refresh reloads every loaded page, so it waits until the list is on screen again.
    enabled: useIsFocused(),
    staleTime: Infinity,
  });
  const recentReceipts = useRecentReceipts();

  const stored = query || period ? null : selectStoredStatement(recentReceipts, filter);
  if (stored && (!list.items || hasNewerItem(stored, list))) {
    return stored;
  }
  return { ...list, days: list.pages?.flatMap((page) => page.days) };
}
