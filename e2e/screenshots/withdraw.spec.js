import { activateCard, shipPhysicalCard } from '../support/cards.js';
import { expect, test } from '../support/fixtures.js';

const ATMS = [
  {
    name: 'Caixa 24h Posto Serra Azul',
    address: 'Loja de conveniência',
    highway: 'BR-163',
    highwayKm: 118,
    lat: -16.4668,
    lng: -54.6379,
  },
  {
    name: 'Caixa 24h Mercado Bom Caminho',
    address: 'Avenida dos Ipês, 1450',
    highway: null,
    highwayKm: null,
    lat: -16.4521,
    lng: -54.6218,
  },
  {
    name: 'Caixa 24h Pátio dos Grãos',
    address: 'Portaria do pátio',
    highway: 'BR-163',
    highwayKm: 96,
    lat: -16.6684,
    lng: -54.6731,
  },
];

test.describe(() => {
  test.use({ hasOwnServer: true });

  test('ATM list', async ({ api, app, driver, page }) => {
    for (const atm of ATMS) await api.control.createAtm(atm);
    const releaseRequests = await app.holdRequests('GET /atms');
    await app.open(driver);
    await app.pressButton('Sacar');
    await app.capture('loading');
    releaseRequests();
    await app.expectText('Loja de conveniência');
    await app.capture('without-card');

    const card = await shipPhysicalCard(api, driver, 'shipped');
    await app.expectText('Ver a entrega');
    await app.capture('card-shipped');
    await activateCard(driver, card);
    await expect(app.getText('Ver a entrega')).toBeHidden();
    await app.capture('nearest');

    await app.pressButton('Como funciona');
    await app.capture('steps');
    await app.pressButton('Entendi');
    await page.getByRole('searchbox').fill('Xique-Xique');
    await app.expectText('Nenhum caixa encontrado');
    await app.capture('no-results');

    await app.setOnline(false);
    await app.restart();
    await app.selectTab('Perfil');
    await app.pressButton('Caixas 24 horas');
    await app.expectText('Loja de conveniência');
    await app.capture('offline');
  });
});

test('ATMs without a list', async ({ app, driver }) => {
  const states = [
    ['location-undetermined', 'Podemos usar', 'undetermined'],
    ['location-blocked', 'Abrir ajustes', 'blocked'],
    ['error', 'Não deu para carregar', 'granted'],
  ];
  await app.failRequests('GET /atms');

  for (const [name, expectedText, location] of states) {
    await app.open(driver, { permissions: { location } });
    await app.pressButton('Sacar');
    await app.expectText(expectedText);
    await app.capture(name);
  }
});
