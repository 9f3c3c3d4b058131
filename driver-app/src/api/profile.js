/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

const EXPORT_TIMEOUT_MS = 60_000;

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Profile']>}
 */
export function getProfile(api) {
  return api.get('/profile');
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['Address']} address
 */
export function changeAddress(api, address) {
  return api.put('/profile/address', address);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['ContactChange']} body
 */
export function changeContact(api, body) {
  return api.put('/profile/contact', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PinChange']} body
 */
export function changePin(api, body) {
  return api.put('/profile/pin', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PinEntry']} body
 * @returns {Promise<{ exportedAt: string }>}
 */
export function exportDriverData(api, body) {
  return api.post('/profile/export', body, { timeout: EXPORT_TIMEOUT_MS });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['ClosureCheck']>}
 */
export function checkClosure(api) {
  return api.get('/account/closure');
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PinEntry']} body
 */
export function closeAccount(api, body) {
  return api.post('/account/closure', body);
}
