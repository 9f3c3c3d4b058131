/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @param {string | null} cursor
 * @returns {Promise<components['schemas']['Page_Notification']>}
 */
export function listNotifications(api, cursor) {
  return api.get('/notifications', { params: { cursor } });
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['NotificationReadMarker']} body
 */
export function markNotificationsRead(api, body) {
  return api.post('/notifications/read', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['NotificationPreferences']} body
 */
export function saveNotificationPreferences(api, body) {
  return api.put('/profile/notification-preferences', body);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['PushRegistration']} body
 */
export function registerPushDevice(api, body) {
  return api.put('/push-registration', body);
}
