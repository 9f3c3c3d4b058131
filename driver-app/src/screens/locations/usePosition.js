import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';

// About 11 m, so that GPS jitter alone starts no new search.
const COORDINATE_DECIMAL_COUNT = 4;

const roundCoordinate = (degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

function buildPositionQuery(location, canPrompt) {
  return {
    queryKey: ['position'],
    async queryFn() {
      const { lat, lng } = await location.getPosition({ canPrompt });
      return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
    },
  };
}

/** Reads the phone's position whenever the screen or the app comes back into view. */
export function usePosition() {
  const { device, queryClient } = useServices();
  const permission = usePermission('location');
  const isGranted = permission.status === 'granted';
  // A GPS fix can take a minute. A disabled query is left out of, and so cannot delay, a data sync.
  const { data, isError } = useQuery({
    ...buildPositionQuery(device.location, false),
    enabled: false,
  });

  const readPosition = useCallback(
    ({ canPrompt = false } = {}) => {
      if (isGranted) queryClient.prefetchQuery(buildPositionQuery(device.location, canPrompt));
    },
    [device, isGranted, queryClient],
  );

  // Declining Android's prompt is itself a return to the foreground, so these reads show none.
  useFocusEffect(
    useCallback(() => {
      readPosition();
      return device.appState.subscribe((isForeground) => isForeground && readPosition());
    }, [device, readPosition]),
  );

  return {
    position: isGranted && !isError ? data : undefined,
    permission,
    isPermissionMissing: permission.status !== undefined && !isGranted,
    hasFailed: isGranted && isError,
    updatePosition: () => readPosition({ canPrompt: true }),
  };
}
