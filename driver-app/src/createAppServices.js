import { createApiClient } from './api/client';
import { createOfflineQueryCache, createQueryClient } from './offline/queryCache';
import { createSession } from './offline/session';
import { createSync } from './offline/sync';
import { createStores } from './stores/createStores';

/** Builds all of the app's state. No module holds any, so each test gets an app of its own. */
export function createAppServices(device) {
  const { stores, accountStores, accountStorage } = createStores(device);
  const queryClient = createQueryClient();
  const offlineQueryCache = createOfflineQueryCache(queryClient, accountStorage);
  const session = createSession({ device, stores, accountStores, offlineQueryCache });
  const api = createApiClient({
    baseUrl: device.apiUrl,
    createUuid: device.createUuid,
    getToken: () => stores.session.getState().token,
    onUnauthorised: (error) => session.clear({ endReason: error.endReason ?? 'expired' }),
    onServerError: stores.connection.getState().reportFailure,
  });
  const sync = createSync({ api, queryClient, stores });

  return { api, device, queryClient, session, stores, sync };
}
