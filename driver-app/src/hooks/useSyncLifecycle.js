import { useEffect } from 'react';
import { useStore } from 'zustand';

import { startEventStream } from '../offline/eventStream';
import { startRecovery } from '../offline/recovery';
import { selectSignedInToken } from '../stores/sessionStore';

/** Keeps the data current while the app is signed in, connected and in the foreground. */
export function useSyncLifecycle({ device, session, stores, sync }) {
  const token = useStore(stores.session, selectSignedInToken);
  const canSync = useStore(stores.connection, (state) => state.isConnected && state.isForeground);

  // The network's first report is a change too, so this also runs at launch.
  useEffect(() => stores.connection.subscribe(session.revokePushToken), [session, stores]);

  useEffect(
    () => device.network.subscribe((isConnected) => stores.connection.setState({ isConnected })),
    [device, stores],
  );

  useEffect(
    () => device.appState.subscribe((isForeground) => stores.connection.setState({ isForeground })),
    [device, stores],
  );

  useEffect(() => {
    if (!token || !canSync) {
      return undefined;
    }
    sync.refreshData();
    const stopRecovery = startRecovery({ stores, retry: sync.recoverData });
    const stopEventStream = startEventStream({
      baseUrl: device.apiUrl,
      token,
      onChange: sync.refreshData,
      // This request finds out why the stream closed: a 401 ends the session on the phone too.
      onDisconnect: sync.refreshAccount,
    });
    return () => {
      stopRecovery();
      stopEventStream();
    };
  }, [canSync, device, stores, sync, token]);
}
