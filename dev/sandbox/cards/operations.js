import { randomUUID } from 'node:crypto';

import { boolean, number, object, string } from 'yup';

import { SandboxError } from '../errors.js';

export const DEFAULT_MERCHANT_NAMES = {
  purchase: 'Restaurante Boa Viagem',
  withdrawal: 'Caixa 24h Posto Serra Azul',
};

const authorisationSchema = object({
  cardId: string().required(),
  amountCents: number().integer().required(),
  merchantName: string(),
  merchantCity: string().default('Rondonópolis'),
  failedCheck: string().oneOf(['card_pin', 'card_details']).nullable(),
  isCaptured: boolean().default(true),
});
const eventSchema = object({
  authorisationId: string().required(),
  amountCents: number().integer(),
});

export const getOperations = (sandbox) => sandbox.store.getCollection('cardOperations');

function getOperation(sandbox, authorisationId) {
  const operation = getOperations(sandbox).get(authorisationId);
  if (!operation) {
    throw new SandboxError(404, 'not_found', `no operation has authorisationId ${authorisationId}`);
  }
  return operation;
}

/** Sends `event`, then stores `getChanges(operation, amountCents)`. */
async function sendEvent(sandbox, event, request, getChanges) {
  const { authorisationId } = request;
  const operation = getOperation(sandbox, authorisationId);
  const { cardId, kind, merchantName, merchantCity, amountCents } = operation;
  const body = { cardId, kind, merchantName, merchantCity, amountCents, ...request };
  await sandbox.sendWebhook(event, body);

  // Another event can have changed the operation during the webhook.
  const current = getOperation(sandbox, authorisationId);
  const changes = getChanges(current, body.amountCents);
  return getOperations(sandbox).set(authorisationId, { ...current, ...changes });
}

function captureOperation(sandbox, request) {
  const capture = { ...request, captureId: randomUUID() };
  return sendEvent(sandbox, 'card-captures', capture, ({ capturedCents }, amountCents) => ({
    status: 'captured',
    capturedCents: capturedCents + amountCents,
  }));
}

function reverseOperation(sandbox, request) {
  return sendEvent(sandbox, 'card-reversals', request, ({ status }) => ({
    status: status === 'authorised' ? 'reversed' : status,
  }));
}

function refundOperation(sandbox, request) {
  const { capturedCents, refundedCents } = getOperation(sandbox, request.authorisationId);
  const refundableCents = capturedCents - refundedCents;
  const refund = { amountCents: refundableCents, ...request, refundId: randomUUID() };
  if (refund.amountCents > refundableCents) {
    const detail = `amountCents ${refund.amountCents} exceeds the refundable ${refundableCents}`;
    throw new SandboxError(422, 'refund_exceeds_capture', detail);
  }
  return sendEvent(sandbox, 'card-refunds', refund, (operation, amountCents) => ({
    refundedCents: operation.refundedCents + amountCents,
  }));
}

async function authoriseOperation(sandbox, kind, { isCaptured, ...request }) {
  const authorisationId = randomUUID();
  const body = { merchantName: DEFAULT_MERCHANT_NAMES[kind], ...request, authorisationId, kind };
  const decision = await sandbox.sendWebhook('card-authorisations', body);
  const operation = await getOperations(sandbox).set(authorisationId, {
    ...body,
    ...decision,
    status: decision.approved ? 'authorised' : 'declined',
    capturedCents: 0,
    refundedCents: 0,
  });
  return decision.approved && isCaptured
    ? captureOperation(sandbox, { authorisationId })
    : operation;
}

export function registerOperations(sandbox) {
  const { control } = sandbox;
  const eventHandlers = {
    '/card-captures': captureOperation,
    '/card-reversals': reverseOperation,
    '/card-refunds': refundOperation,
  };

  for (const kind of ['purchase', 'withdrawal']) {
    control.post(`/card-${kind}s`, async ({ body }, response) => {
      response.json(
        await authoriseOperation(sandbox, kind, authorisationSchema.validateSync(body)),
      );
    });
  }

  for (const [path, handleEvent] of Object.entries(eventHandlers)) {
    control.post(path, async ({ body }, response) => {
      response.json(await handleEvent(sandbox, eventSchema.validateSync(body)));
    });
  }

  control.get('/card-operations', (_request, response) => {
    response.json({ items: getOperations(sandbox).list().reverse() });
  });
}
