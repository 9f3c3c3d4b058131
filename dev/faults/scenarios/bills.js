import dayjs from 'dayjs';

import { buildEffect } from '../journal.js';
import { drawAmountCents, drawBoolean } from '../random.js';

async function createBoletoCode({ api }) {
  const dueDate = dayjs().add(5, 'year').format('YYYY-MM-DD');
  const boleto = { amountCents: drawAmountCents(), dueDate, payee: 'Seguradora Rodovia' };
  return (await api.control.post('/bills', boleto)).digitableLine;
}

async function payBill({ callers }, driver, boletoCode) {
  const lookup = await callers.fetchLookup(driver, '/bills/lookup', { boletoCode });
  if (!lookup) return;
  await callers.sendPayment(driver, {
    name: 'bill payment',
    path: '/bills/pay',
    body: { lookupId: lookup.lookupId },
    effects: [buildEffect(driver, 'bill', -lookup.totalCents)],
  });
}

/** Sometimes two drivers race to pay one boleto. */
export async function runBillPayment(context, driver, otherDriver) {
  const boletoCode = await createBoletoCode(context);
  const payers = drawBoolean(0.2) ? [driver, otherDriver] : [driver];
  await Promise.all(payers.map((payer) => payBill(context, payer, boletoCode)));
}

export async function runBillSchedule(context, driver) {
  const { fetchLookup, sendCommand, sendPayment } = context.callers;
  const boletoCode = await createBoletoCode(context);
  const lookup = await fetchLookup(driver, '/bills/lookup', { boletoCode });
  if (!lookup) return;
  const bill = await sendPayment(driver, {
    name: 'bill schedule',
    path: '/bills/pay',
    body: { lookupId: lookup.lookupId, scheduledFor: lookup.calendar.firstDate },
    effects: [buildEffect(driver, 'schedule', lookup.totalCents)],
  });
  if (!bill || drawBoolean(0.75)) return;
  await sendCommand(driver, {
    name: 'bill cancellation',
    path: `/bills/${bill.id}/cancel`,
    effects: [buildEffect(driver, 'cancellation', lookup.totalCents)],
  });
}
