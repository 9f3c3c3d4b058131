import { readFile } from 'node:fs/promises';

import { difference } from 'es-toolkit';

import { executeSql } from '../../instance/database.js';

const SELECT_OUTGOING_PAYMENTS = `
  SELECT id AS "paymentId", amount_cents AS "amountCents",
         CASE status WHEN 'failed' THEN 'rejected' ELSE status::text END AS status
  FROM transactions AS debits
  WHERE direction = 'out' AND transaction_type IN ('pix_out', 'refund', 'bill') AND NOT EXISTS (
    SELECT FROM transactions WHERE end_to_end_id = debits.end_to_end_id AND direction = 'in')`;

/** A caller's retry hides these errors, and no injected fault explains them. */
const DEFECT_PATTERN = /panicked|deadlock detected|violates .* constraint|no rows returned/;

const describePayment = ({ paymentId, amountCents, status }) =>
  `${status} payment ${paymentId} of ${amountCents}`;

export async function listLedgerViolations({ api }) {
  try {
    await api.runServerCommand(['verify-ledger']);
    return [];
  } catch (error) {
    return `${error.stdout}${error.stderr}`.trim().split('\n');
  }
}

/** Compares each debit to another institution with the sandbox's, by id, amount and status. */
export async function listGatewayDifferences({ api }) {
  const { rows } = await executeSql(api.databaseUrl, SELECT_OUTGOING_PAYMENTS);
  const inLedger = rows.map(describePayment);
  const inSandbox = (await api.control.get('/payments')).items.map(describePayment);
  return [
    ...difference(inLedger, inSandbox).map((payment) => `only the ledger has ${payment}`),
    ...difference(inSandbox, inLedger).map((payment) => `only the sandbox has ${payment}`),
  ];
}

export async function listLoggedDefects({ logPath }) {
  return (await readFile(logPath, 'utf8')).split('\n').filter((line) => DEFECT_PATTERN.test(line));
}
