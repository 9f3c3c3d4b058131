import { withIdempotencyKey } from './client';

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @param {string} boletoCode
 * @returns {Promise<components['schemas']['BillLookup']>}
 */
export function lookUpBill(api, boletoCode) {
  return api.get('/bills/lookup', { params: { boletoCode } });
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['BillPaymentRequest']} body
 * @param {string} idempotencyKey
 * @returns {Promise<components['schemas']['Bill']>}
 */
export function payBill(api, body, idempotencyKey) {
  return api.post('/bills/pay', body, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {ApiClient} api
 * @param {string | null} cursor
 * @returns {Promise<components['schemas']['Page_Bill']>}
 */
export function listBills(api, cursor) {
  return api.get('/bills', { params: { cursor } });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Page_Bill']>}
 */
export function listScheduledBills(api) {
  return api.get('/bills/scheduled');
}

/**
 * @param {ApiClient} api
 * @param {string} billId
 * @returns {Promise<components['schemas']['Bill']>}
 */
export function getBill(api, billId) {
  return api.get(`/bills/${billId}`);
}

/**
 * @param {ApiClient} api
 * @param {string} billId
 * @returns {Promise<components['schemas']['Bill']>}
 */
export function cancelBill(api, billId) {
  return api.post(`/bills/${billId}/cancel`);
}
