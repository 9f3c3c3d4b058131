import { useState } from 'react';

import { useServices } from './useServices';

/** Returns the `refreshing` and `onRefresh` props of a list or a `RefreshControl`. */
export function usePullToRefresh() {
  const { sync } = useServices();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await sync.refreshData();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
