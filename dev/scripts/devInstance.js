import getPort from 'get-port';

import { createDatabaseIfMissing } from '../instance/database.js';
import { buildServer } from '../instance/serverBinary.js';
import { SetupError } from '../instance/SetupError.js';
import { startInstance } from '../instance/startInstance.js';
import { isVisibleMessage } from '../sandbox/staff/staffMembers.js';

export const API_PORT_SETTINGS = ['API_PORT', 'SANDBOX_PORT'];

export async function assertPortsFree(settings, settingNames) {
  for (const name of settingNames) {
    const port = Number(settings[name]);
    if (!Number.isInteger(port) || port < 1 || port > 65_535) {
      throw new SetupError(`${name} must be a port from 1 to 65535, not "${settings[name]}"`);
    }
    if ((await getPort({ port })) !== port) {
      throw new SetupError(`Port ${port} is in use: stop its process, or set ${name}`);
    }
  }
}

function printVerificationCode(message) {
  if (!message.verificationCode || !isVisibleMessage(message)) return;
  console.log(`Verification code for ${message.recipient}: ${message.verificationCode}`);
}

/** Starts the server and the sandbox on the database and ports of `settings`. */
export async function startDevInstance(settings) {
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const binaryPath = await buildServer();
  return startInstance({ binaryPath, settings, apiPorts: [settings.API_PORT] });
}

export function printVerificationCodes(instance) {
  instance.sandboxEvents.on('message', printVerificationCode);
}

/** Resolves on SIGINT, SIGTERM or SIGHUP, and rejects when the server fails first. */
export function waitForShutdown(instance) {
  return new Promise((resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
    instance.servers[0].waitForExit().then(([exitCode, signal]) => {
      if (exitCode === 0) resolve();
      else reject(new SetupError(`The server exited with ${signal ?? `code ${exitCode}`}`));
    });
  });
}
