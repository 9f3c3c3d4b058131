import { useState } from 'react';

import { getTruck } from '../../api/truck';
import { useApiQuery } from '../../hooks/useApiQuery';
import { DEFAULT_FUEL_TYPE } from '../fuel/fuelTypes';

export const TRUCK_QUERY_KEY = ['truck'];

/** The query's `data` is null for a driver who has registered no truck. */
export function useTruck() {
  return useApiQuery({
    queryKey: TRUCK_QUERY_KEY,
    request: getTruck,
    isStoredOffline: true,
    // Only this phone changes the truck, so opening a screen need not read it again.
    staleTime: Infinity,
  });
}

/** Returns `[fuelType, setFuelType]`. Until the driver chooses, it is her truck's usual diesel. */
export function useFuelType() {
  const [selectedFuelType, setFuelType] = useState(null);
  const truck = useTruck().data;
  return [selectedFuelType ?? truck?.fuelType ?? DEFAULT_FUEL_TYPE, setFuelType];
}
