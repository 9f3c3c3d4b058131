import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import pg from 'pg';

import { startApi } from '../index.js';

const ADDRESS = { cep: '78550000', street: 'BR-163', number: 'km 821', city: 'Sinop', uf: 'MT' };

const api = await startApi();
const { control } = api;
after(api.stop);
beforeEach(() => control.setSwitches({ areWebhooksRepeated: false }));

/** Returns a driver with R$ 100,00, and her virtual card. */
async function createCardholder() {
  const { token, pin } = await control.createDriver({ balanceCents: 10_000 });
  const client = api.createClient(token);
  const [card] = (await client.get('/cards')).items;
  return { client, pin, card, cardId: card.id };
}

test('a new driver has an active virtual card', async () => {
  const { card } = await createCardholder();

  assert.partialDeepStrictEqual(card, { kind: 'virtual', status: 'active' });
});

test('a purchase whose webhooks repeat is captured once', async () => {
  const { client, cardId } = await createCardholder();
  await control.setSwitches({ areWebhooksRepeated: true });

  const { approved } = await control.post('/card-purchases', { cardId, amountCents: 3000 });

  assert.equal(approved, true);
  assert.partialDeepStrictEqual(await client.get('/account'), { balanceCents: 7000, heldCents: 0 });
});

test('a declined purchase has its reason', async () => {
  const { cardId } = await createCardholder();

  const purchase = await control.post('/card-purchases', { cardId, amountCents: 10_001 });

  assert.partialDeepStrictEqual(purchase, { approved: false, reason: 'insufficient_funds' });
});

test('a reversal releases the hold of an uncaptured purchase', async () => {
  const { client, cardId } = await createCardholder();
  const purchase = { cardId, amountCents: 3000, isCaptured: false };
  const { authorisationId } = await control.post('/card-purchases', purchase);
  assert.equal((await client.get('/account')).heldCents, 3000);

  await control.post('/card-reversals', { authorisationId });

  assert.equal((await client.get('/account')).availableCents, 10_000);
});

test('a refund defaults to the part that is not yet refunded', async () => {
  const { client, cardId } = await createCardholder();
  const { authorisationId } = await control.post('/card-purchases', { cardId, amountCents: 3000 });
  await control.post('/card-refunds', { authorisationId, amountCents: 1000 });

  await control.post('/card-refunds', { authorisationId });

  assert.equal((await client.get('/account')).balanceCents, 10_000);
});

test('a delivered card withdraws cash after its activation', async () => {
  const { client, pin } = await createCardholder();
  const { id: cardId } = await client.post('/card/request', { address: ADDRESS });
  const { last4 } = await control.post('/card-shipments', { cardId, status: 'delivered' });
  await client.post('/card/activate', { cardId, last4, cardPin: '3058', pin });

  await control.post('/card-withdrawals', { cardId, amountCents: 5000 });

  const [withdrawal] = (await client.get('/transactions')).items;
  assert.partialDeepStrictEqual(withdrawal, { type: 'atm', amountCents: 5000, feeCents: 0 });
});

test("the sandbox's store has no card number", async (context) => {
  const { client, pin, card, cardId } = await createCardholder();
  const database = new pg.Pool({ connectionString: api.settings.DATABASE_URL });
  context.after(() => database.end());

  const { number } = await client.post('/card/details', { cardId, pin });

  assert.match(number, new RegExp(`^\\d{12}${card.last4}$`));
  const query = 'SELECT id FROM sandbox.records WHERE strpos(value::text, $1) > 0';
  assert.deepEqual((await database.query(query, [number])).rows, []);
});
