import { withIdempotencyKey } from './client';

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */
/** @typedef {components['schemas']['FuelOrder']} FuelOrder */

/**
 * @param {ApiClient} api
 * @param {string} pumpCode
 * @returns {Promise<components['schemas']['PumpLookup']>}
 */
export function getPump(api, pumpCode) {
  return api.get(`/fuel/pumps/${encodeURIComponent(pumpCode)}`);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['FuelAuthorisationRequest']} body
 * @param {string} idempotencyKey
 * @returns {Promise<FuelOrder>}
 */
export function authoriseFuel(api, body, idempotencyKey) {
  return api.post('/fuel/authorise', body, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {ApiClient} api
 * @param {string} orderId
 * @returns {Promise<FuelOrder>}
 */
export function getFuelOrder(api, orderId) {
  return api.get(`/fuel/${orderId}`);
}

/**
 * @param {ApiClient} api
 * @param {string} orderId
 * @returns {Promise<FuelOrder>}
 */
export function cancelFuelOrder(api, orderId) {
  return api.post(`/fuel/${orderId}/cancel`);
}
