import { loadSettings } from '../instance/settings.js';
import {
  API_PORT_SETTINGS,
  assertPortsFree,
  printVerificationCodes,
  startDevInstance,
  waitForShutdown,
} from './devInstance.js';
import { runScript } from './runScript.js';

await runScript(async () => {
  const settings = loadSettings();
  await assertPortsFree(settings, API_PORT_SETTINGS);
  const instance = await startDevInstance(settings);
  console.log(`Server   ${instance.apiUrl}\nSandbox  ${instance.sandboxUrl}`);
  printVerificationCodes(instance);
  await waitForShutdown(instance).finally(instance.stop);
});
