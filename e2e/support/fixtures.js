/* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from it. */
import { once } from 'node:events';

import { expect, test as baseTest } from '@playwright/test';
import { startApi } from '@trecho/dev';
import express from 'express';

import { buildIfStale, CONSOLE_BUILD, getOutputDirectory, PREVIEW_BUILD } from './builds.js';
import { createApp } from './createApp.js';
import { createConsole } from './createConsole.js';

const WORKER_FIXTURE_OPTIONS = { scope: 'worker', timeout: 600_000 };

const REGULAR_SAMPLE = { name: 'Marta Oliveira Prado', amountCents: 648_290 };
const STRESS_SAMPLE = {
  name: 'Maria Aparecida Albuquerque de Vasconcellos Cavalcanti Prado',
  amountCents: 123_456_789,
  fontScale: 2,
};

async function provideNewApi(provide) {
  const api = await startApi();
  await provide(api);
  await api.stop();
}

export { expect };

export const test = baseTest.extend({
  isStress: [false, { option: true }],
  // For tests that move the clock or set a sandbox switch.
  hasOwnServer: [false, { option: true }],

  sharedApi: [({}, provide) => provideNewApi(provide), WORKER_FIXTURE_OPTIONS],

  previewUrl: [
    async ({}, provide) => {
      await buildIfStale(PREVIEW_BUILD);
      const files = express.static(getOutputDirectory(PREVIEW_BUILD));
      const server = express().use(files).listen(0, '127.0.0.1');
      await once(server, 'listening');
      await provide(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    WORKER_FIXTURE_OPTIONS,
  ],

  consoleBuild: [
    ({}, provide) => buildIfStale(CONSOLE_BUILD).then(provide),
    WORKER_FIXTURE_OPTIONS,
  ],

  /** Fails the test on an uncaught exception in the page. */
  page: async ({ page }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageErrors).toEqual([]);
  },

  api: ({ hasOwnServer, sharedApi }, provide) =>
    hasOwnServer ? provideNewApi(provide) : provide(sharedApi),

  sample: ({ isStress }, provide) => provide(isStress ? STRESS_SAMPLE : REGULAR_SAMPLE),

  /** An approved driver with the sample's name and balance. `client` calls the API as her. */
  driver: async ({ api, sample }, provide) => {
    const { name, amountCents: balanceCents } = sample;
    const driver = await api.control.createDriver({ name, balanceCents });
    await provide({ ...driver, name, balanceCents, client: api.createClient(driver.token) });
  },

  app: async ({ api, page, previewUrl, sample }, provide) => {
    const { fontScale } = sample;
    await provide(await createApp({ page, previewUrl, apiUrl: api.apiUrl, fontScale }));
  },

  opsConsole: ({ api, consoleBuild: _consoleBuild, page }, provide) =>
    provide(createConsole({ page, apiUrl: api.apiUrl })),
});
