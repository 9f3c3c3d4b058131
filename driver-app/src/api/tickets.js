/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Page_TicketSummary']>}
 */
export function listTickets(api, cursor) {
  return api.get('/tickets', { params: { cursor } });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Ticket']>}
 */
export function getTicket(api, ticketId) {
  return api.get(`/tickets/${ticketId}`);
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Ticket']>}
 */
export function createTicket(api, { transactionId, message }) {
  return api.post('/tickets', { transactionId, message });
}

/**
 * @param {ApiClient} api
 * @returns {Promise<components['schemas']['Ticket']>}
 */
export function addTicketMessage(api, { ticketId, message }) {
  return api.post(`/tickets/${ticketId}/messages`, { message });
}
