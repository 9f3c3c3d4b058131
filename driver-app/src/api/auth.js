import { formatAuthorization } from './client';

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @param {components['schemas']['ContactCodeRequest']} body
 */
export function requestSignInCode(api, body) {
  return api.post('/auth/code', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['ContactVerification']} body
 * @returns {Promise<components['schemas']['VerifiedSignIn']>}
 */
export function verifySignInCode(api, body) {
  return api.post('/auth/verify', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PinEntry']} body
 * @returns {Promise<components['schemas']['SessionToken']>}
 */
export function submitSignInPin(api, body) {
  return api.post('/auth/pin', body);
}

/**
 * Takes `token` as a parameter because the phone forgets it before this call is made.
 *
 * @param {ApiClient} api
 * @param {string} token
 */
export function deleteSession(api, token) {
  return api.delete('/auth/session', { headers: { Authorization: formatAuthorization(token) } });
}
