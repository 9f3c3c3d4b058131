import { test } from '../support/fixtures.js';
import { authoriseFuel, createStations } from '../support/fuel.js';
import { createAnalyst, createStaffMember, STATIONS_CSV } from '../support/staff.js';

test.use({ hasOwnServer: true });

const getPastInstant = (hourCount) => new Date(Date.now() - hourCount * 3_600_000).toISOString();

/** Liveness follows the real clock, so these conditions are set in the response. */
const STATION_CONDITIONS = {
  'Posto Três Pontes': { isPriceStale: true, dieselS10UpdatedAt: getPastInstant(9 * 24) },
  'Posto Tuiuiú': { isOnline: false, lastPolledAt: getPastInstant(2) },
};

test('station list and form', async ({ api, driver, opsConsole }) => {
  const [station] = await createStations(api);
  const order = await authoriseFuel(driver, station, 300_000);
  await api.control.settleFuelOrder(order.id, { litresMilli: 412_380 });
  await opsConsole.editResponses('GET /staff/stations', (page) => ({
    ...page,
    items: page.items.map((item) => ({ ...item, ...STATION_CONDITIONS[item.name] })),
  }));
  await opsConsole.open('/stations', await createAnalyst(api));
  await opsConsole.capture('stations');
  await opsConsole.searchFor('BR-999');
  await opsConsole.expectText('Nada encontrado');
  await opsConsole.capture('stations-no-results');

  await opsConsole.pressButton('Novo posto');
  const fields = {
    Nome: 'Posto Pé da Serra',
    CNPJ: '45.723.174/0001-10',
    Cidade: 'Cubatão',
    UF: 'SP',
    Latitude: '-23,8911',
    Longitude: '-464240',
    'S10 (opcional)': '6,899',
  };
  for (const [name, text] of Object.entries(fields)) await opsConsole.fillField(name, text);
  await opsConsole.pressButton('Cadastrar posto');
  await opsConsole.expectText('Use no máximo dois números');
  await opsConsole.capture('station-new-invalid');
  await opsConsole.fillField('Longitude', '-46,4240');
  await opsConsole.fillField('S10 (opcional)', '');
  await opsConsole.pressButton('Cadastrar posto');
  await opsConsole.expectText('Falta informar os dois preços');
  await opsConsole.capture('station-inactive');
  const stationPath = new URL(opsConsole.page.url()).pathname.replace('/console', '');
  for (const tabName of ['prices', 'pumps', 'fill-ups', 'totals', 'payouts', 'qr-sheet']) {
    await opsConsole.open(`${stationPath}/${tabName}`);
    await opsConsole.capture(`station-${tabName}-empty`);
  }
});

test('station', async ({ api, driver, opsConsole }) => {
  const [[station], admin] = [await createStations(api), await createStaffMember(api)];
  const stationPath = `/stations/${station.id}`;
  for (const litresMilli of [412_380, 120_500]) {
    const order = await authoriseFuel(driver, station, 300_000);
    await api.control.settleFuelOrder(order.id, { litresMilli });
  }
  await api.control.startFuelOrder((await authoriseFuel(driver, station, 80_000)).id);
  await admin.client.put(`/staff${stationPath}/prices`, { cashbackCentsPerLitre: 8 });
  await admin.client.post(`/staff${stationPath}/payouts`, {
    amountCents: 200_000,
    reference: 'TED-48211907',
  });

  async function captureTab(tabName) {
    await opsConsole.open(`${stationPath}/${tabName}`, admin);
    await opsConsole.capture(`station-${tabName}`);
  }
  await captureTab('prices');
  await opsConsole.captureDialog('Alterar preços', 'station-prices-form');
  await opsConsole.captureDialog('Alterar cashback', 'station-cashback-form');
  await captureTab('pumps');
  await opsConsole.captureDialog('Nova bomba', 'station-pump-form');
  await captureTab('fill-ups');
  await captureTab('totals');
  await captureTab('payouts');
  await opsConsole.captureDialog('Registrar repasse', 'station-payout-form');
  await captureTab('qr-sheet');

  await opsConsole.open(stationPath);
  await opsConsole.capture('station');
  await opsConsole.captureDialog('Editar', 'station-edit');
  await opsConsole.pressButton('Trocar chave…');
  await opsConsole.fillField('Motivo', 'O posto trocou de sistema');
  await opsConsole.pressButton('Trocar chave');
  await opsConsole.expectText('Copie agora');
  await opsConsole.capture('station-api-key');
  await opsConsole.pressButton('Já guardei');
  await opsConsole.openLink(/^Pedido/);
  await opsConsole.captureDialog('Concluir…', 'fuel-order-settlement');
  await opsConsole.capture('fuel-order');
});

test('ATMs and import', async ({ api, opsConsole }) => {
  await api.control.createAtm({
    name: 'Caixa 24h Posto Serra Azul',
    address: 'Loja de conveniência',
  });
  await api.control.createAtm({
    name: 'Caixa 24h Mercado Bom Caminho',
    address: 'Avenida dos Ipês, 1450',
  });
  await opsConsole.open('/atms', await createAnalyst(api));
  await opsConsole.capture('atms');
  await opsConsole.captureDialog('Editar', 'atm-edit');

  await opsConsole.open('/stations/import');
  await opsConsole.capture('import-file');
  await opsConsole.uploadCsv('vazia.csv', Buffer.from('\r\n'));
  await opsConsole.page.getByRole('alert').waitFor();
  await opsConsole.capture('import-unreadable');
  await opsConsole.uploadCsv('postos-janeiro.csv', STATIONS_CSV);
  await opsConsole.expectText('Faltam colunas obrigatórias');
  await opsConsole.capture('import-errors');
  await opsConsole.selectOption('Coluna de Cidade', 'Praça');
  await opsConsole.fillField('Padrão de UF', 'MT');
  await opsConsole.pressButton('Deixar 1 linha de fora');
  await opsConsole.expectText('Pronta para importar');
  await opsConsole.capture('import-ready');
  const releaseRequests = await opsConsole.holdRequests('POST /staff/imports/stations');
  await opsConsole.pressButton('Importar 2 postos');
  await opsConsole.capture('import-progress');
  releaseRequests();
  await opsConsole.expectText('Importação concluída');
  await opsConsole.capture('import-result');
});
