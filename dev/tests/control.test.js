import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createHttpClient, startApi } from '../index.js';

const api = await startApi();
const { control } = api;
after(api.stop);

const getAccount = (driver) => api.createClient(driver.token).get('/account');

test('a new driver is approved, signed in and funded', async () => {
  const driver = await control.createDriver({ balanceCents: 10_000 });

  assert.partialDeepStrictEqual(await getAccount(driver), {
    kycStatus: 'approved',
    balanceCents: 10_000,
  });
});

for (const kycStatus of ['pending_review', 'rejected']) {
  test(`a driver can be created as ${kycStatus}`, async () => {
    const driver = await control.createDriver({ kycStatus });

    assert.equal((await getAccount(driver)).kycStatus, kycStatus);
  });
}

test('an unapproved driver cannot have a balance', async () => {
  const creation = control.createDriver({ kycStatus: 'pending_review', balanceCents: 1 });

  await assert.rejects(creation, /balanceCents must be 0 unless kycStatus is approved/);
});

test('the newest message to a contact holds its sign-in code', async () => {
  const { email: contact } = await control.createDriver();
  const server = createHttpClient(api.apiUrl);
  await server.post('/auth/code', { contact });
  const verificationCode = await control.readVerificationCode(contact);

  const { items } = await control.get('/messages', { contact });

  assert.ok(items[0].text.includes(verificationCode));
  assert.equal((await server.post('/auth/verify', { contact, verificationCode })).nextStep, 'pin');
});

test('an incoming PIX with a repeated endToEndId is credited once', async () => {
  const driver = await control.createDriver();
  const transfer = { cpf: driver.cpf, amountCents: 2500 };

  const { endToEndId } = await control.sendIncomingPix(transfer);
  const { accepted } = await control.sendIncomingPix({ ...transfer, endToEndId });

  assert.equal(accepted, true);
  assert.equal((await getAccount(driver)).balanceCents, 2500);
});

test('a new staff member is signed in with the requested role', async () => {
  const { cookie } = await control.createStaff({ role: 'analyst' });

  const member = await createHttpClient(api.apiUrl, { Cookie: cookie }).get('/staff/me');

  assert.equal(member.role, 'analyst');
});

test('the location snapshot lists a new ATM', async () => {
  const { id } = await control.createAtm({ name: 'Caixa da Praça' });

  const { atms } = await control.getLocationSnapshot();

  assert.equal(atms.find((atm) => atm.id === id).name, 'Caixa da Praça');
});
