import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createDatabaseIfMissing,
  dropDatabase,
  executeSql,
  generateTestDatabaseUrl,
  hasDatabase,
} from '../instance/database.js';
import { loadSettings } from '../instance/settings.js';
import { markSeedComplete, markSeedStarted, prepareDatabase } from '../seed/runner/seedState.js';

async function createPartlySeededDatabase(testContext, { isEmpty }) {
  const databaseUrl = generateTestDatabaseUrl(loadSettings().DATABASE_URL);
  await createDatabaseIfMissing(databaseUrl);
  testContext.after(() => dropDatabase(databaseUrl));
  await executeSql(databaseUrl, 'CREATE SCHEMA sandbox');
  await markSeedStarted(databaseUrl, { isEmpty });
  return databaseUrl;
}

test('a complete seed does not run again', async (testContext) => {
  const databaseUrl = await createPartlySeededDatabase(testContext, { isEmpty: true });
  await markSeedComplete(databaseUrl);

  assert.equal((await prepareDatabase(databaseUrl)).isSeeded, true);
});

test('an interrupted seed of an empty database is discarded', async (testContext) => {
  const databaseUrl = await createPartlySeededDatabase(testContext, { isEmpty: true });

  await prepareDatabase(databaseUrl);

  assert.equal(await hasDatabase(databaseUrl), false);
});

test('an interrupted seed never drops older data', async (testContext) => {
  const databaseUrl = await createPartlySeededDatabase(testContext, { isEmpty: false });

  await assert.rejects(prepareDatabase(databaseUrl), /npm run dev:reset/);

  assert.equal(await hasDatabase(databaseUrl), true);
});
