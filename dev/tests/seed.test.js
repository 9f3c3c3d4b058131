import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { verifyContact } from '../clients/verifyContact.js';
import { createHttpClient, startApi } from '../index.js';
import { DEMO_DRIVER } from '../seed/data/logins.js';
import { runSeed } from '../seed/runner/runSeed.js';

const api = await startApi();
before(() => runSeed(api));
after(api.stop);

async function signInDemoDriver() {
  const { phone: contact, pin } = DEMO_DRIVER;
  const server = createHttpClient(api.apiUrl);
  const verified = await verifyContact(server, '/auth', contact, api.control.readVerificationCode);
  const { token } = await api.createClient(verified.token).post('/auth/pin', { pin });
  return api.createClient(token);
}

test('the demo driver can release a pump for a full tank', async () => {
  const client = await signInDemoDriver();
  const { items: scannables } = await api.control.get('/scannables');

  const order = await client.post('/fuel/authorise', {
    pumpCode: scannables.find(({ kind }) => kind === 'pump').value,
    fuelType: 'diesel_s10',
    maxCents: 371_400,
    pin: DEMO_DRIVER.pin,
  });

  assert.partialDeepStrictEqual(order, {
    status: 'authorised',
    station: { name: 'Posto Serra Azul' },
  });
});

test('the clock ends within a minute of the real time', async () => {
  const { currentTime } = await api.control.get('/clock');

  assert.ok(Math.abs(new Date(currentTime) - Date.now()) < 60_000, currentTime);
});

test('the seeded ledger is consistent', async () => {
  assert.match(await api.runServerCommand(['verify-ledger']), /consistent/);
});
