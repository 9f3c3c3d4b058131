/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} api
 * @param {string | null} cursor
 * @returns {Promise<components['schemas']['Page_TicketSummary']>}
 */
export function listTickets(api, cursor) {
  return api.get('/tickets', { params: { cursor } });
}

/**
 * @param {ApiClient} api
 * @param {string} ticketId
 * @returns {Promise<components['schemas']['Ticket']>}
 */
export function getTicket(api, ticketId) {
  return api.get(`/tickets/${ticketId}`);
}

/**
 * @param {ApiClient} api
 * @param {components['schemas']['ProblemReport']} body
 * @returns {Promise<components['schemas']['Ticket']>}
 */
export function createTicket(api, body) {
  return api.post('/tickets', body);
}

/**
 * @param {ApiClient} api
 * @param {{ ticketId: string } & components['schemas']['NewTicketMessage']} reply
 * @returns {Promise<components['schemas']['Ticket']>}
 */
export function addTicketMessage(api, { ticketId, message }) {
  return api.post(`/tickets/${ticketId}/messages`, { message });
}
