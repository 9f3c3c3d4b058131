import path from 'node:path';

import { concurrently } from 'concurrently';
import pWaitFor from 'p-wait-for';

import { isResponding } from '../instance/serverProcess.js';
import { getFrontendUrls, REPOSITORY_ROOT } from '../instance/settings.js';

export const FRONTEND_PORT_SETTINGS = ['EXPO_PORT', 'PREVIEW_PORT', 'CONSOLE_PORT'];

const POLL_INTERVAL_MS = 250;

/** Metro builds a bundle on its first request, and prints the errors of a failed build itself. */
async function buildPreviewBundle(previewUrl) {
  console.log('Building the preview.');
  const page = await (await fetch(previewUrl)).text();
  const [, bundlePath] = page.match(/<script src="([^"]+)"/);
  await isResponding(new URL(bundlePath, previewUrl));
}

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
  const polling = new AbortController();

  return {
    exited,
    /** Resolves once every frontend responds, and the preview no longer opens as a blank page. */
    async waitUntilReady() {
      const { previewUrl, consoleUrl } = getFrontendUrls(settings);
      const options = { interval: POLL_INTERVAL_MS, signal: polling.signal };
      for (const url of [`http://localhost:${EXPO_PORT}/status`, consoleUrl, previewUrl]) {
        await pWaitFor(() => isResponding(url), options);
      }
      await buildPreviewBundle(previewUrl);
      // Ctrl-C also ends the build, and then the preview no longer responds.
      await pWaitFor(() => isResponding(previewUrl), options);
    },
    async stop() {
      polling.abort();
      for (const command of commands) command.kill();
      await exited;
    },
  };
}
