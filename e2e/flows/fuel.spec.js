import { expect, test } from '../support/fixtures.js';
import { reserveFuelCode } from '../support/fuel.js';

const FUEL_CODE_PATTERN = /^\d{4} \d{4} \d{4}$/;

async function listAmounts(driver, filter) {
  const { items } = await driver.client.get('/transactions', { filter });
  return items.map(({ amountCents }) => amountCents);
}

test('a fill-up goes from the pump QR to its receipt and cashback', async ({ api, app }) => {
  const station = await api.control.createStation({ cashbackCentsPerLitre: 10 });
  const driver = await api.control.createDriver({ balanceCents: 100_000 });
  await app.open(driver);

  await app.selectTab('Postos');
  await app.pressButton('Ler QR da bomba');
  await app.scanCode(station.pumpCodes[0]);
  await app.enterAmount(80_000);
  await app.pressButton('Liberar bomba');
  await app.enterPin(driver.pin);
  await app.expectText('Diga ao frentista');

  const [order] = (await api.createClient(station.apiKey).get('/station/orders')).items;
  await app.expectText(order.confirmationNumber);
  await api.control.startFuelOrder(order.id);
  await app.expectText('Abastecendo');
  await api.control.settleFuelOrder(order.id, { litresMilli: 120_500, finalCents: 75_000 });

  await app.expectText('R$ 12,05 de cashback');
  await app.pressButton('Fechar');
  await app.selectTab('Início');
  await app.expectText('R$ 250,00');
});

test('a fuel code whose response was lost still opens offline', async ({ app, driver }) => {
  await app.dropResponses('POST /fuel/reservations');
  await app.open(driver);
  await reserveFuelCode(app, driver);
  const fuelCode = await app.getText(FUEL_CODE_PATTERN).textContent();

  await app.setOnline(false);
  await app.restart();
  await app.pressButton(/Código para abastecer/);

  await app.expectText(fuelCode);
});

test.describe(() => {
  test.use({ hasOwnServer: true });

  test('a fuel code shown after an offline restart debits once', async ({ api, app, driver }) => {
    const station = await api.control.createStation({ cashbackCentsPerLitre: 10 });
    await app.open(driver);
    await reserveFuelCode(app, driver);
    await app.expectText('Mostre ao frentista');

    await app.setOnline(false);
    await app.restart();
    await app.pressButton(/Código para abastecer/);
    const fuelCode = await app.getText(FUEL_CODE_PATTERN).textContent();
    const order = await api.control.redeemFuelCode({ fuelCode, pumpCode: station.pumpCodes[0] });
    await api.control.settleFuelOrder(order.id, { litresMilli: 412_380, finalCents: 255_263 });
    await app.setOnline(true);

    await app.expectText('R$ 2.552,63');
    await app.expectText('R$ 41,23 de cashback');
    await app.pressButton('Fechar');
    await expect(app.getText(/reservado/)).toHaveCount(0);
    await api.control.advanceClock(2 * 3600);
    expect(await listAmounts(driver, 'out')).toEqual([255_263]);
    expect(await listAmounts(driver, 'cashback')).toEqual([4_123]);
  });
});
