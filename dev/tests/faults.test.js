import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pickBy } from 'es-toolkit';

import { runFaultTest } from '../faults/runFaultTest.js';

test('every money invariant holds after 1,000 operations and 4 kills', async () => {
  const options = { driverCount: 20, operationCount: 1000, killCount: 4, concurrency: 16 };

  const { invariants } = await runFaultTest(options);

  assert.deepEqual(
    pickBy(invariants, (violations) => violations.length > 0),
    {},
  );
});
