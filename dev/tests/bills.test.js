import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startApi } from '../index.js';

const api = await startApi();
const { control } = api;
after(api.stop);

/** Sets the clock to 10:00 in Brasília on `date`, and returns a driver with R$ 2.000,00. */
async function createDriverOn(date) {
  await control.setClock(`${date}T10:00-03:00`);
  const { token, pin } = await control.createDriver({ balanceCents: 200_000 });
  const client = api.createClient(token);
  return { client, pin, lookUpBill: (boletoCode) => client.get('/bills/lookup', { boletoCode }) };
}

test('an issued bill has the same terms by line and by barcode', async () => {
  const { lookUpBill } = await createDriverOn('2027-01-08');
  const terms = { amountCents: 48_990, dueDate: '2027-01-20', payee: 'Oficina do Trevo' };
  const { digitableLine, barcode } = await control.post('/bills', terms);

  for (const code of [digitableLine, barcode]) {
    assert.partialDeepStrictEqual(await lookUpBill(code), {
      ...terms,
      barcode,
      totalCents: 48_990,
    });
  }
});

test('a bill 3 days overdue adds a 2% fine and 1% interest a month', async () => {
  const { lookUpBill } = await createDriverOn('2027-01-08');
  const { barcode } = await control.post('/bills', { amountCents: 125_000, dueDate: '2027-01-05' });

  const expected = { fineCents: 2500, interestCents: 125, totalCents: 127_625 };
  assert.partialDeepStrictEqual(await lookUpBill(barcode), expected);
});

test('a bill issued as paid is refused', async () => {
  const { lookUpBill } = await createDriverOn('2027-01-08');
  const { barcode } = await control.post('/bills', { kind: 'paid' });

  await assert.rejects(lookUpBill(barcode), /bill_already_paid/);
});

test('a boleto from another issuer resolves to its encoded amount and date', async () => {
  const { lookUpBill } = await createDriverOn('2027-01-08');

  const lookup = await lookUpBill('00195.97467 33796.742634 56984.276032 7 16970000001999');

  assert.partialDeepStrictEqual(lookup, { totalCents: 1999, dueDate: '2027-01-20' });
});

test('an open-amount bill can be paid twice', async () => {
  const { client, pin, lookUpBill } = await createDriverOn('2027-01-08');
  const { barcode } = await control.post('/bills', { kind: 'open_amount' });

  for (const amountCents of [30_000, 20_000]) {
    const { lookupId } = await lookUpBill(barcode);
    await client.post('/bills/pay', { lookupId, amountCents, pin });
  }

  assert.equal((await client.get('/account')).balanceCents, 150_000);
});

for (const [dueDate, paymentDate] of [
  ['2027-02-06', '2027-02-10'],
  ['2027-12-31', '2028-01-03'],
]) {
  test(`a bill due on ${dueDate}, without clearing, has no fine on ${paymentDate}`, async () => {
    const { lookUpBill } = await createDriverOn(paymentDate);
    const { barcode } = await control.post('/bills', { amountCents: 125_000, dueDate });

    assert.equal((await lookUpBill(barcode)).totalCents, 125_000);
  });
}
