/** @import { ApiClient } from './client' */

/**
 * Sends a verification code that proves a further contact for the current session.
 *
 * @param {ApiClient} api
 * @param {{ contact: string }} body
 */
export function requestContactCode(api, body) {
  return api.post('/contacts/code', body);
}

/**
 * @param {ApiClient} api
 * @param {{ contact: string, verificationCode: string }} body
 */
export function verifyContactCode(api, body) {
  return api.post('/contacts/verify', body);
}
