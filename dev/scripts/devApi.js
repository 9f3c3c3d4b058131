import { loadSettings } from '../instance/settings.js';
import { printVerificationCodes, startDevInstance, waitForShutdown } from './devInstance.js';
import { runScript } from './runScript.js';

await runScript(async () => {
  const instance = await startDevInstance(loadSettings());
  console.log(`Server   ${instance.apiUrl}\nSandbox  ${instance.sandboxUrl}`);
  printVerificationCodes(instance);
  await waitForShutdown(instance).finally(instance.stop);
});
