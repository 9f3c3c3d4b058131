import { useStore } from 'zustand';

import { selectReadOnlyCause } from '../stores/connectionStore';
import { useServices } from './useServices';

/** Returns `offline` or `server_error` while the app is read-only, and null otherwise. */
export function useReadOnlyCause() {
  return useStore(useServices().stores.connection, selectReadOnlyCause);
}
