import { sumBy, union } from 'es-toolkit';

import { executeSql } from '../../instance/database.js';
import { buildEffect } from '../journal.js';
import { OPENING_BALANCE_CENTS } from '../workload.js';

// No caller is told of the postings that this omits. `verify-ledger` checks the receivable and the
// return of a failed debit, and a bill's row refers to the one debit that its schedule may have.
const SELECT_EFFECTS = `
  SELECT postings.account_id AS "accountId", transaction_type::text AS kind,
         postings.amount_cents::integer AS "amountCents"
  FROM postings JOIN transactions ON transactions.id = transaction_id
  WHERE system_account <> 'receivable' AND (postings.amount_cents > 0) = (direction = 'in')
    AND NOT EXISTS (
      SELECT FROM bills WHERE bills.transaction_id = transactions.id AND scheduled_for IS NOT NULL)
  UNION ALL
  SELECT account_id, 'hold', amount_cents::integer FROM holds
  UNION ALL
  SELECT account_id, 'schedule', (terms ->> 'totalCents')::integer
  FROM bills WHERE scheduled_for IS NOT NULL
  UNION ALL
  SELECT account_id, 'cancellation', (terms ->> 'totalCents')::integer
  FROM bills WHERE status = 'cancelled'`;

// A reversal before the cashback is due leaves no posting, and a later one leaves two that cancel.
const getWeight = ({ kind, amountCents }) => (kind === 'cashback' ? Math.sign(amountCents) : 1);

const describeEffect = (effect) =>
  `${effect.kind} of ${effect.amountCents * getWeight(effect)} on account ${effect.accountId}`;

const describeOperation = ({ name, outcome, key }) =>
  `${outcome} ${name}${key ? ` with key ${key}` : ''}`;

/** Compares the rows in the database with those of the accepted operations, as multisets. */
export async function listEffectViolations({ api, drivers, journal }) {
  const deposits = {
    name: 'opening deposit',
    outcome: 'accepted',
    effects: drivers.map((driver) => buildEffect(driver, 'pix_in', OPENING_BALANCE_CENTS)),
  };
  const requestedEffects = [deposits, ...journal.operations].flatMap(({ effects, ...operation }) =>
    effects.map((effect) => ({ ...operation, ...effect })),
  );
  const { rows } = await executeSql(api.databaseUrl, SELECT_EFFECTS);
  const requested = Object.groupBy(requestedEffects, describeEffect);
  const stored = Object.groupBy(rows, describeEffect);

  return union(Object.keys(requested), Object.keys(stored)).flatMap((description) => {
    const operations = requested[description] ?? [];
    const accepted = operations.filter(({ outcome }) => outcome === 'accepted');
    const expectedCount = sumBy(accepted, getWeight);
    const rowCount = sumBy(stored[description] ?? [], getWeight);
    if (rowCount === expectedCount) return [];
    const source = operations.map(describeOperation).join(', ') || 'no operation';
    return `${description} has ${rowCount} rows, expected ${expectedCount} (${source})`;
  });
}
