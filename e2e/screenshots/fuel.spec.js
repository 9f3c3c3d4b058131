import { test } from '../support/fixtures.js';
import { authoriseFuel, createStations } from '../support/fuel.js';

test.use({ hasOwnServer: true });

test('pump and amount', async ({ api, app, driver, isStress, page, sample }) => {
  const [station] = await createStations(api, isStress ? { firstName: sample.name } : {});
  const offlineStation = await api.control.createStation({ isConnected: false });
  await app.open(driver, { permissions: { camera: 'undetermined' }, permissionAnswer: 'blocked' });
  await app.pressButton('Abastecer');
  await app.pressButton('Ler QR da bomba');
  await app.expectText('Podemos usar a câmera?');
  await app.capture('scanner-undetermined');
  await app.pressButton('Permitir câmera');
  await app.expectText('Abrir ajustes');
  await app.capture('scanner-blocked');

  await app.pressButton('Digitar o código');
  await app.capture('typed-code');
  await app.fillField('Código da bomba', '12345670');
  await app.pressButton('Continuar');
  await page.getByRole('alert').waitFor();
  await app.capture('typed-code-error');
  await app.fillField('Código da bomba', offlineStation.pumpCodes[0]);
  await app.pressButton('Continuar');
  await app.expectText('Posto sem conexão');
  await app.capture('amount-station-offline');

  await app.open(driver, { permissions: { camera: 'granted' } });
  await app.pressButton('Abastecer');
  await app.pressButton('Ler QR da bomba');
  await app.expectText('Aponte para o QR');
  await app.capture('scanner');
  await app.scanCode('https://example.com');
  await app.capture('scanner-error');

  await app.scanCode(station.pumpCodes[3]);
  await app.expectText('Bomba 4');
  await app.capture('amount-empty');
  await app.pressButton('Completar');
  await app.capture('amount-truck-prompt');
  await app.pressButton('Agora não');
  await app.enterAmount(isStress ? 99_999_999 : 280_000);
  await app.capture('amount');
  await app.pressButton('0');
  await app.expectText('Saldo insuficiente');
  await app.capture('amount-insufficient');
  await app.pressButton('Apagar');

  const otherDriver = await api.control.createDriver({ balanceCents: 100 });
  await authoriseFuel(
    { ...otherDriver, client: api.createClient(otherDriver.token) },
    station,
    100,
  );
  await app.pressButton('Liberar bomba');
  await app.capture('amount-pin');
  await app.enterPin(driver.pin);
  await page.getByRole('alert').waitFor();
  await app.capture('amount-refused');
});

test('order', async ({ api, app, driver, isStress, sample }) => {
  const [station] = await createStations(api, isStress ? { firstName: sample.name } : {});
  await app.open(driver);

  async function openNewOrder() {
    const order = await authoriseFuel(driver, station, isStress ? sample.amountCents : 280_000);
    await app.pressButton(/Bomba liberada/);
    await app.expectText('Tempo para começar');
    return order;
  }

  await openNewOrder();
  await app.capture('order-authorised');
  await app.setOnline(false);
  await app.capture('order-offline');
  await app.setOnline(true);
  await app.pressButton('Cancelar abastecimento');
  await app.capture('order-cancel-confirmation');
  await app.pressButton('Sim, cancelar');
  await app.expectText('Pedido cancelado');
  await app.capture('order-cancelled');
  await app.pressButton('Voltar ao início');

  await openNewOrder();
  await app.setOnline(false);
  await app.advancePhoneClock(30 * 60);
  await app.expectText('Conferindo o pedido');
  await app.capture('order-overdue');
  await api.control.advanceClock(30 * 60);
  await app.setOnline(true);
  await app.expectText('O tempo acabou');
  await app.capture('order-expired');
  await app.pressButton('Voltar ao início');

  const order = await openNewOrder();
  await api.control.startFuelOrder(order.id);
  await app.expectText('Abastecendo');
  await app.capture('order-dispensing');
});
