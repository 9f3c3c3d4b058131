import { expect, test } from '../support/fixtures.js';

test('a bill paid by its line is refused by the scanner', async ({ api, app, driver }) => {
  const { digitableLine, barcode } = await api.control.post('/bills', { kind: 'overdue' });
  await app.open(driver, { clipboardText: `Segue o boleto:\n${digitableLine}` });
  for (const name of ['Pagar', 'Colar código', /^Pagar R\$/]) await app.pressButton(name);
  await app.enterPin(driver.pin);
  await app.expectText('Confira este comprovante');

  for (const name of ['Fechar', 'Pagar', 'Ler código de barras']) await app.pressButton(name);
  await app.scanCode(barcode);
  await app.scanCode(barcode);

  await app.expectText('Esta conta já foi paga.');
});

test('a bill whose response is lost ends on its receipt, paid once', async ({
  api,
  app,
  driver,
}) => {
  const { digitableLine } = await api.control.post('/bills', { amountCents: 48_990 });
  await app.dropResponses('POST /bills/pay');
  await app.open(driver, { clipboardText: digitableLine });

  for (const name of ['Pagar', 'Colar código', /^Pagar R\$/]) await app.pressButton(name);
  await app.enterPin(driver.pin);

  await app.expectText('Confira este comprovante');
  expect((await driver.client.get('/account')).balanceCents).toBe(driver.balanceCents - 48_990);
});
