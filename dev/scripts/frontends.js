import path from 'node:path';

import { concurrently } from 'concurrently';

import { REPOSITORY_ROOT } from '../instance/settings.js';

export const FRONTEND_PORT_SETTINGS = ['EXPO_PORT', 'PREVIEW_PORT', 'CONSOLE_PORT'];

/** Starts Expo, the browser preview and the console. When one exits, the others are stopped. */
export function startFrontends({ settings, apiUrl, sandboxUrl }) {
  const { DEV_HOST, EXPO_PORT, PREVIEW_PORT, CONSOLE_PORT } = settings;
  const expoHost = DEV_HOST === '127.0.0.1' ? 'localhost' : 'lan';
  const { commands, result } = concurrently(
    [
      {
        name: 'app',
        cwd: path.join(REPOSITORY_ROOT, 'driver-app'),
        command: `expo start --host ${expoHost} --port ${EXPO_PORT}`,
        env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
        // Expo prints its QR code and reads its shortcut keys only on the terminal itself.
        raw: true,
      },
      {
        name: 'preview',
        cwd: path.join(REPOSITORY_ROOT, 'dev/preview'),
        command: `expo start --host localhost --port ${PREVIEW_PORT}`,
        env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_SANDBOX_URL: sandboxUrl },
      },
      {
        name: 'console',
        cwd: path.join(REPOSITORY_ROOT, 'ops-console'),
        command: `vite --host localhost --port ${CONSOLE_PORT} --strictPort --logLevel warn`,
        env: { API_URL: apiUrl },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  // concurrently has already printed each command's exit code.
  const exited = result.catch(() => {});

  return {
    exited,
    async stop() {
      for (const command of commands) command.kill();
      await exited;
    },
  };
}
