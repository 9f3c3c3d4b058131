import { sample } from 'es-toolkit';

import { buildEffect } from '../journal.js';
import { drawAmountCents, drawBoolean } from '../random.js';

const REASON = { reason: 'Erro do frentista' };
/** An abandoned order or reservation must expire by itself. */
const ABANDONMENT_PROBABILITY = 0.05;
/** The cancellation races with the station's settlement or redemption. */
const CANCELLATION_PROBABILITY = 0.2;

function holdAmount({ callers }, driver, { name, path, pumpCode }) {
  const maxCents = drawAmountCents();
  return callers.sendPayment(driver, {
    name,
    path,
    body: { pumpCode, fuelType: 'diesel_s10', maxCents },
    effects: [buildEffect(driver, 'hold', maxCents)],
  });
}

async function settleOrder({ callers }, driver, station, order) {
  const finalCents = drawAmountCents(order.maxCents);
  const litresMilli = Math.ceil((finalCents * 1000) / station.dieselS10Cents);
  const cashbackCents = Math.floor((litresMilli * station.cashbackCentsPerLitre) / 1000);
  const listCashback = (sign) =>
    cashbackCents > 0 ? [buildEffect(driver, 'cashback', sign * cashbackCents)] : [];

  const settledOrder = await callers.sendCommand(station, {
    name: 'fuel settlement',
    path: `/station/orders/${order.id}/settle`,
    body: { litresMilli, finalCents },
    effects: [buildEffect(driver, 'fuel', -finalCents), ...listCashback(1)],
  });
  if (!settledOrder || drawBoolean(0.8)) return;
  await callers.sendCommand(station, {
    name: 'fuel reversal',
    path: `/station/orders/${order.id}/reverse`,
    body: REASON,
    effects: [buildEffect(driver, 'refund', finalCents), ...listCashback(-1)],
  });
}

async function serveOrder(context, driver, station, order) {
  const { fetchReply, sendCommand } = context.callers;
  if (drawBoolean(0.5)) {
    await fetchReply({ path: `/station/orders/${order.id}/start`, headers: station.headers });
  }
  if (drawBoolean(ABANDONMENT_PROBABILITY)) return;
  const [canceller, path] = sample([
    [driver, `/fuel/${order.id}/cancel`],
    [station, `/station/orders/${order.id}/cancel`],
  ]);
  await Promise.all([
    drawBoolean(CANCELLATION_PROBABILITY) &&
      sendCommand(canceller, { name: 'fuel cancellation', path, body: REASON }),
    settleOrder(context, driver, station, order),
  ]);
}

export async function runFillUp(context, driver) {
  const station = sample(context.stations);
  const order = await holdAmount(context, driver, {
    name: 'fuel authorisation',
    path: '/fuel/authorise',
    pumpCode: sample(station.pumpCodes),
  });
  if (order) await serveOrder(context, driver, station, order);
}

export async function runFuelReservation(context, driver) {
  const { sendCommand } = context.callers;
  const path = '/fuel/reservations';
  const held = await holdAmount(context, driver, { name: 'fuel reservation', path });
  if (!held || drawBoolean(ABANDONMENT_PROBABILITY)) return;
  // The stored outcome of a resolved key has no code.
  const reservation = await context.callers.fetchLookup(driver, `${path}/${held.id}`);
  if (!reservation) return;

  const station = sample(context.stations);
  const [order] = await Promise.all([
    sendCommand(station, {
      name: 'fuel code redemption',
      path: '/station/reservations/redeem',
      body: { fuelCode: reservation.fuelCode, pumpCode: sample(station.pumpCodes) },
    }),
    drawBoolean(CANCELLATION_PROBABILITY) &&
      sendCommand(driver, { name: 'fuel code cancellation', path: `${path}/${held.id}/cancel` }),
  ]);
  if (order) await serveOrder(context, driver, station, order);
}
