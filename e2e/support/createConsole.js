import { expect } from '@playwright/test';

import { captureDesktopPage, DESKTOP_VIEWPORT } from './capture.js';
import { createNetworkControls } from './network.js';

function throwOnPolicyViolation() {
  document.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) => {
    throw new Error(`Content-Security-Policy ${effectiveDirective} blocked ${blockedURI}`);
  });
}

/** Returns the controls of the operations console, which the server at `apiUrl` serves. */
export function createConsole({ page, apiUrl }) {
  const network = createNetworkControls(page, apiUrl);
  // The topmost dialog is last in the document.
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const getText = (text) => page.getByText(text).filter({ visible: true });
  const expectText = (text) => expect(getText(text).first()).toBeVisible();
  const skeletons = page.getByRole('status', { name: 'Carregando' });

  /** Opens `path` under `/console`, signed in if `cookie` (`name=value`) is given. */
  async function openPage(path, { cookie } = {}) {
    if (cookie) {
      const [name, value] = cookie.split('=');
      await page.context().addCookies([{ name, value, url: apiUrl }]);
    }
    await page.addInitScript(throwOnPolicyViolation);
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await page.goto(`${apiUrl}/console${path}`);
  }

  /** Captures the page once it has loaded. */
  async function capturePage(name) {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(skeletons).toHaveCount(0);
    await captureDesktopPage(page, name);
  }

  return {
    ...network,
    page,
    open: openPage,
    capture: capturePage,
    getText,
    expectText,
    getButton: (name) => getByRole('button', name),
    getField: (name) => getByRole('textbox', name),
    pressButton: (name) => getByRole('button', name).click(),
    openLink: (name) => getByRole('link', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),
    selectOption: (name, option) => getByRole('combobox', name).selectOption(option),
    searchFor: (text) => page.getByRole('searchbox').fill(text),

    uploadCsv: (name, buffer) =>
      page
        .getByLabel('Planilha', { exact: true })
        .setInputFiles({ name, mimeType: 'text/csv', buffer }),

    /** Captures `path` while `endpoint` is pending, then after it fails. */
    async captureRequestStates(name, { path, endpoint, member }) {
      const endFailure = await network.failRequests(endpoint);
      const releaseRequests = await network.holdRequests(endpoint);
      await openPage(path, member);
      await expect(skeletons.first()).toBeVisible();
      await captureDesktopPage(page, `${name}-loading`);
      releaseRequests();
      await expectText('Não deu para carregar');
      await capturePage(`${name}-error`);
      await endFailure();
    },

    /** Opens the dialog of the button `buttonName`, captures it, and closes it. */
    async captureDialog(buttonName, name) {
      await getByRole('button', buttonName).click();
      await capturePage(name);
      await page.keyboard.press('Escape');
    },
  };
}
