import { withUploadProgress } from './client';

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Terms']>}
 */
export function getTerms(api) {
  return api.get('/terms');
}

/**
 * @param {ApiClient} api
 * @param {string} cep
 * @returns {Promise<components['schemas']['AddressSuggestion']>}
 */
export function getAddressSuggestion(api, cep) {
  return api.get(`/addresses/${cep}`);
}

/**
 * A repeat in the same session replays the first result.
 *
 * @param {ApiClient} api
 * @param {FormData} formData Has the parts `application`, `selfie` and `document`.
 * @param {(progress: number) => void} onProgress
 * @returns {Promise<components['schemas']['SessionToken']>}
 */
export function submitApplication(api, formData, onProgress) {
  return api.post('/onboarding', formData, withUploadProgress(onProgress));
}

/**
 * @param {ApiClient} api
 * @param {FormData} formData Has the part `application`, and each photo that was taken again.
 * @param {(progress: number) => void} onProgress
 * @returns {Promise<components['schemas']['ApplicationStatus']>}
 */
export function resubmitApplication(api, formData, onProgress) {
  return api.post('/onboarding/resubmission', formData, withUploadProgress(onProgress));
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['ApplicationStatus']>}
 */
export function getApplicationStatus(api) {
  return api.get('/onboarding/status');
}
