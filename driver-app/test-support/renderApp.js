import { act, render, screen, userEvent } from '@testing-library/react-native';

import { storeSession } from '../../dev/fakes/storeSession';
import App from '../App';
import { createTestDevice } from './createTestDevice';

/** Closes the rendered app and launches it again on the same `device` and its storage. */
export async function restartApp(device) {
  await screen.unmount();
  await render(<App device={device} />);
}

/** Launches the whole app against the server at `apiUrl`, signed in if `token` is given. */
export async function renderApp({ apiUrl, token, preset }) {
  const device = createTestDevice({ apiUrl, preset, fetchFromApi: globalThis.nodeGlobals.fetch });
  if (token) {
    await storeSession(device, token);
  }
  await render(<App device={device} />);

  return {
    device,
    user: userEvent.setup(),
    restart: () => restartApp(device),
    setOnline: (isConnected) => act(() => device.controls.setConnected(isConnected)),
  };
}
