import { createAccountStorage } from './accountStorage';
import { createAccountStore } from './accountStore';
import { createConnectionStore } from './connectionStore';
import { createPersistedStore } from './createPersistedStore';
import { createOnboardingDraftStore } from './onboardingDraftStore';
import { createPaymentStore } from './paymentStore';
import { createSessionStore } from './sessionStore';

/** Returns every store. `accountStores` are the ones that sign-out wipes. */
export function createStores(device) {
  const session = createSessionStore(device.secureStorage);
  const getOwnerId = () => session.getState().ownerId;
  const accountStorage = createAccountStorage(device.storage, getOwnerId);
  const secureAccountStorage = createAccountStorage(device.secureStorage, getOwnerId);

  const accountStores = {
    account: createAccountStore(accountStorage),
    payments: createPaymentStore(accountStorage),
    preferences: createPersistedStore(() => ({ isBalanceHidden: false, isAppLockEnabled: true }), {
      name: 'preferences',
      version: 1,
      storage: accountStorage,
    }),
    fuelCode: createPersistedStore(() => ({ reservation: null }), {
      name: 'fuelCode',
      version: 1,
      storage: secureAccountStorage,
    }),
  };

  return {
    stores: {
      session,
      connection: createConnectionStore(),
      onboardingDraft: createOnboardingDraftStore(device.storage),
      ...accountStores,
    },
    accountStores: Object.values(accountStores),
    accountStorage,
  };
}
