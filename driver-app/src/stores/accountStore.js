import { CACHE_VERSION } from './accountStorage';
import { createPersistedStore } from './createPersistedStore';

/** Holds the last response of `GET /account`. */
export function createAccountStore(accountStorage) {
  return createPersistedStore(
    (set) => ({
      account: null,
      // Server time minus phone time. Deadlines are the server's, and a phone's clock can be wrong.
      clockOffsetMs: 0,

      setAccount: (account) =>
        set({ account, clockOffsetMs: Date.parse(account.serverTime) - Date.now() }),
    }),
    { name: 'account', version: CACHE_VERSION, storage: accountStorage },
  );
}

export const selectServerTime = (state) => Date.now() + state.clockOffsetMs;
