import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns the last known `GET /account` response, or null until the first one arrives. */
export function useAccount() {
  return useStore(useServices().stores.account, (state) => state.account);
}
