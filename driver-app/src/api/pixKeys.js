/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Page_PixKey']>}
 */
export function listPixKeys(api) {
  return api.get('/pix/keys');
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['NewPixKey']} body
 * @returns {Promise<components['schemas']['PixKey']>}
 */
export function registerPixKey(api, body) {
  return api.post('/pix/keys', body);
}

/**
 * @param {ApiClient} api
 * @param {string} keyId
 */
export function removePixKey(api, keyId) {
  return api.delete(`/pix/keys/${keyId}`);
}

/**
 * @param {ApiClient} api
 * @param {{ keyId: string, amountCents: number }} params
 * @returns {Promise<components['schemas']['PixReceiveCode']>}
 */
export function getReceiveCode(api, { keyId, amountCents }) {
  return api.get(`/pix/keys/${keyId}/code`, { params: { amountCents } });
}
