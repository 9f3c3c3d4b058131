/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Profile']>}
 */
export function getProfile(api) {
  return api.get('/profile');
}
