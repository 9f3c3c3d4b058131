/** @import { Query } from './client' */
import { buildQuery, LONG_REQUEST_TIMEOUT_MS } from './client';

/** These reports read every posting, so a return to the window does not repeat them. */
function buildLedgerScanQuery(path) {
  const query = buildQuery(path, undefined, { timeout: LONG_REQUEST_TIMEOUT_MS });
  return { ...query, refetchOnWindowFocus: false };
}

/** @returns {Query<'LedgerCheck'>} */
export const buildLedgerCheckQuery = () => buildLedgerScanQuery('/reconciliation/ledger-check');

/** @returns {Query<'LedgerTotals'>} */
export const buildLedgerTotalsQuery = () => buildLedgerScanQuery('/reconciliation/totals');

/** @returns {Query<'Page_DailyActivity'>} */
export const buildDailyActivityQuery = (period) =>
  buildQuery('/reconciliation/daily-activity', period);
