import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import pg from 'pg';

import { REPOSITORY_ROOT } from './settings.js';
import { SetupError } from './SetupError.js';

const UNDEFINED_DATABASE = '3D000';
const URL_HINT = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/trecho_dev';

export function getDatabaseName(databaseUrl) {
  const databaseName = URL.parse(databaseUrl)?.pathname.slice(1);
  if (!databaseName) throw new SetupError(`DATABASE_URL names no database: ${URL_HINT}`);
  return decodeURIComponent(databaseName);
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the address of a new database on the same PostgreSQL server. */
export function generateTestDatabaseUrl(databaseUrl) {
  return replaceDatabaseName(databaseUrl, `trecho_test_${randomBytes(6).toString('hex')}`);
}

/** Returns the directory of the files that belong to the database, such as uploaded photos. */
export function getDataDirectory(databaseUrl) {
  return path.join(REPOSITORY_ROOT, 'dev/data', encodeURIComponent(getDatabaseName(databaseUrl)));
}

export async function executeSql(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  try {
    await executeSql(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error.code === UNDEFINED_DATABASE) return false;
    throw new SetupError(
      `Cannot connect to database ${databaseName} (${error.message || error.code}): start PostgreSQL, or ${URL_HINT}`,
    );
  }
}

async function executeMaintenanceSql(databaseUrl, sql) {
  try {
    await executeSql(replaceDatabaseName(databaseUrl, 'postgres'), sql);
  } catch (error) {
    throw new SetupError(`${sql} failed: ${error.message}`);
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  if (await hasDatabase(databaseUrl)) return;
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeMaintenanceSql(databaseUrl, `CREATE DATABASE ${identifier}`);
}

/** Drops the database and its data directory. Without `force`, an open connection fails it. */
export async function dropDatabase(databaseUrl, { force = false } = {}) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const options = force ? ' WITH (FORCE)' : '';
  await executeMaintenanceSql(databaseUrl, `DROP DATABASE IF EXISTS ${identifier}${options}`);
  await rm(getDataDirectory(databaseUrl), { recursive: true, force: true });
}
