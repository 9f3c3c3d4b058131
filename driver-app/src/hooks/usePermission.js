import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from './useServices';

/**
 * Tracks the `camera`, `location` or `notifications` permission. `status` is `undetermined`,
 * `granted`, `denied` or `blocked`, and undefined until it has been read.
 */
export function usePermission(name) {
  const { device, queryClient } = useServices();
  const queryKey = ['permission', name];
  const { data: status, refetch } = useQuery({
    queryKey,
    queryFn: () => device.permissions.getStatus(name),
  });

  // The driver may come back from Settings with a different status.
  useEffect(() => device.appState.subscribe(() => refetch()), [device, refetch]);

  async function requestPermission() {
    const newStatus = await device.permissions.request(name);
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  return { status, requestPermission };
}
