import { withUploadProgress } from './client';

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * Returns the recovery that the current session asked for.
 *
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['PinRecovery']>}
 */
export function getPinRecovery(api) {
  return api.get('/auth/pin-recovery');
}

/**
 * @param {ApiClient} api
 * @param {FormData} formData Has the part `selfie`.
 * @param {(progress: number) => void} onProgress
 * @returns {Promise<components['schemas']['PinRecovery']>}
 */
export function requestPinRecovery(api, formData, onProgress) {
  return api.post('/auth/pin-recovery', formData, withUploadProgress(onProgress));
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PinRecoveryCompletion']} body
 * @returns {Promise<components['schemas']['SessionToken']>}
 */
export function completePinRecovery(api, body) {
  return api.post('/auth/pin-recovery/complete', body);
}

/** @param {ApiClient} api */
export function reportStolenPhone(api) {
  return api.post('/auth/stolen-phone');
}
