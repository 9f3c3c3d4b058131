/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */
/** @typedef {components['schemas']['Truck']} Truck */

/**
 * @param {ApiClient} api
 * @returns {Promise<Truck | null>}
 */
export function getTruck(api) {
  return api.get('/truck');
}

/**
 * @param {ApiClient} api
 * @param {Truck} truck
 * @returns {Promise<Truck>}
 */
export function saveTruck(api, truck) {
  return api.put('/truck', truck);
}

/** @param {ApiClient} api */
export function deleteTruck(api) {
  return api.delete('/truck');
}
