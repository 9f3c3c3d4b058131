import { getBill, listBills, listScheduledBills } from '../../../api/bills';
import { useApiListQuery, useApiQuery } from '../../../hooks/useApiQuery';
import { useCacheWriter } from '../../../hooks/useCacheWriter';

const LIST_REQUESTS = { scheduled: listScheduledBills, all: listBills };

const getQueryKey = (billId) => ['bill', billId];

/** `filter` is `scheduled` or `all`. */
export function useBillList(filter) {
  return useApiListQuery({
    queryKey: ['bills', filter],
    request: LIST_REQUESTS[filter],
    isStoredOffline: true,
  });
}

export function useBill(billId) {
  return useApiQuery({ queryKey: getQueryKey(billId), request: (api) => getBill(api, billId) });
}

/** Returns a function that caches a bill, so that showing it needs no more signal. */
export function useBillCacheWriter() {
  return useCacheWriter(getQueryKey);
}
