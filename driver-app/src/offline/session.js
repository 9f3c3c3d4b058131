const INSTALL_MARKER_KEY = 'isInstalled';

/** Returns the operations that start and end a session, with all the data that belongs to it. */
export function createSession({ device, stores, accountStores, offlineQueryCache }) {
  const replaceSession = (fields) =>
    stores.session.setState({ ...stores.session.getInitialState(), ...fields });

  /** The iOS keychain outlives an uninstall and AsyncStorage does not. */
  async function deleteSecretsOfEarlierInstall() {
    if (!(await device.storage.getItem(INSTALL_MARKER_KEY))) {
      await clear();
      await device.storage.setItem(INSTALL_MARKER_KEY, 'true');
    }
  }

  /** Loads the stored session and its data. Runs once, before the first screen. */
  async function restore() {
    await deleteSecretsOfEarlierInstall();
    await stores.session.persist.rehydrate();
    await Promise.all(accountStores.map((store) => store.persist.rehydrate()));
    await offlineQueryCache.restore();
  }

  /** Wipes the token and all account data. Welcome explains `endReason` to the driver. */
  async function clear({ endReason = null } = {}) {
    stores.connection.setState({ failure: null });
    await Promise.all([
      replaceSession({ endReason }),
      ...accountStores.map((store) => store.setState(store.getInitialState(), true)),
      offlineQueryCache.clear(),
    ]);
    device.sharing.deleteFiles();
  }

  return {
    restore,
    clear,

    /** Keeps the limited token of `POST /auth/verify`. The signed-out screens stay open. */
    setLimitedToken: ({ token, nextStep }) => replaceSession({ token, nextStep }),

    /** Keeps a token with full access and opens Home, under `entryRoute` if one is given. */
    signIn(token, { entryRoute = null } = {}) {
      const ownerId = stores.session.getState().ownerId ?? device.createUuid();
      return replaceSession({ token, entryRoute, ownerId, isNewSignIn: true });
    },
  };
}
