import { useEffect } from 'react';

import { listRecentReceipts } from '../api/statement';
import { OFFLINE_QUERY_OPTIONS } from '../offline/queryCache';
import { useAccount } from './useAccount';
import { useApiQuery } from './useApiQuery';
import { useIsReadOnly } from './useIsReadOnly';
import { useServices } from './useServices';

const QUERY_KEY = ['recentReceipts'];
// Bounds the age of the details that Home's transactions do not show.
const REFRESH_INTERVAL_MS = 15 * 60_000;

function includesTransactions(receipts, transactions) {
  return transactions.every(({ id, status }) =>
    receipts.some((receipt) => receipt.id === id && receipt.status === status),
  );
}

function isRefreshDue({ data, dataUpdatedAt, error, errorUpdatedAt }, recentTransactions) {
  // An immediate retry would put the app back in read-only mode after each recovery.
  if (error?.isServerError) {
    return Date.now() - errorUpdatedAt > REFRESH_INTERVAL_MS;
  }
  const isCurrent = data && includesTransactions(data.items, recentTransactions);
  return !isCurrent || Date.now() - dataUpdatedAt > REFRESH_INTERVAL_MS;
}

/** Keeps the newest statement page on the phone, with the whole receipt of each of its rows. */
export function useRecentReceiptsSync() {
  const { api, queryClient } = useServices();
  const account = useAccount();
  const isReadOnly = useIsReadOnly();

  useEffect(() => {
    const queryState = queryClient.getQueryState(QUERY_KEY) ?? {};
    if (!account || isReadOnly || !isRefreshDue(queryState, account.recentTransactions)) {
      return;
    }
    // A response that is still in flight may predate `account`.
    queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.prefetchQuery({
      queryKey: QUERY_KEY,
      queryFn: () => listRecentReceipts(api),
      ...OFFLINE_QUERY_OPTIONS,
    });
  }, [account, api, isReadOnly, queryClient]);
}

/** Returns the stored page as `data`, and its `updatedAt`. It sends no request. */
export function useRecentReceipts() {
  return useApiQuery({
    queryKey: QUERY_KEY,
    request: listRecentReceipts,
    isStoredOffline: true,
    enabled: false,
  });
}
