import { randomUUID } from 'node:crypto';

import { sample, shuffle } from 'es-toolkit';

import { buildEffect } from '../journal.js';
import { drawAmountCents, drawBoolean } from '../random.js';

const TRANSACTION_TYPES = { purchase: 'card', withdrawal: 'atm' };
const EVENT_SEQUENCES = [
  ['authorisation'],
  ['authorisation', 'capture'],
  ['authorisation', 'capture'],
  ['authorisation', 'reversal'],
  ['authorisation', 'capture', 'refund'],
];

/** Sends the events of one purchase or withdrawal. A capture can exceed its hold and the balance. */
export async function runCardOperation({ callers, journal }, driver) {
  const kind = sample(Object.keys(TRANSACTION_TYPES));
  const fields = {
    authorisationId: randomUUID(),
    cardId: driver.cardId,
    kind,
    merchantName: 'Loja',
  };
  const sequence = sample(EVENT_SEQUENCES);
  const events = drawBoolean(0.3) ? shuffle(sequence) : sequence;
  if (events[0] !== 'authorisation') journal.countFault('webhooks reordered');
  // An authorisation that follows its capture or its reversal holds nothing.
  const hasHold = events.find((event) => event !== 'refund') === 'authorisation';

  for (const event of events) {
    const amountCents = drawAmountCents();
    const effectsByEvent = {
      authorisation: hasHold ? [buildEffect(driver, 'hold', amountCents)] : [],
      capture: [buildEffect(driver, TRANSACTION_TYPES[kind], -amountCents)],
      refund: [buildEffect(driver, 'refund', amountCents)],
    };
    await callers.sendWebhook(`card-${event}s`, {
      name: `card ${event}`,
      body: { ...fields, amountCents, captureId: randomUUID(), refundId: randomUUID() },
      effects: effectsByEvent[event],
    });
  }
}
