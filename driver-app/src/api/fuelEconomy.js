/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */
/** @typedef {components['schemas']['FillUp']} FillUp */

/**
 * @param {ApiClient} api
 * @param {string | null} cursor
 * @returns {Promise<components['schemas']['FuelEconomy']>}
 */
export function getFuelEconomy(api, cursor) {
  return api.get('/fuel/economy', { params: { cursor } });
}

/**
 * @param {ApiClient} api
 * @param {string} orderId
 * @returns {Promise<FillUp>}
 */
export function getFillUp(api, orderId) {
  return api.get(`/fuel/${orderId}/odometer`);
}

/**
 * @param {ApiClient} api
 * @param {string} orderId
 * @param {components['schemas']['OdometerReading']} reading
 * @returns {Promise<FillUp>}
 */
export function saveOdometerReading(api, orderId, reading) {
  return api.put(`/fuel/${orderId}/odometer`, reading);
}

/**
 * @param {ApiClient} api
 * @param {string} orderId
 */
export function deleteOdometerReading(api, orderId) {
  return api.delete(`/fuel/${orderId}/odometer`);
}
