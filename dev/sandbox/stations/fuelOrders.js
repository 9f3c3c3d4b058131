import { SandboxError } from '../errors.js';
import { requestAsAdmin } from '../staff/staffMembers.js';
import { createStationClient, getStation, getStations } from './stations.js';

// Arla 32. An order for fuel other than diesel carries no price.
const OTHER_FUEL_PRICE_CENTS = 349;

export const getFuelOrders = (sandbox) => sandbox.store.getCollection('fuelOrders');

export const getPumpPriceCents = (order) => order.shownPriceCents ?? OTHER_FUEL_PRICE_CENTS;

export function fetchFuelOrder(sandbox, orderId) {
  const path = `/staff/fuel-orders/${encodeURIComponent(orderId)}`;
  return requestAsAdmin(sandbox, (admin) => admin.get(path));
}

/** Sends `action` (`start`, `settle`, `cancel` or `reverse`) with the key of the order's station. */
export async function reportOrderAction(sandbox, order, action, body) {
  const client = createStationClient(sandbox, getStation(sandbox, order.stationId));
  const updatedOrder = await client.post(`/station/orders/${order.id}/${action}`, body);
  return getFuelOrders(sandbox).set(order.id, updatedOrder);
}

/** Settles `order`. Without `finalCents`, the total is the volume at the pump's price. */
export function settleOrder(sandbox, order, settlement) {
  const finalCents = Math.round((settlement.litresMilli * getPumpPriceCents(order)) / 1000);
  return reportOrderAction(sandbox, order, 'settle', { finalCents, ...settlement });
}

/** Redeems `fuelCode` at `stationId`, or else at the station that was created with `pumpCode`. */
export function redeemFuelCode(sandbox, { fuelCode, pumpCode, stationId }) {
  const station = getStations(sandbox)
    .list()
    .find(({ id, pumpCodes }) => id === stationId || pumpCodes.includes(pumpCode));
  if (!station) throw new SandboxError(404, 'not_found', `no station has pumpCode ${pumpCode}`);
  const client = createStationClient(sandbox, station);
  return client.post('/station/reservations/redeem', { fuelCode, pumpCode });
}
