import { selectIsSignedIn } from '../stores/sessionStore';

const INSTALL_MARKER_KEY = 'isInstalled';

const resetStore = (store) => store.setState(store.getInitialState(), true);

/** Returns the operations that start and end a session, with all the data that belongs to it. */
export function createSession({ device, stores, accountStores, offlineQueryCache }) {
  function replaceSession(fields) {
    stores.connection.setState({ failure: null });
    return stores.session.setState({ ...stores.session.getInitialState(), ...fields });
  }

  /** The iOS keychain outlives an uninstall and AsyncStorage does not. */
  async function deleteSecretsOfEarlierInstall() {
    if (!(await device.storage.getItem(INSTALL_MARKER_KEY))) {
      await clearSession();
      await device.storage.setItem(INSTALL_MARKER_KEY, 'true');
    }
  }

  function clearAccountData() {
    return Promise.all([...accountStores.map(resetStore), offlineQueryCache.clear()]);
  }

  async function revokePushToken() {
    if (stores.session.getState().isPushRevocationPending && (await device.push.unregister())) {
      await stores.session.setState({ isPushRevocationPending: false });
    }
  }

  async function clearSession({ endReason = null } = {}) {
    const wasSignedIn = selectIsSignedIn(stores.session.getState());
    await Promise.all([
      replaceSession({ endReason, isPushRevocationPending: wasSignedIn }),
      clearAccountData(),
    ]);
    device.sharing.deleteFiles();
    // Before a sign-in the photos belong to the onboarding draft, which outlives a limited token.
    if (wasSignedIn) {
      device.photos.deleteAllPhotos();
      revokePushToken();
    }
  }

  return {
    /** Loads the stored session and its data. Runs once, before the first screen. */
    async restore() {
      await deleteSecretsOfEarlierInstall();
      await stores.session.persist.rehydrate();
      const dataStores = [...accountStores, stores.onboardingDraft];
      await Promise.all(dataStores.map((store) => store.persist.rehydrate()));
      await offlineQueryCache.restore();
    },

    /** Stops storing queries. Android can destroy the app's screen and keep its JavaScript. */
    close: offlineQueryCache.close,

    /** Wipes the token and all account data. Welcome explains `endReason` to the driver. */
    clear: clearSession,

    /** Retries the revocation that an offline sign-out could not complete, if there is one. */
    revokePushToken,

    /** Keeps the limited token that verifying `contact` gave. The signed-out screens stay open. */
    setLimitedToken: ({ token, nextStep, contact }) =>
      replaceSession({
        token,
        nextStep,
        verifiedContacts: nextStep === 'onboarding' ? [contact] : [],
      }),

    /** Keeps a token with full access and opens Home, under `entryRoute` if one is given. */
    async signIn(token, { entryRoute = null } = {}) {
      // Work that was under way at the last sign-out may have written since then.
      await Promise.all([
        clearAccountData(),
        replaceSession({ token, entryRoute, ownerId: device.createUuid() }),
      ]);
      await resetStore(stores.onboardingDraft);
      device.photos.deleteAllPhotos();
    },
  };
}
