import { test } from '../support/fixtures.js';
import { reserveFuelCode } from '../support/fuel.js';

const INCORRECT_PIN = '905173';
const RESOLVE_ENDPOINT = 'POST /idempotency-keys/:key/resolve';

async function openPinSheet({ api, app }, stationName) {
  const station = await api.control.createStation({ name: stationName });
  await app.pressButton('Abastecer');
  await app.pressButton('Ler QR da bomba');
  await app.scanCode(station.pumpCodes[3]);
  await app.expectText('Bomba 4');
  await app.enterAmount(280_000);
  await app.pressButton('Liberar bomba');
}

test('PIN sheet', async ({ api, app, driver, isStress, sample }) => {
  await app.open(driver);
  await openPinSheet({ api, app }, isStress ? sample.name : 'Posto Serra Azul');
  await app.capture('pin');

  const releaseRequests = await app.holdRequests('POST /fuel/authorise');
  await app.enterPin(INCORRECT_PIN);
  await app.capture('pin-submitting');
  releaseRequests();
  await app.expectText('Restam 4 tentativas');
  await app.capture('pin-incorrect');

  for (let failureCount = 1; failureCount < 5; failureCount += 1) await app.enterPin(INCORRECT_PIN);
  await app.expectText('Senha bloqueada por 30 minutos.');
  await app.capture('pin-locked');
  await app.restart();
  await app.expectText('Criar senha nova');
  await app.capture('home-pin-locked');
});

test('lost response', async ({ api, app, driver, isStress, sample }) => {
  await app.open(driver);
  await reserveFuelCode(app, driver);
  await app.expectText(/\d{4} \d{4} \d{4}/);
  await app.restart();
  await openPinSheet({ api, app }, isStress ? sample.name : 'Posto Serra Azul');
  await app.dropResponses('POST /fuel/authorise');
  const restoreResolution = await app.abortRequests(RESOLVE_ENDPOINT);
  await app.enterPin(driver.pin);
  await app.expectText('Não precisa enviar de novo.');
  await app.capture('processing');

  await app.setOnline(false);
  await app.pressButton('Voltar ao início');
  await app.capture('home-processing');
  await restoreResolution();
  await app.setOnline(true);
  await app.expectText('Pagamento conferido');
  await app.expectText('Bomba liberada');
  await app.capture('home-open-operations');
});

test('lost request', async ({ api, app, driver }) => {
  await app.open(driver);
  await openPinSheet({ api, app }, 'Posto Serra Azul');
  await app.abortRequests('POST /fuel/authorise');
  await app.enterPin(driver.pin);
  await app.expectText('Nada saiu da sua conta.');
  await app.capture('not-paid');
});
