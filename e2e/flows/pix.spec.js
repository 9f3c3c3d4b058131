import { expect, test } from '../support/fixtures.js';

async function payInApp(app, driver, text, amountCents) {
  await app.open(driver, { clipboardText: text });
  await app.pressButton('Pix');
  await app.pressButton('Colar');
  if (amountCents) {
    await app.enterAmount(amountCents);
    await app.pressButton('Revisar Pix');
  }
  await app.pressButton(/^Enviar/);
  await app.enterPin(driver.pin);
}

test('a PIX whose response is lost ends on its receipt, paid once', async ({ app, driver }) => {
  await app.dropResponses('POST /pix/send');

  await payInApp(app, driver, 'Meu pix: (66) 99912-0471', 3000);

  await app.expectText('Comprovante');
  const { balanceCents } = await driver.client.get('/account');
  expect(balanceCents).toBe(driver.balanceCents - 3000);
});

test("a driver pays another driver's code from a pasted message", async ({ api, app, driver }) => {
  const payee = api.createClient((await api.control.createDriver({ balanceCents: 0 })).token);
  const key = await payee.post('/pix/keys', { keyType: 'random' });
  const { brCode } = await payee.get(`/pix/keys/${key.id}/code`, { amountCents: 4500 });

  await payInApp(app, driver, `Segue o código:\n${brCode}\nValeu!`);

  await app.expectText('Comprovante');
  expect((await payee.get('/account')).balanceCents).toBe(4500);
});
