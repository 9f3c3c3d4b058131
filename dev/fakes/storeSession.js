import { createAppServices } from '../../driver-app/src/createAppServices';

/** Stores a session for `token` on `device`, so that the app launches signed in. */
export async function storeSession(device, token) {
  const { session } = createAppServices(device);
  await session.restore();
  await session.clear();
  await session.signIn(token);
}
