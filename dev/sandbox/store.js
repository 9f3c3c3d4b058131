import pg from 'pg';

const CREATE_TABLE = `
  CREATE SCHEMA IF NOT EXISTS sandbox;
  CREATE TABLE IF NOT EXISTS sandbox.records (
    position bigint GENERATED ALWAYS AS IDENTITY,
    collection text,
    id text,
    value json NOT NULL,
    PRIMARY KEY (collection, id)
  )`;
const SELECT_RECORDS = 'SELECT collection, id, value FROM sandbox.records ORDER BY position';
const UPSERT_RECORD = `
  INSERT INTO sandbox.records (collection, id, value) VALUES ($1, $2, $3)
  ON CONFLICT (collection, id) DO UPDATE SET value = excluded.value`;
const DELETE_RECORD = 'DELETE FROM sandbox.records WHERE collection = $1 AND id = $2';

/**
 * Opens the sandbox's state: named collections of JSON values, held in memory and written
 * through to the database. Reads are synchronous and a write is visible before its promise
 * resolves, so a `get` followed by a `set` with no `await` between them is atomic.
 */
export async function openStore(databaseUrl) {
  // One connection keeps the writes in order.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    options: '-c synchronous_commit=off',
  });
  pool.on('error', (error) => console.error(`Sandbox database connection lost: ${error.message}`));
  await pool.query(CREATE_TABLE);

  const recordsByCollection = new Map();
  function getRecords(collection) {
    if (!recordsByCollection.has(collection)) recordsByCollection.set(collection, new Map());
    return recordsByCollection.get(collection);
  }

  const { rows } = await pool.query(SELECT_RECORDS);
  for (const { collection, id, value } of rows) getRecords(collection).set(id, value);

  function getCollection(collection) {
    const records = getRecords(collection);
    return {
      get: (id) => records.get(id),
      /** Returns the values in insertion order. */
      list: () => [...records.values()],
      async set(id, value) {
        records.set(id, value);
        await pool.query(UPSERT_RECORD, [collection, id, JSON.stringify(value)]);
        return value;
      },
      async delete(id) {
        records.delete(id);
        await pool.query(DELETE_RECORD, [collection, id]);
      },
    };
  }

  return { getCollection, close: () => pool.end() };
}
