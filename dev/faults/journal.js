import { sum } from 'es-toolkit';

/**
 * A row that an accepted operation must create exactly once, and any other operation never.
 *
 * @typedef {object} Effect
 * @property {string} accountId
 * @property {string} kind A posting's transaction type, `hold`, `schedule` or `cancellation`.
 * @property {number} amountCents Negative for a debit.
 */

/** @returns {Effect} */
export const buildEffect = ({ accountId }, kind, amountCents) => ({ accountId, kind, amountCents });

function incrementCount(counts, name) {
  counts[name] = (counts[name] ?? 0) + 1;
}

/** Returns the record of what the callers were told, which the checks compare with the database. */
export function createJournal() {
  const operations = [];
  const outcomeCounts = {};
  const faultCounts = {};
  const replayViolations = [];

  return {
    operations,
    outcomeCounts,
    faultCounts,
    replayViolations,
    /** `outcome` is `accepted`, `refused` or `voided`. Only a driver's payment has a `key`. */
    recordOperation({ name, outcome, key, effects = [] }) {
      operations.push({ name, outcome, key, effects });
      incrementCount((outcomeCounts[name] ??= {}), outcome);
    },
    countFault: (name) => incrementCount(faultCounts, name),
    getOperationCount: () => operations.length,
    getKillCount: () => faultCounts['server killed'] ?? 0,
    getVoidedKeyCount: () => sum(Object.values(outcomeCounts).map(({ voided = 0 }) => voided)),
  };
}
