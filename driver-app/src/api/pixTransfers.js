import { withIdempotencyKey } from './client';

/** @import { ApiClient } from './client' */
/** @import { components, operations } from './schema' */

/**
 * @param {ApiClient} api
 * @param {operations['look_up_pix_key']['parameters']['query']} params
 * @returns {Promise<components['schemas']['PixLookup']>}
 */
export function lookUpKey(api, params) {
  return api.get('/pix/keys/lookup', { params });
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PixCodeLookupRequest']} body
 * @returns {Promise<components['schemas']['PixLookup']>}
 */
export function lookUpCode(api, body) {
  return api.post('/pix/codes/lookup', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PixAccountLookupRequest']} body
 * @returns {Promise<components['schemas']['PixLookup']>}
 */
export function lookUpAccount(api, body) {
  return api.post('/pix/accounts/lookup', body);
}

/**
 * @param {ApiClient} api
 * @param {{ recipientId: string }} params
 * @returns {Promise<components['schemas']['PixLookup']>}
 */
export function lookUpRecipient(api, { recipientId }) {
  return api.post(`/pix/recipients/${recipientId}/lookup`);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Page_PixRecentRecipient']>}
 */
export function listRecentRecipients(api) {
  return api.get('/pix/recipients');
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Page_Bank']>}
 */
export function listBanks(api) {
  return api.get('/pix/banks');
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PixTransferRequest']} body
 * @param {string} idempotencyKey
 * @returns {Promise<components['schemas']['Transaction']>}
 */
export function sendPix(api, body, idempotencyKey) {
  return api.post('/pix/send', body, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PixRefundRequest']} body
 * @param {string} idempotencyKey
 * @returns {Promise<components['schemas']['Transaction']>}
 */
export function refundPix(api, body, idempotencyKey) {
  return api.post('/pix/refunds', body, withIdempotencyKey(idempotencyKey));
}
