import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';

import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import waitUntil from 'p-wait-for';

import { startApi } from '../index.js';

const EXPECTED_RESULTS = [
  { outcome: 'completed', status: 'completed', balanceCents: 7000 },
  { outcome: 'rejected', status: 'failed', balanceCents: 10_000 },
  { outcome: 'pending_then_completed', status: 'completed', balanceCents: 7000 },
  { outcome: 'pending_then_rejected', status: 'failed', balanceCents: 10_000 },
  { outcome: 'reply_lost', status: 'completed', balanceCents: 7000 },
];

const api = await startApi();
const { control } = api;
after(api.stop);
beforeEach(() =>
  control.setSwitches({ gatewayDelayMs: 0, isGatewayDown: false, pendingPaymentSeconds: 0 }),
);

async function createDriver(options) {
  const { token, pin } = await control.createDriver({ balanceCents: 10_000, ...options });
  return { client: api.createClient(token), pin };
}

/** Returns a driver with R$ 100,00, and the request that sends R$ 30,00 to `key`. */
async function prepareTransfer(key) {
  const { client, pin } = await createDriver();
  const { lookupId } = await client.get('/pix/keys/lookup', { key });
  return { client, transfer: { lookupId, amountCents: 3000, pin } };
}

/** Runs the retries and the webhooks, and returns what became of the driver's last transfer. */
async function settleTransfer(client) {
  await control.advanceClock(60);
  await control.post('/payments/resolve');
  const { balanceCents, number, recentTransactions } = await client.get('/account');
  const { items } = await control.get('/payments');
  const payments = items.filter(({ instruction }) => instruction.payer?.accountNumber === number);
  return { status: recentTransactions[0].status, balanceCents, paymentCount: payments.length };
}

/** Sends `transfer`, and closes the connection between its debit and the gateway's reply. */
async function disconnectDuringTransfer(client, transfer, headers) {
  await control.setSwitches({ gatewayDelayMs: 2500 });
  const connection = new AbortController();
  const request = client.post('/pix/send', transfer, { headers, signal: connection.signal });
  await waitUntil(async () => (await client.get('/account')).recentTransactions.length === 2);
  connection.abort();
  await assert.rejects(request, { name: 'AbortError' });
  await control.setSwitches({ gatewayDelayMs: 0 });
}

async function lookUpSampleCode(client, sampleLabel) {
  const { items } = await control.get('/scannables');
  const { value } = items.find(({ kind, label }) => kind === 'pix' && label === sampleLabel);
  return client.post('/pix/codes/lookup', { brCode: value });
}

for (const { outcome, ...expected } of EXPECTED_RESULTS) {
  test(`outcome ${outcome} ends ${expected.status} with one payment`, async () => {
    const { client, transfer } = await prepareTransfer(`${outcome}@pix.example`);

    await client.post('/pix/send', transfer);

    assert.deepEqual(await settleTransfer(client), { ...expected, paymentCount: 1 });
  });

  test(`outcome ${outcome} is the same after a disconnection and a retry`, async () => {
    const { client, transfer } = await prepareTransfer(`${outcome}@pix.example`);
    const headers = { 'Idempotency-Key': randomUUID() };

    await disconnectDuringTransfer(client, transfer, headers);
    await client.post('/pix/send', transfer, { headers });

    assert.deepEqual(await settleTransfer(client), { ...expected, paymentCount: 1 });
  });
}

test('a transfer sent during an outage completes after it', async () => {
  const { client, transfer } = await prepareTransfer('joao@example.com');
  await control.setSwitches({ isGatewayDown: true });
  assert.equal((await client.post('/pix/send', transfer)).status, 'pending');

  await control.setSwitches({ isGatewayDown: false });

  const result = await settleTransfer(client);
  assert.deepEqual(result, { status: 'completed', balanceCents: 7000, paymentCount: 1 });
});

for (const [key, code] of [
  ['not_found@pix.example', 'pix_key_not_found'],
  ['gateway_down@pix.example', 'gateway_unavailable'],
]) {
  test(`the lookup of ${key} fails with ${code}`, async () => {
    await assert.rejects(prepareTransfer(key), new RegExp(code));
  });
}

for (const [label, code] of [
  ['Expired', 'charge_expired'],
  ['Already paid', 'charge_already_paid'],
  ['Cancelled', 'charge_unavailable'],
  ['Recurrence only', 'recurrence_only_code'],
  ['Withdrawal', 'withdrawal_code'],
]) {
  test(`the sample code "${label}" is refused with ${code}`, async () => {
    const { client } = await createDriver();

    await assert.rejects(lookUpSampleCode(client, label), new RegExp(code));
  });
}

test('the second payment of a charge is rejected', async () => {
  const { client, pin } = await createDriver();
  const { brCode } = await control.post('/pix-charges', { amountCents: 3000 });
  const { lookupId, amountCents } = await client.post('/pix/codes/lookup', { brCode });

  const first = await client.post('/pix/send', { lookupId, amountCents, pin });
  const second = await client.post('/pix/send', { lookupId, amountCents, pin });

  assert.deepEqual([first.status, second.status], ['completed', 'failed']);
});

test('a refund from the recipient reaches the driver', async () => {
  const { client, transfer } = await prepareTransfer('joao@example.com');
  const { endToEndId } = await client.post('/pix/send', transfer);

  await control.post('/pix-refunds', { originalEndToEndId: endToEndId, amountCents: 1000 });

  assert.equal((await client.get('/account')).balanceCents, 8000);
});

for (const keyType of ['cpf', 'phone', 'email', 'random']) {
  test(`an independent library reads the code of a ${keyType} key`, async () => {
    const { client } = await createDriver({ name: 'Conceição Araújo de Albuquerque Prado' });
    const key = await client.post('/pix/keys', { keyType });

    const { brCode } = await client.get(`/pix/keys/${key.id}/code`, { amountCents: 315_007 });

    assert.partialDeepStrictEqual(getPixPayloadInfo(brCode), {
      key: key.value,
      amount: 3150.07,
      merchantName: 'Conceicao Araujo de Albuq',
    });
  });
}

test('a code without an amount can be paid from another bank', async () => {
  const { client } = await createDriver();
  const { brCode } = await client.post('/pix/keys', { keyType: 'random' });

  await control.post('/incoming-pix/code', { brCode, amountCents: 2500 });

  assert.equal((await client.get('/account')).balanceCents, 12_500);
});
