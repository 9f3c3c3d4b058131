import { randomUUID } from 'node:crypto';

import { sample } from 'es-toolkit';

import { PAYMENT_OUTCOMES } from '../../sandbox/payments/payments.js';
import { OUTCOMES_BY_KEY } from '../../sandbox/pix/directory.js';
import { buildEffect } from '../journal.js';
import { drawAmountCents, drawBoolean } from '../random.js';

const PAYER = { name: 'Rota Norte Ltda', document: '11222333000181', institution: 'Banco Ipê' };
const REFUND_PROBABILITY = 0.25;

/** Returns the debit of `payer`, and the credit of `recipient` if that is a driver. */
function listEffects([debitKind, creditKind], { payer, recipient, amountCents }) {
  const debit = buildEffect(payer, debitKind, -amountCents);
  return recipient ? [debit, buildEffect(recipient, creditKind, amountCents)] : [debit];
}

async function sendPix({ callers }, { name, payer, recipient, key }) {
  const lookup = await callers.fetchLookup(payer, '/pix/keys/lookup', { key });
  if (!lookup) return undefined;
  const amountCents = drawAmountCents();
  return callers.sendPayment(payer, {
    name,
    path: '/pix/send',
    body: { lookupId: lookup.lookupId, amountCents },
    effects: listEffects(['pix_out', 'pix_in'], { payer, recipient, amountCents }),
  });
}

/** Refunds part of `original`, if it is still among the last transactions of `payer`. */
async function sendRefund({ callers }, { name, payer, recipient, original }) {
  const account = await callers.fetchLookup(payer, '/account');
  const credit = account?.recentTransactions.find(
    ({ endToEndId }) => endToEndId === original.endToEndId,
  );
  if (!credit) return;
  const amountCents = drawAmountCents(credit.amountCents);
  await callers.sendPayment(payer, {
    name,
    path: '/pix/refunds',
    body: { transactionId: credit.id, amountCents },
    effects: listEffects(['refund', 'refund'], { payer, recipient, amountCents }),
  });
}

/** The refund can precede the result of `transfer`, and a stale `pending` result follows it. */
async function receiveRefund({ api, callers, journal }, driver, transfer) {
  const { items } = await api.control.get('/payments', { paymentId: transfer.id });
  if (PAYMENT_OUTCOMES[items[0]?.outcome]?.finalStatus !== 'completed') return;
  const amountCents = drawAmountCents(transfer.amountCents);
  await callers.sendWebhook('pix-refunds', {
    name: 'PIX refund received',
    body: { endToEndId: randomUUID(), originalEndToEndId: transfer.endToEndId, amountCents },
    effects: [buildEffect(driver, 'refund', amountCents)],
  });
  await callers.sendWebhook('payments', {
    name: 'stale payment result',
    body: { paymentId: transfer.id, status: 'pending' },
  });
  journal.countFault('webhooks reordered');
}

export async function runIncomingPix(context, driver) {
  const transfer = { endToEndId: randomUUID(), amountCents: drawAmountCents(200_000) };
  const decision = await context.callers.sendWebhook('pix', {
    name: 'PIX received',
    body: { ...transfer, recipientCpf: driver.cpf, payer: PAYER },
    effects: [buildEffect(driver, 'pix_in', transfer.amountCents)],
  });
  if (decision && drawBoolean(REFUND_PROBABILITY)) {
    await sendRefund(context, { name: 'PIX refund to a bank', payer: driver, original: transfer });
  }
}

export async function runOutgoingPix(context, driver) {
  const key = sample([...OUTCOMES_BY_KEY.keys()]);
  const transfer = await sendPix(context, { name: 'PIX to a bank', payer: driver, key });
  if (transfer && drawBoolean(REFUND_PROBABILITY)) await receiveRefund(context, driver, transfer);
}

export async function runInternalPix(context, payer, recipient) {
  const key = recipient.email;
  const original = await sendPix(context, { name: 'PIX to a driver', payer, recipient, key });
  if (original && drawBoolean(REFUND_PROBABILITY)) {
    const name = 'PIX refund to a driver';
    await sendRefund(context, { name, payer: recipient, recipient: payer, original });
  }
}
