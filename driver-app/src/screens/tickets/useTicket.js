import { getTicket } from '../../api/tickets';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useServices } from '../../hooks/useServices';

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
  const { queryClient } = useServices();
  return (ticket) => queryClient.setQueryData(getQueryKey(ticket.id), ticket);
}
