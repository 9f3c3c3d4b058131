/** @import { Query, Schemas } from './client' */
import { api, buildQuery } from './client';

/** @returns {Query<'Page_Adjustment'>} */
export const buildAdjustmentsQuery = (params) => buildQuery('/adjustments', params);

/** @param {Schemas['NewAdjustment']} adjustment */
export const requestAdjustment = (adjustment) => api.post('/adjustments', adjustment);

export const approveAdjustment = (adjustmentId) => api.post(`/adjustments/${adjustmentId}/approve`);

export const rejectAdjustment = (adjustmentId, reason) =>
  api.post(`/adjustments/${adjustmentId}/reject`, { reason });
