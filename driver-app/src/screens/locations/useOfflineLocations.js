import { useMemo } from 'react';

import { useServices } from '../../hooks/useServices';
import { setOfflineQueryData } from '../../offline/queryCache';
import { selectServerTime } from '../../stores/accountStore';
import {
  findRemovedLocations,
  mergeLocations,
  searchLocations,
  updateRecords,
} from './offlineLocations';

function createOfflineLocations({ device, queryClient, stores }, kind) {
  const queryKey = ['locationRecords', kind];
  const getRecords = () => queryClient.getQueryData(queryKey) ?? [];

  function listLocations() {
    const { exportedAt, [kind]: bundledLocations } = device.locationSnapshot;
    return mergeLocations({ records: getRecords(), bundledLocations, exportedAt });
  }

  return {
    search: (criteria) => searchLocations(listLocations(), criteria),

    recordResults(listedLocations, { position, query }) {
      const removedLocations = query
        ? []
        : findRemovedLocations(listLocations(), listedLocations, position);
      const receivedAt = selectServerTime(stores.account.getState());
      const records = updateRecords(getRecords(), {
        listedLocations,
        removedLocations,
        receivedAt,
      });
      return setOfflineQueryData(queryClient, queryKey, records);
    },
  };
}

/** Returns the phone's own copy of the locations of `kind`: `stations` or `atms`. */
export function useOfflineLocations(kind) {
  const services = useServices();
  return useMemo(() => createOfflineLocations(services, kind), [kind, services]);
}
