import { getReceipt } from '../../api/statement';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useRecentReceipts } from '../../hooks/useRecentReceipts';

/** Loads a receipt. The copy in the stored statement page is used while it is the newer one. */
export function useReceipt(transactionId) {
  const query = useApiQuery({
    queryKey: ['receipt', transactionId],
    request: (api) => getReceipt(api, transactionId),
    isStoredOffline: true,
  });
  const { data: recentReceipts, updatedAt } = useRecentReceipts();
  const storedReceipt = recentReceipts?.items.find(({ id }) => id === transactionId);

  // A slow response can arrive last and still hold the earlier status.
  const isStoredOutdated = storedReceipt?.status === 'pending' && query.data;
  if (storedReceipt && updatedAt > (query.updatedAt ?? 0) && !isStoredOutdated) {
    return { receipt: storedReceipt, updatedAt };
  }
  return { ...query, receipt: query.data };
}
