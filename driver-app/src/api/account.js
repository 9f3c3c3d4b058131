/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Account']>}
 */
export function getAccount(api) {
  return api.get('/account');
}
