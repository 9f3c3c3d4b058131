import { dropDatabase, executeSql, getDatabaseName, hasDatabase } from '../../instance/database.js';
import { SetupError } from '../../instance/SetupError.js';

const SELECT_TABLE_NAMES = `
  SELECT schemaname || '.' || tablename AS name FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`;

/**
 * Drops the partial data of an interrupted seed, and returns `{isSeeded, isEmpty}`. It drops only
 * a database that was empty before that seed, so it must run before the migrations.
 */
export async function prepareDatabase(databaseUrl) {
  if (!(await hasDatabase(databaseUrl))) return { isSeeded: false, isEmpty: true };

  const { rows: tables } = await executeSql(databaseUrl, SELECT_TABLE_NAMES);
  if (!tables.some(({ name }) => name === 'sandbox.seed')) {
    return { isSeeded: false, isEmpty: tables.length === 0 };
  }

  const [state] = (await executeSql(databaseUrl, 'SELECT * FROM sandbox.seed')).rows;
  if (state.is_complete) return { isSeeded: true, isEmpty: false };
  if (!state.was_database_empty) {
    throw new SetupError(
      `The seed of ${getDatabaseName(databaseUrl)} was interrupted: run "npm run dev:reset", which also drops its older data`,
    );
  }
  await dropDatabase(databaseUrl);
  return { isSeeded: false, isEmpty: true };
}

export async function markSeedStarted(databaseUrl, { isEmpty }) {
  await executeSql(
    databaseUrl,
    `CREATE TABLE sandbox.seed AS SELECT false AS is_complete, ${isEmpty} AS was_database_empty`,
  );
}

export async function markSeedComplete(databaseUrl) {
  await executeSql(databaseUrl, 'UPDATE sandbox.seed SET is_complete = true');
}
