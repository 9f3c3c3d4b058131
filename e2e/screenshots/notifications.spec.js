import { test } from '../support/fixtures.js';

const BELL_NAME = /^Notificações/;

async function completeFillUp({ control }, { client, pin }) {
  const { pumpCodes } = await control.createStation({
    name: 'Posto Serra Azul',
    cashbackCentsPerLitre: 10,
  });
  const order = await client.post('/fuel/authorise', {
    pumpCode: pumpCodes[0],
    fuelType: 'diesel_s10',
    maxCents: 80_000,
    pin,
  });
  await control.settleFuelOrder(order.id, { litresMilli: 120_500, finalCents: 75_000 });
}

test('list', async ({ app, api, driver }) => {
  await completeFillUp(api, driver);
  const releaseList = await app.holdRequests('GET /notifications');
  await app.open(driver, { permissions: { notifications: 'undetermined' } });
  await app.pressButton(BELL_NAME);
  await app.capture('loading');
  releaseList();
  await app.expectText('Sua conta foi aprovada');
  await app.capture('permission');
  await app.pressButton('Permitir avisos');
  await app.capture('list');
  await app.setOnline(false);
  await app.capture('offline');
});

test('error, empty list and preferences', async ({ app, driver }) => {
  const restoreList = await app.failRequests('GET /notifications');
  await app.open(driver, { permissions: { notifications: 'blocked' } });
  await app.pressButton(BELL_NAME);
  await app.expectText('Tentar de novo');
  await app.capture('error');
  await restoreList();
  await app.stubResponses('GET /notifications', { items: [], nextCursor: null });
  await app.pressButton('Tentar de novo');
  await app.expectText('Nenhum aviso ainda');
  await app.getText('Estamos fora do ar').first().waitFor({ state: 'hidden' });
  await app.capture('empty');

  await app.pressButton('Escolher avisos');
  await app.expectText('Abrir ajustes');
  await app.capture('preferences-blocked');

  await app.open(driver, { permissions: { notifications: 'granted' } });
  await app.pressButton(BELL_NAME);
  await app.pressButton('Escolher avisos');
  await app.page.getByRole('switch', { name: 'Cartão' }).click();
  await app.capture('preferences');
});
