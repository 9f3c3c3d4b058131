import { captureDesktopPage } from '../support/capture.js';
import { test } from '../support/fixtures.js';
import { authoriseFuel } from '../support/fuel.js';

const DAY_MS = 86_400_000;
const A4_VIEWPORT = { width: 794, height: 1123 };

function getBrasiliaDate(daysAgo) {
  const instant = new Date(Date.now() - daysAgo * DAY_MS);
  return instant.toLocaleDateString('en-CA', { timeZone: 'America/Sao_Paulo' });
}

/** Returns a page with every type and status. */
function buildStatementPage(sample) {
  const rows = [
    [0, '09:12', 'pix_out', 'Borracharia 163', -18_000, 'pending'],
    [0, '07:48', 'fuel', 'Posto Serra Azul', -255_263],
    [1, '17:20', 'pix_in', sample.name, sample.amountCents],
    [1, '12:05', 'bill', 'Seguro da carreta', -68_940],
    [1, '06:31', 'cashback', 'Posto Tuiuiú', 3_048],
    [2, '19:44', 'card', 'Restaurante Trevo', -4_200],
    [2, '08:10', 'atm', 'Caixa 24 horas', -20_000],
    [2, '07:30', 'refund', 'Posto Três Pontes', 61_900],
    [2, '07:02', 'fuel', 'Posto Três Pontes', -61_900, 'reversed'],
    [2, '06:15', 'pix_out', 'José Carlos Lima', -9_000, 'failed'],
  ];
  const items = rows.map(([daysAgo, time, type, name, change, status = 'completed'], index) => ({
    id: `transaction-${index}`,
    type,
    status,
    direction: change > 0 ? 'in' : 'out',
    amountCents: Math.abs(change),
    counterparty: { name },
    description: type === 'fuel' ? '412,380 L' : '',
    createdAt: `${getBrasiliaDate(daysAgo)}T${time}:00-03:00`,
  }));
  const closingBalances = [sample.amountCents, sample.amountCents + 273_263, 339_155];
  const days = closingBalances.map((closingBalanceCents, daysAgo) => ({
    date: getBrasiliaDate(daysAgo),
    closingBalanceCents,
  }));
  return { items, days, nextCursor: null, hasOlderItems: true };
}

const selectFilter = (page, name) =>
  page.getByRole('tablist', { name: 'Tipo de movimentação' }).getByRole('tab', { name }).click();

test('statement, search and period', async ({ app, driver, page, sample }) => {
  await app.holdRequests('GET /receipts/recent');
  const endStub = await app.stubResponses('GET /transactions', buildStatementPage(sample));
  const releaseRequests = await app.holdRequests('GET /transactions');
  await app.open(driver);
  await app.selectTab('Extrato');
  await app.expectText('Entradas');
  await app.capture('loading');

  releaseRequests();
  await app.expectText('Borracharia 163');
  await app.capture('list');

  await endStub();
  await selectFilter(page, 'Cashback');
  await app.expectText('Nenhum cashback ainda');
  await app.capture('empty');

  await selectFilter(page, 'Tudo');
  await app.pressButton('Buscar');
  await page.getByRole('searchbox').fill('pedágio');
  await app.expectText('Nada encontrado');
  await app.capture('search-empty');

  await page.getByRole('searchbox').fill('rota norte');
  await app.pressButton('Período');
  await app.capture('period');
  await app.fillField('Início', '31/02/2026');
  await app.pressButton('Usar estas datas');
  await app.expectText('Confira dia, mês e ano.');
  await app.capture('period-invalid');

  await app.pressButton('Últimos 30 dias');
  await app.expectText('Transportadora Rota Norte');
  await app.capture('search');
});

test('statement offline', async ({ app, driver, sample }) => {
  await app.stubResponses('GET /receipts/recent', buildStatementPage(sample));
  await app.holdRequests('GET /transactions');
  await app.open(driver);
  await app.selectTab('Extrato');
  await app.expectText('Borracharia 163');
  await app.setOnline(false);
  await app.expectText('Atualizado hoje');
  await app.capture('offline');
});

test('statement error', async ({ app, driver }) => {
  await app.holdRequests('GET /receipts/recent');
  await app.failRequests('GET /transactions');
  await app.open(driver);
  await app.selectTab('Extrato');
  await app.expectText('Não deu para carregar');
  await app.capture('error');
});

test('export', async ({ app, driver }) => {
  const title = 'Este período tem movimentações demais para um arquivo. Escolha um período menor.';
  await app.failRequests('GET /statement/export', { status: 422, code: 'export_too_large', title });
  await app.open(driver);
  await app.selectTab('Extrato');
  await app.pressButton('Exportar extrato');
  await app.expectText('Planilha (CSV)');
  await app.capture('export');

  await app.pressButton('Gerar e enviar');
  await app.expectText(title);
  await app.capture('export-refused');

  await app.setOnline(false);
  await app.expectText('Para gerar o arquivo');
  await app.capture('export-offline');
});

test('printed statement', async ({ api, driver, page, sample }) => {
  const { cpf, client } = driver;
  const station = await api.control.createStation({ name: 'Posto Serra Azul' });
  const order = await authoriseFuel(driver, station, 280_000);
  await api.control.settleFuelOrder(order.id, { litresMilli: 412_380, finalCents: 255_263 });
  await api.control.reverseFuelOrder(order.id);
  const message = 'Frete de soja, Sorriso a Santos';
  await api.control.sendIncomingPix({ cpf, amountCents: 740_000, payerName: sample.name, message });

  await page.setViewportSize(A4_VIEWPORT);
  await page.setContent(await client.get('/statement/export', { format: 'html' }));
  await captureDesktopPage(page, 'printed');
});
