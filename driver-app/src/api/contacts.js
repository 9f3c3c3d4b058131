/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * Sends a verification code that proves a further contact for the current session.
 *
 * @param {ApiClient} api
 * @param {components['schemas']['ContactCodeRequest']} body
 */
export function requestContactCode(api, body) {
  return api.post('/contacts/code', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['ContactVerification']} body
 */
export function verifyContactCode(api, body) {
  return api.post('/contacts/verify', body);
}
