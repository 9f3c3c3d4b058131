import { test } from '../support/fixtures.js';
import { createStations, registerTruck } from '../support/fuel.js';

test.describe(() => {
  test.use({ hasOwnServer: true });

  test('station list', async ({ api, app, driver, isStress, page, sample }) => {
    await createStations(api, isStress ? { firstName: sample.name } : {});
    const releaseRequests = await app.holdRequests('GET /stations');
    await app.open(driver);
    await app.selectTab('Postos');
    await app.expectText('Mais perto');
    await app.capture('loading');
    releaseRequests();

    await app.selectTab('Mais barato');
    await app.expectText('Posto Tuiuiú');
    await app.capture('cheapest-without-truck');

    await registerTruck(driver);
    await app.restart();
    await app.selectTab('Postos');
    await app.expectText('a menos no seu tanque');
    await app.capture('nearest');

    await app.pressButton(/km 118/);
    await app.capture('details');
    await app.pressButton('Fechar');
    await app.pressButton('Diesel S10');
    await app.capture('diesel-picker');
    await app.pressButton('Fechar');

    await page.getByRole('searchbox').fill('Xique-Xique');
    await app.expectText('Nenhum posto encontrado');
    await app.capture('no-results');

    await api.control.createStation({
      name: 'Posto Teles Pires',
      city: 'Sinop',
      lat: -11.86,
      lng: -55.5,
      isConnected: false,
    });
    await api.control.advanceClock(9 * 24 * 3600);
    await app.restart();
    await app.selectTab('Postos');
    await page.getByRole('searchbox').fill('Sinop');
    await app.expectText('Indisponível pelo app');
    await app.capture('unavailable-with-stale-price');

    await app.setOnline(false);
    await app.restart();
    await app.selectTab('Postos');
    await app.expectText('Posto Tuiuiú');
    await app.capture('offline');
  });
});

test('stations without a list', async ({ app, driver }) => {
  const states = [
    ['location-undetermined', 'Podemos usar', { permissions: { location: 'undetermined' } }],
    ['location-denied', 'não foi liberada', { permissions: { location: 'denied' } }],
    ['location-blocked', 'Abrir ajustes', { permissions: { location: 'blocked' } }],
    ['error', 'Não deu para carregar', { permissions: { location: 'granted' } }],
    ['location-off', 'Ligue a localização', { position: null }],
  ];
  await app.failRequests('GET /stations');

  for (const [name, expectedText, preset] of states) {
    await app.open(driver, preset);
    await app.selectTab('Postos');
    await app.expectText(expectedText);
    await app.capture(name);
  }
});
