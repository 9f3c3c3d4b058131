import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useIsForeground() {
  return useStore(useServices().stores.connection, (state) => state.isForeground);
}
