import { spawnSync } from 'node:child_process';
import path from 'node:path';

import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../instance/database.js';
import { loadSettings, REPOSITORY_ROOT } from '../instance/settings.js';
import { SetupError } from '../instance/SetupError.js';

/** Runs cargo once for each argument list, with `DATABASE_URL` naming one temporary database. */
export async function runCargoWithDatabase(...argumentLists) {
  const databaseUrl = replaceDatabaseName(
    loadSettings().DATABASE_URL,
    `trecho_cargo_${process.pid}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  try {
    for (const cargoArguments of argumentLists) {
      const { status, error } = spawnSync('cargo', cargoArguments, {
        cwd: path.join(REPOSITORY_ROOT, 'server'),
        env: { ...process.env, DATABASE_URL: databaseUrl },
        stdio: 'inherit',
      });
      if (status !== 0) {
        const cause = error?.message ?? `exit code ${status}`;
        throw new SetupError(`cargo ${cargoArguments.join(' ')} failed: ${cause}`);
      }
    }
  } finally {
    await dropDatabase(databaseUrl, { force: true });
  }
}
