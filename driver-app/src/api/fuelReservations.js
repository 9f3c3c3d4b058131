import { withIdempotencyKey } from './client';

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */
/** @typedef {components['schemas']['FuelReservationWithCode']} FuelReservation */

/**
 * @param {ApiClient} api
 * @param {components['schemas']['FuelReservationRequest']} body
 * @param {string} idempotencyKey
 * @returns {Promise<FuelReservation>}
 */
export function createFuelReservation(api, body, idempotencyKey) {
  return api.post('/fuel/reservations', body, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {ApiClient} api
 * @param {string} reservationId
 * @returns {Promise<FuelReservation>}
 */
export function getFuelReservation(api, reservationId) {
  return api.get(`/fuel/reservations/${reservationId}`);
}

/**
 * @param {ApiClient} api
 * @param {string} reservationId
 * @returns {Promise<FuelReservation>}
 */
export function cancelFuelReservation(api, reservationId) {
  return api.post(`/fuel/reservations/${reservationId}/cancel`);
}
