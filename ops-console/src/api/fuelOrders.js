/** @import { Query, Schemas } from './client' */
import { api, buildQuery } from './client';

/** @returns {Query<'StaffFuelOrder'>} */
export const buildFuelOrderQuery = (orderId) => buildQuery(`/fuel-orders/${orderId}`);

/** @param {Schemas['StaffFuelSettlement']} settlement */
export const settleFuelOrder = (orderId, settlement) =>
  api.post(`/fuel-orders/${orderId}/settle`, settlement);

export const cancelFuelOrder = (orderId, reason) =>
  api.post(`/fuel-orders/${orderId}/cancel`, { reason });

export const reverseFuelOrder = (orderId, reason) =>
  api.post(`/fuel-orders/${orderId}/reverse`, { reason });
