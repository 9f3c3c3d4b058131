/** @import { ApiClient } from './client' */
/** @import { components, operations } from './schema' */

/**
 * @param {ApiClient} api
 * @param {operations['search_stations']['parameters']['query']} params
 * @returns {Promise<components['schemas']['StationList']>}
 */
export function listStations(api, params) {
  return api.get('/stations', { params });
}

/**
 * @param {ApiClient} api
 * @param {operations['search_atms']['parameters']['query']} params
 * @returns {Promise<components['schemas']['Page_Atm']>}
 */
export function listAtms(api, params) {
  return api.get('/atms', { params });
}
