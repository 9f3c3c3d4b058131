import { test } from '../support/fixtures.js';

const CODE_LIFETIME_SECONDS = 12 * 3600;

test.use({ hasOwnServer: true });

test('fuel code', async ({ api, app, driver, isStress, sample }) => {
  const maxCents = isStress ? sample.amountCents : 300_000;
  await app.open(driver);
  await app.selectTab('Postos');
  await app.pressButton('Vai ficar sem sinal?');
  await app.capture('introduction');
  await app.pressButton('Reservar um valor');
  await app.enterAmount(maxCents);
  await app.capture('amount');
  await app.pressButton('Gerar código');
  await app.enterPin(driver.pin);
  await app.expectText('Mostre ao frentista');
  await app.capture('code');

  await app.pressButton('Cancelar código');
  await app.capture('cancel-confirmation');
  await app.pressButton('Sim, cancelar');
  await app.expectText('Código cancelado');
  await app.capture('cancelled');

  const releaseRequests = await app.holdRequests('GET /fuel/reservations/:id');
  const reservation = { fuelType: 'diesel_s10', maxCents, pin: driver.pin };
  await driver.client.post('/fuel/reservations', reservation);
  await app.pressButton('Voltar ao início');
  await app.pressButton(/Código para abastecer/);
  await app.capture('loading');
  releaseRequests();
  await app.expectText('Mostre ao frentista');
  await app.setOnline(false);
  await app.capture('code-offline');

  await app.advancePhoneClock(CODE_LIFETIME_SECONDS);
  await app.expectText('O código venceu');
  await app.capture('expired-offline');
  await api.control.advanceClock(CODE_LIFETIME_SECONDS);
  await app.setOnline(true);
  await app.expectText('Nada foi cobrado');
  await app.capture('expired');
});
