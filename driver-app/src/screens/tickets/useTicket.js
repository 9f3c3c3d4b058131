import { getTicket } from '../../api/tickets';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCacheWriter } from '../../hooks/useCacheWriter';

const getQueryKey = (ticketId) => ['ticket', ticketId];

export function useTicket(ticketId) {
  return useApiQuery({
    queryKey: getQueryKey(ticketId),
    request: (api) => getTicket(api, ticketId),
    isStoredOffline: true,
  });
}

/** Returns a function that caches a mutation's ticket, so that showing it needs no more signal. */
export function useTicketCacheWriter() {
  return useCacheWriter(getQueryKey);
}
