import { captureDesktopPage, DESKTOP_VIEWPORT } from './capture.js';
import { createNetworkControls } from './network.js';

/** Returns the controls of the operations console, which the server at `apiUrl` serves. */
export function createConsole({ page, apiUrl }) {
  return {
    ...createNetworkControls(page, apiUrl),
    page,
    capture: (name) => captureDesktopPage(page, name),

    /** Opens `path` under `/console`, signed in if `cookie` (`name=value`) is given. */
    async open(path, { cookie } = {}) {
      if (cookie) {
        const [name, value] = cookie.split('=');
        await page.context().addCookies([{ name, value, url: apiUrl }]);
      }
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await page.goto(`${apiUrl}/console${path}`);
    },
  };
}
