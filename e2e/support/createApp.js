import { expect } from '@playwright/test';

import { capturePhoneScreen } from './capture.js';
import { createNetworkControls } from './network.js';

function readPresetFromUrl() {
  window.trechoPreset = JSON.parse(new URLSearchParams(location.search).get('preset'));
}

/** Returns the controls of the driver's app, which runs as the browser preview in `page`. */
export async function createApp({ page, previewUrl, apiUrl, fontScale }) {
  const preset = { apiUrl, fontScale };
  const apiPattern = `${apiUrl}/**`;
  const abortRoute = (route) => route.abort('internetdisconnected');
  await page.addInitScript(readPresetFromUrl);

  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).last();
  // Screens under the focused one stay in the document.
  const getText = (text) =>
    page
      .getByText(text)
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });

  /** Calls a member of the fake device's `controls`. */
  const callControl = (name, value) =>
    page.evaluate((call) => window.trechoDevice.controls[call.name](call.value), { name, value });

  /** Launches the app, signed in if `token` is given. `createFakeDevice` lists `devicePreset`. */
  async function openApp({ token } = {}, devicePreset = {}) {
    Object.assign(preset, { token }, devicePreset);
    await page.goto(`${previewUrl}/?${new URLSearchParams({ preset: JSON.stringify(preset) })}`);
  }

  async function pressDigits(digits) {
    for (const digit of String(digits)) await getByRole('button', digit).click();
  }

  return {
    ...createNetworkControls(page, apiUrl),
    page,
    open: openApp,
    restart: () => openApp(),
    getText,
    getButton: (name) => getByRole('button', name),
    expectText: (text) => expect(getText(text).first()).toBeVisible(),
    pressButton: (name) => getByRole('button', name).click(),
    selectTab: (name) => getByRole('tab', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),
    enterAmount: pressDigits,
    capture: (name) => capturePhoneScreen(page, name),
    callControl,
    getDeviceState: () => page.evaluate(() => window.trechoDevice.controls.state),

    async enterPin(pin) {
      await expect(getByRole('img', /0 de \d números/)).toBeVisible();
      await pressDigits(pin);
    },

    async scanCode(text) {
      await expect(page.getByTestId('scanner-view').last()).toBeVisible();
      await callControl('scanCode', text);
    },

    /** Lets `seconds` pass on the phone alone, with the app in the background. */
    async advancePhoneClock(seconds) {
      await callControl('setForeground', false);
      await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
      await callControl('setForeground', true);
    },

    /** Switches airplane mode. The setting outlasts `restart`. */
    async setOnline(isConnected) {
      preset.isConnected = isConnected;
      if (isConnected) await page.unroute(apiPattern, abortRoute);
      else await page.route(apiPattern, abortRoute);
      await callControl('setConnected', isConnected);
    },
  };
}
