import { getFuelOrder } from '../../api/fuelOrders';
import { useAccount } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCacheWriter } from '../../hooks/useCacheWriter';

const getQueryKey = (orderId) => ['fuelOrder', orderId];

/** Follows an order. The account lists open orders too, and the more recent copy wins. */
export function useFuelOrder(orderId) {
  const account = useAccount();
  const query = useApiQuery({
    queryKey: getQueryKey(orderId),
    request: (api) => getFuelOrder(api, orderId),
    isStoredOffline: true,
  });

  const listedOrder = account?.openFuelOrders.find(({ id }) => id === orderId);
  const listedAt = Date.parse(account?.serverTime);
  return listedOrder && listedAt > query.updatedAt
    ? { ...query, data: listedOrder, updatedAt: listedAt }
    : query;
}

/** Returns a function that hands an order from a response to `useFuelOrder`. */
export function useFuelOrderCacheWriter() {
  return useCacheWriter(getQueryKey);
}
