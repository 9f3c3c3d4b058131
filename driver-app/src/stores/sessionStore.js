import { createJSONStorage } from 'zustand/middleware';

import { createPersistedStore } from './createPersistedStore';

export function createSessionStore(secureStorage) {
  return createPersistedStore(
    () => ({
      token: null,
      // `pin` or `onboarding` while `token` is the limited one that a verification code gives.
      nextStep: null,
      // Set by a completed sign-in. Every stored value carries it.
      ownerId: null,
      // Whether the sign-in happened since launch, as opposed to being restored from storage.
      isNewSignIn: false,
      // The route that opens above Home after the sign-in.
      entryRoute: null,
      // Why the server ended the last session.
      endReason: null,
    }),
    {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => secureStorage),
      partialize: ({ token, nextStep, ownerId }) => ({ token, nextStep, ownerId }),
    },
  );
}

export const selectIsSignedIn = (state) => state.ownerId !== null;

export const selectSignedInToken = (state) => (selectIsSignedIn(state) ? state.token : null);
