/** @import { Query, Schemas } from './client' */
import { api, buildQuery } from './client';

/** @returns {Query<'Page_Atm'>} */
export const buildAtmsQuery = (params) => buildQuery('/atms', params);

/** @param {Schemas['AtmRequest']} atm */
export const createAtm = (atm) => api.post('/atms', atm);

/** @param {Schemas['AtmRequest']} atm */
export const updateAtm = (atmId, atm) => api.put(`/atms/${atmId}`, atm);

export const deleteAtm = (atmId) => api.delete(`/atms/${atmId}`);
