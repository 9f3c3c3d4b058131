import { createJSONStorage } from 'zustand/middleware';

import { createPersistedStore } from './createPersistedStore';

/** Holds the application as it was typed, until a sign-in completes. It never holds the PIN. */
export function createOnboardingDraftStore(storage) {
  return createPersistedStore(
    () => ({
      stepName: 'phone',
      // Why the server sent the driver back to `stepName`.
      fieldErrors: {},
      phone: '',
      email: '',
      // The contact whose verification code is awaited. Reading the code can get the app killed.
      pendingContact: null,
      name: '',
      cpf: '',
      birthDate: '',
      address: null,
      photoIds: { selfie: null, document: null },
      // Set before the upload, whose response can be lost.
      wasSubmitted: false,
    }),
    { name: 'onboardingDraft', version: 1, storage: createJSONStorage(() => storage) },
  );
}
