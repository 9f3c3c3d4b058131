/** @import { Query } from './client' */
import { api, buildQuery } from './client';

/** @returns {Query<'Page_StaffTicketSummary'>} */
export const buildTicketsQuery = (params) => buildQuery('/tickets', params);

/** @returns {Query<'StaffTicket'>} */
export const buildTicketQuery = (ticketId) => buildQuery(`/tickets/${ticketId}`);

export const answerTicket = (ticketId, message) =>
  api.post(`/tickets/${ticketId}/answer`, { message });

export const closeTicket = (ticketId, reason) => api.post(`/tickets/${ticketId}/close`, { reason });
