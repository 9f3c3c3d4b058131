import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { createControlClient } from '../clients/controlClient.js';
import { createBearerClient } from '../clients/httpClient.js';
import { startSandbox } from '../sandbox/startSandbox.js';
import { getDataDirectory } from './database.js';
import { createServerProcess } from './serverProcess.js';
import { REPOSITORY_ROOT } from './settings.js';
import { SetupError } from './SetupError.js';

const MAX_COMMAND_OUTPUT_BYTES = 64 * 1024 * 1024;

function throwMigrationError(error) {
  const cause = error.stderr?.trim() || error.message;
  throw new SetupError(`Cannot migrate the database (${cause}): "npm run dev:reset" drops it`);
}

/**
 * Migrates the existing database of `settings`, then starts the sandbox in this process and one
 * server process for each of `apiPorts`. `serverSettings` reach the `serve` processes alone, and
 * each of `replicaSettings` the process with its index.
 */
export async function startInstance({
  binaryPath,
  settings,
  apiPorts,
  serverSettings,
  replicaSettings = [],
  logDescriptor,
}) {
  const apiUrls = apiPorts.map((port) => `http://${settings.DEV_HOST}:${port}`);
  const environment = {
    API_HOST: settings.DEV_HOST,
    PUBLIC_URL: apiUrls[0],
    PHOTO_DIRECTORY: path.join(getDataDirectory(settings.DATABASE_URL), 'photos'),
    CONSOLE_DIRECTORY: path.join(REPOSITORY_ROOT, 'ops-console/dist'),
    ...settings,
  };

  /** Runs a subcommand of the server and returns its stdout. */
  async function runServerCommand(commandArguments, extraEnvironment) {
    const { stdout } = await promisify(execFile)(binaryPath, commandArguments, {
      env: { ...environment, ...extraEnvironment },
      maxBuffer: MAX_COMMAND_OUTPUT_BYTES,
    });
    return stdout;
  }

  await mkdir(environment.PHOTO_DIRECTORY, { recursive: true });
  const sandbox = await startSandbox({ settings, apiUrls, runServerCommand });
  environment.GATEWAY_URL = sandbox.gatewayUrl;
  environment.SMTP_URL = sandbox.smtpUrl;
  const servers = apiPorts.map((port, index) => {
    const overrides = { ...serverSettings, ...replicaSettings[index], API_PORT: port };
    return createServerProcess(binaryPath, { ...environment, ...overrides }, logDescriptor);
  });

  async function stopInstance() {
    await Promise.all(servers.map((server) => server.stop()));
    await sandbox.stop();
  }

  try {
    await runServerCommand(['migrate']).catch(throwMigrationError);
    for (const server of servers) await server.start();
  } catch (error) {
    await stopInstance();
    throw error;
  }

  return {
    apiUrl: apiUrls[0],
    sandboxUrl: sandbox.url,
    databaseUrl: settings.DATABASE_URL,
    settings,
    servers,
    sandboxEvents: sandbox.events,
    control: createControlClient(sandbox.url),
    createClient: (token) => createBearerClient(apiUrls[0], token),
    runServerCommand,
    stop: stopInstance,
  };
}
