/** @import { Query, Schemas } from './client' */
import { api, buildQuery } from './client';

/** @returns {Query<'Page_StaffDriver'>} */
export const buildDriversQuery = (params) => buildQuery('/drivers', params);

/** @returns {Query<'StaffDriverDetail'>} */
export const buildDriverQuery = (accountId) => buildQuery(`/drivers/${accountId}`);

/** @returns {Query<'Page_TimelineEntry'>} */
export const buildTimelineQuery = ({ accountId, cursor }) =>
  buildQuery(`/drivers/${accountId}/timeline`, { cursor });

/** @returns {Promise<Schemas['RevealedPersonalData']>} */
export const revealPersonalData = (accountId, reason) =>
  api.post(`/drivers/${accountId}/reveal`, { reason });

export const blockAccount = (accountId, reason) =>
  api.post(`/drivers/${accountId}/block`, { reason });

export const unblockAccount = (accountId, reason) =>
  api.post(`/drivers/${accountId}/unblock`, { reason });

export const endDriverSessions = (accountId, reason) =>
  api.post(`/drivers/${accountId}/end-sessions`, { reason });

/** @param {Schemas['StaffContactChange']} change */
export const changeContact = (accountId, change) =>
  api.put(`/drivers/${accountId}/contact`, change);
