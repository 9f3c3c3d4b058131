import { getFrontendUrls, loadSettings } from '../instance/settings.js';
import { STAFF_PASSWORD } from '../sandbox/staff/staffMembers.js';
import { DEMO_DRIVER, DEMO_STAFF } from '../seed/data/logins.js';
import { runSeed } from '../seed/runner/runSeed.js';
import { markSeedComplete, markSeedStarted, prepareDatabase } from '../seed/runner/seedState.js';
import {
  API_PORT_SETTINGS,
  assertPortsFree,
  printVerificationCodes,
  startDevInstance,
  waitForShutdown,
} from './devInstance.js';
import { FRONTEND_PORT_SETTINGS, startFrontends } from './frontends.js';
import { runScript } from './runScript.js';

function printSummary({ settings, apiUrl, sandboxUrl }) {
  const { previewUrl, consoleUrl } = getFrontendUrls(settings);
  const staffLogins = DEMO_STAFF.map(({ email, role }) => `${email} (${role})`);
  console.log(`
  Sandbox      ${sandboxUrl}  (start here)
  App preview  ${previewUrl}
  Console      ${consoleUrl}
  API          ${apiUrl}  (no page; try /health)

  Driver       ${DEMO_DRIVER.phone} or ${DEMO_DRIVER.email}
  PIN          ${DEMO_DRIVER.pin}
  Staff        ${staffLogins.join(', ')}
  Password     ${STAFF_PASSWORD}

  Sign-in codes appear here and in the sandbox's inbox.
`);
}

async function seedDatabase(instance, databaseState) {
  console.log('Creating the demo data.');
  await markSeedStarted(instance.databaseUrl, databaseState);
  await runSeed(instance);
  await markSeedComplete(instance.databaseUrl);
}

await runScript(async () => {
  const settings = loadSettings();
  await assertPortsFree(settings, [...API_PORT_SETTINGS, ...FRONTEND_PORT_SETTINGS]);
  const databaseState = await prepareDatabase(settings.DATABASE_URL);
  const instance = await startDevInstance(settings);
  try {
    const shutdown = waitForShutdown(instance);
    if (!databaseState.isSeeded) {
      const seeding = seedDatabase(instance, databaseState);
      const isInterrupted = await Promise.race([seeding, shutdown.then(() => true)]);
      if (isInterrupted) return;
    }
    const frontends = startFrontends(instance);
    printVerificationCodes(instance);
    const summary = frontends.waitUntilReady().then(() => printSummary(instance));
    const stopped = Promise.race([frontends.exited, shutdown]);
    await Promise.race([summary.then(() => stopped), stopped]).finally(frontends.stop);
  } finally {
    await instance.stop();
  }
});
