/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @param {{ lat?: number, lng?: number, query?: string, sort?: 'distance' | 'price', fuelType?: string, cursor?: string }} params
 * @returns {Promise<components['schemas']['StationList']>}
 */
export function listStations(api, params) {
  return api.get('/stations', { params });
}

/**
 * @param {ApiClient} api
 * @param {{ lat?: number, lng?: number, query?: string, cursor?: string }} params
 * @returns {Promise<components['schemas']['Page_Atm']>}
 */
export function listAtms(api, params) {
  return api.get('/atms', { params });
}
