import { test } from '../support/fixtures.js';

const HOUR_MS = 60 * 60 * 1000;

const RESTRICTED_ACCOUNTS = [
  { name: 'pending-review', text: 'Conta em análise.', fields: { kycStatus: 'pending_review' } },
  { name: 'rejected', text: 'Cadastro não aprovado.', fields: { kycStatus: 'rejected' } },
  { name: 'blocked', text: 'Conta bloqueada.', fields: { status: 'blocked' } },
];

function buildHistory(sample, serverTime) {
  const rows = [
    ['fuel', 'out', 'Posto Serra Azul', '412,380 L', 255_263, 2],
    ['pix_in', 'in', sample.name, '', sample.amountCents, 24],
    ['bill', 'out', 'Seguro da carreta', '', 68_940, 26],
    ['cashback', 'in', 'Posto Tuiuiú', '', 3_048, 50],
  ];
  return rows.map(([type, direction, name, description, amountCents, ageHours]) => ({
    id: type,
    type,
    direction,
    status: 'completed',
    counterparty: { name },
    description,
    amountCents,
    createdAt: new Date(Date.parse(serverTime) - ageHours * HOUR_MS).toISOString(),
  }));
}

test('first load', async ({ api, app, sample }) => {
  const restoreRequests = await app.abortRequests('GET /account');
  const releaseRequests = await app.holdRequests('GET /account');
  await app.open(await api.control.createDriver({ name: sample.name }));
  await app.page.getByLabel('Carregando').waitFor();
  await app.capture('loading');
  releaseRequests();
  await app.expectText('Sem internet');
  await app.capture('error');
  await restoreRequests();
  await app.restart();
  await app.expectText('Nenhuma movimentação ainda');
  await app.capture('empty');

  for (const { name, text, fields } of RESTRICTED_ACCOUNTS) {
    await app.editResponses('GET /account', (account) => ({ ...account, ...fields }));
    await app.restart();
    await app.expectText(text);
    await app.capture(name);
  }
});

test('with history', async ({ app, driver, sample }) => {
  await app.editResponses('GET /account', (account) => ({
    ...account,
    monthCashbackCents: 9_671,
    recentTransactions: buildHistory(sample, account.serverTime),
  }));
  await app.open(driver);
  await app.expectText('Seguro da carreta');
  await app.capture('home');
  await app.pressButton('Ocultar saldo');
  await app.capture('hidden-balance');
  await app.pressButton('Mostrar saldo');

  await app.setOnline(false);
  await app.expectText('Sem internet.');
  await app.capture('offline');
  await app.failRequests('GET /account');
  await app.setOnline(true);
  await app.expectText('Estamos fora do ar.');
  await app.capture('server-error');
});
