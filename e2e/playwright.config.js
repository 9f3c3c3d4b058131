import { defineConfig } from '@playwright/test';
import which from 'which';

import { PHONE_VIEWPORTS } from './support/capture.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH: set CHROMIUM_PATH`);
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    locale: 'pt-BR',
    screenshot: 'only-on-failure',
    viewport: PHONE_VIEWPORTS[0],
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'regular', testDir: 'screenshots' },
    { name: 'stress', testDir: 'screenshots', testIgnore: 'console*', use: { isStress: true } },
  ],
});
