import { captureDesktopPage, PHONE_VIEWPORTS } from '../support/capture.js';
import { test } from '../support/fixtures.js';
import { authoriseFuel } from '../support/fuel.js';

const MESSAGE = 'Adiantamento do frete de soja, Sorriso a Santos';

async function receivePix(api, driver, payerName) {
  const { cpf, client } = driver;
  await api.control.sendIncomingPix({ cpf, amountCents: 740_000, payerName, message: MESSAGE });
  const { items } = await client.get('/receipts/recent');
  return items[0];
}

async function capturePublicPage(page, url, name) {
  await page.goto(url);
  for (const viewport of PHONE_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await captureDesktopPage(page, name);
  }
}

test('fuel receipt', async ({ api, app, driver, page }) => {
  const station = await api.control.createStation({ name: 'Posto Serra Azul' });
  const order = await authoriseFuel(driver, station, 280_000);
  await api.control.settleFuelOrder(order.id, { litresMilli: 412_380, finalCents: 255_263 });
  await app.open(driver);
  await app.pressButton(/Posto Serra Azul/);
  await app.expectText('Pendente. Cai na conta');
  await app.capture('fuel');

  await app.setOnline(false);
  await app.expectText('Atualizado hoje');
  await app.capture('offline');

  await api.control.reverseFuelOrder(order.id);
  await app.setOnline(true);
  await app.expectText('Esta movimentação foi desfeita');
  await app.capture('reversed');

  const { items } = await driver.client.get('/receipts/recent');
  const { verificationUrl } = items.find(({ status }) => status === 'reversed');
  await capturePublicPage(page, verificationUrl, 'public-reversed');
});

test('received PIX', async ({ api, app, driver }) => {
  await receivePix(api, driver, 'Grão Forte Logística');
  await app.holdRequests('GET /receipts/recent');
  const endFailure = await app.failRequests('GET /transactions/:id');
  const releaseRequests = await app.holdRequests('GET /transactions/:id');
  await app.open(driver);
  await app.pressButton(/Grão Forte/);
  await app.expectText('Comprovante');
  await app.capture('loading');

  releaseRequests();
  await app.expectText('Não deu para carregar');
  await app.capture('error');

  await endFailure();
  await app.pressButton('Tentar de novo');
  await app.expectText(MESSAGE);
  await app.getText('Estamos fora do ar').first().waitFor({ state: 'hidden' });
  await app.capture('pix-received');
});

test('sent PIX in each status', async ({ api, app, driver, sample }) => {
  const receipt = await receivePix(api, driver, 'Borracharia 163 Ltda');
  const sentPix = {
    ...receipt,
    type: 'pix_out',
    direction: 'out',
    amountCents: sample.amountCents,
    payer: receipt.payee,
    payee: receipt.payer,
    description: 'Dois pneus',
    refundableCents: 0,
    failureReason: 'A conta de destino foi encerrada.',
  };
  await app.holdRequests('GET /receipts/recent');
  await app.open(driver);

  const expectedTexts = { pending: 'Processando', failed: 'Não realizado', completed: 'Confira' };
  for (const [status, expectedText] of Object.entries(expectedTexts)) {
    await app.stubResponses('GET /transactions/:id', { ...sentPix, status });
    await app.pressButton(/Borracharia/);
    await app.expectText(expectedText);
    await app.capture(`pix-${status}`);
    await app.pressButton('Fechar');
  }
});

test('public page', async ({ api, driver, page }) => {
  const { items } = await driver.client.get('/receipts/recent');
  await capturePublicPage(page, items[0].verificationUrl, 'public');
  await capturePublicPage(page, `${api.apiUrl}/r/unknown`, 'public-not-found');
});
