import { withIdempotencyKey } from './client';

/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */
/** @typedef {components['schemas']} Schemas */

/**
 * @param {ApiClient} api
 * @param {{ key: string, keyType?: Schemas['PixKeyType'] }} params
 * @returns {Promise<Schemas['PixLookup']>}
 */
export function lookUpKey(api, params) {
  return api.get('/pix/keys/lookup', { params });
}

/**
 * @param {ApiClient} api
 * @param {Schemas['PixCodeLookupRequest']} body
 * @returns {Promise<Schemas['PixLookup']>}
 */
export function lookUpCode(api, body) {
  return api.post('/pix/codes/lookup', body);
}

/**
 * @param {ApiClient} api
 * @param {Schemas['PixAccountLookupRequest']} body
 * @returns {Promise<Schemas['PixLookup']>}
 */
export function lookUpAccount(api, body) {
  return api.post('/pix/accounts/lookup', body);
}

/**
 * @param {ApiClient} api
 * @param {{ recipientId: string }} params
 * @returns {Promise<Schemas['PixLookup']>}
 */
export function lookUpRecipient(api, { recipientId }) {
  return api.post(`/pix/recipients/${recipientId}/lookup`);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['Page_PixRecentRecipient']>}
 */
export function listRecentRecipients(api) {
  return api.get('/pix/recipients');
}

/**
 * @param {ApiClient} api
 * @returns {Promise<Schemas['Page_Bank']>}
 */
export function listBanks(api) {
  return api.get('/pix/banks');
}

/**
 * @param {ApiClient} api
 * @param {Schemas['PixTransferRequest']} body
 * @param {string} idempotencyKey
 * @returns {Promise<Schemas['Transaction']>}
 */
export function sendPix(api, body, idempotencyKey) {
  return api.post('/pix/send', body, withIdempotencyKey(idempotencyKey));
}

/**
 * @param {ApiClient} api
 * @param {Schemas['PixRefundRequest']} body
 * @param {string} idempotencyKey
 * @returns {Promise<Schemas['Transaction']>}
 */
export function refundPix(api, body, idempotencyKey) {
  return api.post('/pix/refunds', body, withIdempotencyKey(idempotencyKey));
}
