import { test } from '../support/fixtures.js';
import { authoriseFuel, createStations } from '../support/fuel.js';

const FILL_UP_INTERVAL_SECONDS = 16 * 24 * 3600;
const FILL_UPS = [
  { litresMilli: 455_000, odometerKm: 473_900 },
  { litresMilli: 520_400, odometerKm: 475_130 },
  { litresMilli: 398_750, odometerKm: 476_110 },
  { litresMilli: 561_200, odometerKm: 477_420 },
  { litresMilli: 430_000, odometerKm: 478_490 },
  { litresMilli: 488_900, odometerKm: 479_650 },
  { litresMilli: 510_300, odometerKm: 480_880 },
  { litresMilli: 250_000, odometerKm: 481_500 },
  { litresMilli: 381_000, odometerKm: 482_420 },
  { litresMilli: 412_380 },
];

async function createFillUpHistory({ api, driver, stations }) {
  for (const [index, { litresMilli, odometerKm }] of FILL_UPS.entries()) {
    await api.control.advanceClock(FILL_UP_INTERVAL_SECONDS);
    await api.control.sendIncomingPix({ cpf: driver.cpf, amountCents: 400_000 });
    const order = await authoriseFuel(driver, stations[index % stations.length], 400_000);
    await api.control.settleFuelOrder(order.id, { litresMilli });
    if (odometerKm) {
      await driver.client.put(`/fuel/${order.id}/odometer`, { odometerKm, isFullTank: true });
    }
  }
}

test('cashback and fuel economy without fill-ups', async ({ app, driver }) => {
  const screens = [
    ['cashback', 'GET /cashback', () => app.selectTab('Cashback')],
    ['economy', 'GET /fuel/economy', () => app.pressButton('Consumo')],
  ];
  await app.open(driver);

  for (const [name, endpoint, openScreen] of screens) {
    const stopFailing = await app.failRequests(endpoint);
    const releaseRequests = await app.holdRequests(endpoint);
    await openScreen();
    await app.capture(`${name}-loading`);
    releaseRequests();
    await app.expectText('Não deu para carregar');
    await app.capture(`${name}-error`);
    await stopFailing();
    await app.pressButton('Tentar de novo');
    await app.expectText('Ver postos perto de mim');
    await app.capture(`${name}-empty`);
  }
});

test.describe(() => {
  test.use({ hasOwnServer: true });

  test('cashback, fuel economy and odometer', async ({ api, app, driver, isStress, sample }) => {
    const stations = await createStations(api, isStress ? { firstName: sample.name } : {});
    await createFillUpHistory({ api, driver, stations });
    await app.open(driver);
    await app.selectTab('Cashback');
    await app.expectText('Total que você ganhou');
    await app.capture('cashback');

    await app.pressButton('Consumo');
    await app.expectText('Média do caminhão');
    await app.capture('economy');
    await app.selectTab('Gasto');
    await app.capture('economy-spend');

    await app.pressButton(/Anotar km/);
    await app.expectText('Km no painel');
    await app.capture('odometer');
    await app.fillField('Km no painel', '48341');
    await app.pressButton('Salvar');
    await app.expectText('São mesmo');
    await app.capture('odometer-questioned');

    await app.setOnline(false);
    await app.restart();
    await app.selectTab('Cashback');
    await app.expectText('Total que você ganhou');
    await app.capture('cashback-offline');
  });
});
