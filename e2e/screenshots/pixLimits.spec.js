import { test } from '../support/fixtures.js';

test('limits', async ({ app, driver }) => {
  const { client, pin } = driver;
  const { lookupId } = await client.get('/pix/keys/lookup', { key: '12ABC34501DE35' });
  await client.post('/pix/send', { lookupId, amountCents: 128_000, pin });
  await client.put('/pix/limits/daily', { limitCents: 800_000, pin });

  const endFailure = await app.failRequests('GET /pix/limits');
  const releaseRequests = await app.holdRequests('GET /pix/limits');
  await app.open(driver);
  await app.selectTab('Perfil');
  await app.pressButton('Limites do Pix');
  await app.capture('loading');
  releaseRequests();
  await app.expectText('Não deu para carregar');
  await app.capture('error');
  await endFailure();
  await app.pressButton('Tentar de novo');
  await app.expectText('Cancelar aumento');
  await app.capture('limits');

  await app.pressButton('Alterar limite diário');
  await app.pressButton(/10\.000/);
  await app.expectText('Vale daqui a 24 horas');
  await app.capture('increase');
});
