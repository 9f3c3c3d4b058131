/** @import { ApiClient } from './client' */
/** @import { components, operations } from './schema' */

// A year's file can take longer than the default timeout on a weak signal.
const EXPORT_TIMEOUT_MS = 120_000;

/**
 * @param {ApiClient} api
 * @param {operations['list_transactions']['parameters']['query']} params
 * @returns {Promise<components['schemas']['StatementPage']>}
 */
export function listTransactions(api, params) {
  return api.get('/transactions', { params });
}

/**
 * @param {ApiClient} api
 * @param {string} transactionId
 * @returns {Promise<components['schemas']['Receipt']>}
 */
export function getReceipt(api, transactionId) {
  return api.get(`/transactions/${transactionId}`);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['RecentReceipts']>}
 */
export function listRecentReceipts(api) {
  return api.get('/receipts/recent');
}

function parseFileOrProblem(body, headers) {
  const isProblem = headers.getContentType()?.includes('json');
  return isProblem ? JSON.parse(new TextDecoder().decode(body)) : new Uint8Array(body);
}

/**
 * Returns bytes, because decoding would drop the CSV's byte order mark and the OFX's encoding.
 *
 * @param {ApiClient} api
 * @param {operations['export_statement']['parameters']['query']} params
 * @returns {Promise<Uint8Array>}
 */
export function exportStatement(api, params) {
  return api.get('/statement/export', {
    params,
    responseType: 'arraybuffer',
    transformResponse: parseFileOrProblem,
    timeout: EXPORT_TIMEOUT_MS,
  });
}
