/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['PixLimits']>}
 */
export function getPixLimits(api) {
  return api.get('/pix/limits');
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['LimitPeriod']} period
 * @param {components['schemas']['PixLimitChange']} body
 * @returns {Promise<components['schemas']['PixLimits']>}
 */
export function changePixLimit(api, period, body) {
  return api.put(`/pix/limits/${period}`, body);
}
