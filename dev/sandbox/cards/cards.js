import { object, string } from 'yup';

import { SandboxError } from '../errors.js';
import { deriveCardDetails, deriveDigits } from './cardDetails.js';

const CARRIER = 'Entregas Seriema';

const shipmentSchema = object({
  cardId: string().required(),
  status: string().oneOf(['shipped', 'delivered', 'returned']).required(),
});

const getCards = (sandbox) => sandbox.store.getCollection('cards');

/** Returns the cards that are issued and not cancelled, oldest first. */
export function listCurrentCards(sandbox) {
  return getCards(sandbox)
    .list()
    .filter((card) => !card.isCancelled);
}

function getIssuedCard(sandbox, cardId) {
  const card = getCards(sandbox).get(cardId);
  if (!card?.issuedAt) throw new SandboxError(404, 'not_found', `no issued card has id ${cardId}`);
  return card;
}

function issueCard(sandbox, id, order) {
  const cards = getCards(sandbox);
  const storedCard = cards.get(id);
  if (storedCard?.isCancelled) {
    throw new SandboxError(409, 'card_cancelled', `card ${id} is cancelled`);
  }
  const card = { ...order, id, issuedAt: new Date().toISOString() };
  const last4 = deriveCardDetails(card).number.slice(-4);
  const shippingStatus = order.kind === 'physical' ? 'preparing' : null;
  return storedCard ?? cards.set(id, { ...card, last4, shippingStatus });
}

function updateCard(sandbox, id, changes) {
  const cards = getCards(sandbox);
  return cards.set(id, { id, ...cards.get(id), ...changes });
}

async function reportShipment(sandbox, { cardId, status }) {
  const { id } = getIssuedCard(sandbox, cardId);
  const trackingCode = `TR${deriveDigits(`trackingCode ${id}`, 9)}BR`;
  await sandbox.sendWebhook('card-shipments', { cardId, status, carrier: CARRIER, trackingCode });
  return updateCard(sandbox, id, { shippingStatus: status });
}

export function registerCards(sandbox) {
  const { control, gateway } = sandbox;

  gateway.put('/cards/:cardId', async (request, response) => {
    const { last4 } = await issueCard(sandbox, request.params.cardId, request.body);
    response.json({ last4 });
  });

  gateway.delete('/cards/:cardId', async (request, response) => {
    await updateCard(sandbox, request.params.cardId, { isCancelled: true });
    response.sendStatus(204);
  });

  gateway.get('/cards/:cardId/details', (request, response) => {
    response.json(deriveCardDetails(getIssuedCard(sandbox, request.params.cardId)));
  });

  // The card PIN is discarded. An operation simulates an incorrect one with `failedCheck`.
  gateway.put('/cards/:cardId/pin', (request, response) => {
    getIssuedCard(sandbox, request.params.cardId);
    response.sendStatus(204);
  });

  control.get('/cards', (_request, response) => {
    response.json({ items: listCurrentCards(sandbox) });
  });

  control.post('/card-shipments', async (request, response) => {
    response.json(await reportShipment(sandbox, shipmentSchema.validateSync(request.body)));
  });
}
