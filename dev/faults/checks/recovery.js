import { setTimeout as delay } from 'node:timers/promises';

import { createHttpClient } from '../../clients/httpClient.js';
import { executeSql } from '../../instance/database.js';
import { advanceClock } from '../injection/injectors.js';

const RECOVERY_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;
/** Exceeds the longest deadline, which is the 7 days of a card hold. */
const RECOVERY_MINUTES = 8 * 24 * 60;
/** Exceeds the longest retry delay and lease. */
const RETRY_MINUTES = 10;

const SELECT_PENDING_ROWS = `
  SELECT 'transaction ' || id AS description FROM transactions WHERE status = 'pending'
  UNION ALL
  SELECT 'outgoing payment ' || transaction_id
  FROM outgoing_payments WHERE next_attempt_at IS NOT NULL
  UNION ALL SELECT 'hold ' || id FROM holds WHERE status = 'open'
  UNION ALL SELECT 'bill ' || id FROM bills WHERE status IN ('scheduled', 'pending')
  UNION ALL SELECT 'fuel order ' || id FROM fuel_orders WHERE status IN ('authorised', 'dispensing')
  UNION ALL SELECT 'cashback ' || id FROM fuel_orders WHERE cashback_status = 'pending'
  UNION ALL SELECT 'fuel reservation ' || id FROM fuel_reservations WHERE status = 'open'
  UNION ALL
  SELECT 'card authorisation ' || external_id FROM card_authorisations WHERE status = 'held'`;

const JOB_SUCCESS_PATTERN = /^trecho_job_last_success_timestamp_seconds\{(.+)\} (\S+)$/gm;

/** Calls `listViolations` until it returns none or the timeout passes, and returns its last list. */
async function pollViolations(listViolations) {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  let violations = await listViolations();
  while (violations.length > 0 && Date.now() < deadline) {
    await delay(POLL_INTERVAL_MS);
    violations = await listViolations();
  }
  return violations;
}

/** Moves the clock past every deadline, and lists the rows that the workers then leave open. */
export async function listPendingRows({ api }) {
  await advanceClock(api, RECOVERY_MINUTES);
  return pollViolations(async () => {
    await advanceClock(api, RETRY_MINUTES);
    const { rows } = await executeSql(api.databaseUrl, SELECT_PENDING_ROWS);
    return rows.map((row) => row.description);
  });
}

/** Lists the jobs, on each server, that complete no run after this call. */
export function listStoppedWorkers({ metricsPorts }) {
  const startSeconds = Date.now() / 1000;

  async function listServerViolations(port, index) {
    const metrics = await createHttpClient(`http://127.0.0.1:${port}`).get('/metrics');
    const samples = [...metrics.matchAll(JOB_SUCCESS_PATTERN)];
    if (samples.length === 0) return [`server ${index} reports no job`];
    return samples
      .filter(([, , successSeconds]) => Number(successSeconds) < startSeconds)
      .map(([, label]) => `${label} on server ${index}`);
  }

  return pollViolations(async () =>
    (await Promise.all(metricsPorts.map(listServerViolations))).flat(),
  );
}
