/** @import { ApiClient } from './client' */

/** @param {ApiClient} api */
export function checkHealth(api) {
  return api.get('/health');
}
