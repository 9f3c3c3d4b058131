/** @import { Query, Schemas } from './client' */
import { api, buildQuery } from './client';

/** @returns {Query<'Page_StaffMember'>} */
export const buildMembersQuery = () => buildQuery('/members');

/**
 * @param {Schemas['NewStaffMember']} member
 * @returns {Promise<Schemas['IssuedStaffPassword']>}
 */
export const addMember = (member) => api.post('/members', member);

/** @param {Schemas['StaffAccessChange']} change */
export const changeAccess = (staffId, change) => api.put(`/members/${staffId}/access`, change);

/** @returns {Promise<Schemas['IssuedStaffPassword']>} */
export const resetPassword = (staffId, reason) =>
  api.post(`/members/${staffId}/password-reset`, { reason });
