import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getFuelReservation } from '../../api/fuelReservations';
import { useAccount } from '../../hooks/useAccount';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useServices } from '../../hooks/useServices';

const getQueryKey = (reservationId) => ['fuelReservation', reservationId];

/** Keeps `reservation` in the secure store while its code can be used, and drops it afterwards. */
function updateSecureCopy(store, reservation) {
  if (reservation.status === 'open' && reservation.fuelCode) {
    return store.setState({ reservation });
  }
  const isStored = store.getState().reservation?.id === reservation.id;
  return isStored ? store.setState({ reservation: null }) : undefined;
}

/** Returns the open reservation in the secure store, or null. */
export function useStoredReservation() {
  return useStore(useServices().stores.fuelCode, (state) => state.reservation);
}

/**
 * Follows the reservation `requestedId`, or else the one that is open when the screen mounts, to
 * its end. The query is not stored offline: the code may be kept only in the secure store.
 */
export function useFuelReservation(requestedId) {
  const { stores } = useServices();
  const storedReservation = useStoredReservation();
  const openId = useAccount()?.openFuelReservationId;
  const [initialId] = useState(storedReservation?.id ?? openId);
  const reservationId = requestedId ?? initialId;

  const query = useApiQuery({
    queryKey: getQueryKey(reservationId),
    request: (api) => getFuelReservation(api, reservationId),
    enabled: Boolean(reservationId),
    gcTime: 0,
  });

  // This is how the code reaches the phone when the response that first held it was lost.
  useEffect(() => {
    if (query.data) updateSecureCopy(stores.fuelCode, query.data);
  }, [query.data, stores]);

  const storedCopy = storedReservation?.id === reservationId ? storedReservation : null;
  return { ...query, reservationId, data: query.data ?? storedCopy };
}

/** Returns a function that keeps a reservation from a response. */
export function useReservationCacheWriter() {
  const { queryClient, stores } = useServices();
  return (reservation) => {
    queryClient.setQueryData(getQueryKey(reservation.id), reservation);
    return updateSecureCopy(stores.fuelCode, reservation);
  };
}
