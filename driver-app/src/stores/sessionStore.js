import { createJSONStorage } from 'zustand/middleware';

import { createPersistedStore } from './createPersistedStore';

export function createSessionStore(secureStorage) {
  return createPersistedStore(
    () => ({
      token: null,
      // `pin`, `pinRecovery` or `onboarding` while `token` is the limited one that a code gives.
      nextStep: null,
      // The contacts proved for onboarding. The server's proofs end with the session.
      verifiedContacts: [],
      // Set by a completed sign-in. Every stored value carries it.
      ownerId: null,
      // The route that opens above Home after the sign-in.
      entryRoute: null,
      // Why the server ended the last session.
      endReason: null,
      // Set from a sign-out until the phone's push token has been revoked.
      isPushRevocationPending: false,
    }),
    {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => secureStorage),
      partialize: ({ entryRoute, endReason, ...storedFields }) => storedFields,
    },
  );
}

export const selectIsSignedIn = (state) => state.ownerId !== null;

export const selectSignedInToken = (state) => (selectIsSignedIn(state) ? state.token : null);
