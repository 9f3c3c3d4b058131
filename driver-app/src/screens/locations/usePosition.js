import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useDevice } from '../../hooks/useDevice';
import { usePermission } from '../../hooks/usePermission';

// About 11 m, so that GPS jitter alone starts no new search.
const COORDINATE_DECIMAL_COUNT = 4;

const roundCoordinate = (degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

/** Reads the phone's position whenever the screen or the app comes back into view. */
export function usePosition() {
  const { appState, location } = useDevice();
  const permission = usePermission('location');
  const isGranted = permission.status === 'granted';
  // A GPS fix can take a minute. A disabled query is left out of, and so cannot delay, a data sync.
  const { data, isError, refetch } = useQuery({
    queryKey: ['position'],
    enabled: false,
    async queryFn() {
      const { lat, lng } = await location.getPosition();
      return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
    },
  });

  const updatePosition = useCallback(() => {
    if (isGranted) refetch({ cancelRefetch: false });
  }, [isGranted, refetch]);

  useFocusEffect(
    useCallback(() => {
      updatePosition();
      return appState.subscribe((isForeground) => isForeground && updatePosition());
    }, [appState, updatePosition]),
  );

  return {
    position: isGranted && !isError ? data : undefined,
    permission,
    isPermissionMissing: permission.status !== undefined && !isGranted,
    hasFailed: isGranted && isError,
    updatePosition,
  };
}
