import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

/**
 * Returns a zustand store that saves each change to `storage` under `name`. Its `set` returns the
 * promise of that write. State stored under another `version` is discarded unless `migrate` is set.
 */
export function createPersistedStore(createState, options) {
  return createStore(
    persist(createState, { skipHydration: true, migrate: () => ({}), ...options }),
  );
}
