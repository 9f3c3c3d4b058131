/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * Returns the stored outcome of the request with `idempotencyKey`. If there is none, the server
 * voids the key, so that a delayed original can no longer pay.
 *
 * @param {ApiClient} api
 * @param {string} idempotencyKey
 * @returns {Promise<components['schemas']['KeyResolution']>}
 */
export function resolveIdempotencyKey(api, idempotencyKey) {
  return api.post(`/idempotency-keys/${idempotencyKey}/resolve`);
}
