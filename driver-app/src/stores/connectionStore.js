import { createStore } from 'zustand';

export function createConnectionStore() {
  return createStore((set) => ({
    isConnected: true,
    isForeground: true,
    // `offline` or `server_error` from a failed request until `GET /account` next succeeds.
    failure: null,

    reportFailure: (error) => set({ failure: error.isNetworkError ? 'offline' : 'server_error' }),
  }));
}

/** @returns {'offline' | 'server_error' | null} */
export const selectReadOnlyCause = (state) => (state.isConnected ? state.failure : 'offline');
