import { getFrontendUrls, loadSettings } from '../instance/settings.js';
import {
  assertPortsFree,
  printVerificationCodes,
  startDevInstance,
  waitForShutdown,
} from './devInstance.js';
import { FRONTEND_PORT_SETTINGS, startFrontends } from './frontends.js';
import { runScript } from './runScript.js';

function printSummary({ settings, apiUrl, sandboxUrl }) {
  const { previewUrl, consoleUrl } = getFrontendUrls(settings);
  console.log(`
  App preview  ${previewUrl}
  Sandbox      ${sandboxUrl}
  Console      ${consoleUrl}
  Server       ${apiUrl}
`);
}

await runScript(async () => {
  const settings = loadSettings();
  await assertPortsFree(settings, FRONTEND_PORT_SETTINGS);
  const instance = await startDevInstance(settings);
  try {
    const frontends = startFrontends(instance);
    printSummary(instance);
    printVerificationCodes(instance);
    await Promise.race([frontends.exited, waitForShutdown(instance)]).finally(frontends.stop);
  } finally {
    await instance.stop();
  }
});
