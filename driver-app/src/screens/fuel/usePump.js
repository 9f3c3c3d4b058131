import { useNavigation } from '@react-navigation/native';

import { getPump } from '../../api/fuelOrders';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLookup } from '../../hooks/useLookup';

// Spares the amount screen a second request straight after the lookup.
const PUMP_STALE_TIME_MS = 30_000;

/** Eight digits, optionally in two groups. The server verifies the check digit. */
export const PUMP_CODE_PATTERN = /^\d{4} ?\d{4}$/;

/** `useLookup` for a pump code, which goes on to the amount. */
export function usePumpLookup() {
  const navigation = useNavigation();
  return useLookup(getPump, (pump) => navigation.navigate('FuelAmount', { pump }));
}

/** Keeps the prices and the availability of `initialPump`, a lookup's result, current. */
export function usePump(initialPump) {
  return useApiQuery({
    queryKey: ['pump', initialPump.pumpCode],
    request: (api) => getPump(api, initialPump.pumpCode),
    initialData: initialPump,
    staleTime: PUMP_STALE_TIME_MS,
    gcTime: 0,
  });
}
