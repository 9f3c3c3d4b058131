import getPort from 'get-port';

import { createDatabaseIfMissing, dropDatabase, generateTestDatabaseUrl } from './database.js';
import { buildServer } from './serverBinary.js';
import { loadSettings } from './settings.js';
import { startInstance } from './startInstance.js';

const ISOLATED_SETTINGS = {
  DEV_HOST: '127.0.0.1',
  SANDBOX_PORT: '0',
  DATABASE_POOL_SIZE: '5',
  RUST_LOG: process.env.RUST_LOG ?? 'error',
};

/**
 * Starts an isolated server and sandbox on a new database and free ports.
 * The result's `stop()` ends both and drops the database.
 *
 * @param {object} [options]
 * @param {number} [options.replicaCount] Server processes on the one database.
 * @param {Record<string, string>} [options.settings] Overrides of `dev.env`.
 * @param {string} [options.binaryPath] Defaults to a debug build of the dev entry point.
 * @param {number} [options.databaseProxyPort] Loopback port through which the servers reach PostgreSQL.
 * @param {Record<string, string>[]} [options.replicaSettings] Overrides for each server process.
 * @param {number} [options.logDescriptor] File descriptor of the servers' log. Defaults to stderr.
 */
export async function startApi({
  replicaCount = 1,
  settings: overrides,
  binaryPath,
  databaseProxyPort,
  replicaSettings,
  logDescriptor,
} = {}) {
  const settings = { ...loadSettings(), ...ISOLATED_SETTINGS, ...overrides };
  settings.DATABASE_URL = generateTestDatabaseUrl(settings.DATABASE_URL);
  const serverDatabaseUrl = new URL(settings.DATABASE_URL);
  if (databaseProxyPort) serverDatabaseUrl.host = `127.0.0.1:${databaseProxyPort}`;

  await createDatabaseIfMissing(settings.DATABASE_URL);
  const dropOwnDatabase = () => dropDatabase(settings.DATABASE_URL, { force: true });
  try {
    const instance = await startInstance({
      binaryPath: binaryPath ?? (await buildServer({ isQuiet: true })),
      settings,
      apiPorts: await Array.fromAsync({ length: replicaCount }, () =>
        getPort({ host: settings.DEV_HOST }),
      ),
      serverSettings: { DATABASE_URL: serverDatabaseUrl.href },
      replicaSettings,
      logDescriptor,
    });
    return { ...instance, stop: () => instance.stop().finally(dropOwnDatabase) };
  } catch (error) {
    await dropOwnDatabase();
    throw error;
  }
}
