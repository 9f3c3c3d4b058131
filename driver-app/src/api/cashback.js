/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @param {string | null} cursor
 * @returns {Promise<components['schemas']['CashbackSummary']>}
 */
export function getCashback(api, cursor) {
  return api.get('/cashback', { params: { cursor } });
}
