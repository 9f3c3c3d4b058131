/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['CardOverview']>}
 */
export function listCards(api) {
  return api.get('/cards');
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['CardReferenceWithPin']} body
 * @returns {Promise<components['schemas']['CardDetails']>}
 */
export function revealCardDetails(api, body) {
  return api.post('/card/details', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['CardReference']} body
 * @returns {Promise<components['schemas']['Card']>}
 */
export function freezeCard(api, body) {
  return api.post('/card/freeze', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['CardReferenceWithPin']} body
 * @returns {Promise<components['schemas']['Card']>}
 */
export function unfreezeCard(api, body) {
  return api.post('/card/unfreeze', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['CardReplacement']} body
 * @returns {Promise<components['schemas']['Card']>}
 */
export function replaceCard(api, body) {
  return api.post('/card/replace', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PhysicalCardRequest']} body
 * @returns {Promise<components['schemas']['Card']>}
 */
export function requestPhysicalCard(api, body) {
  return api.post('/card/request', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['CardActivation']} body
 * @returns {Promise<components['schemas']['Card']>}
 */
export function activateCard(api, body) {
  return api.post('/card/activate', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['CardPinChange']} body
 */
export function changeCardPin(api, body) {
  return api.put('/card/pin', body);
}
