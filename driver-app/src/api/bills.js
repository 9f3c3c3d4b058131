import { withIdempotencyKey } from './client';

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */
/** @typedef {components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {string} boletoCode
 * @returns {Promise<Schemas['BillLookup']>}
 */
export function lookUpBill(api, boletoCode) {
  return api.get('/bills/lookup', { params: { boletoCode } });
}

/**
 * @param {ApiClient} api
 * @param {Schemas['BillPaymentRequest']} body
 * @param {string} idempotencyKey
 * @returns {Promise<Schemas['Bill']>}
 */
export function payBill(api, body, idempotencyKey) {
  return api.post('/bills/pay', body, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['Page_Bill']>}
 */
export function listBills(api, cursor) {
  return api.get('/bills', { params: { cursor } });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['Page_Bill']>}
 */
export function listScheduledBills(api) {
  return api.get('/bills/scheduled');
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['Bill']>}
 */
export function getBill(api, billId) {
  return api.get(`/bills/${billId}`);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['Bill']>}
 */
export function cancelBill(api, billId) {
  return api.post(`/bills/${billId}/cancel`);
}
