import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures.js';
import { authoriseFuel } from '../support/fuel.js';
import { createAnalyst, createStaffMember } from '../support/staff.js';

test('a station typed by an admin gets a working key', async ({ api, opsConsole }) => {
  await opsConsole.open('/stations', await createStaffMember(api));
  await opsConsole.pressButton('Novo posto');
  const fields = {
    Nome: 'Posto Buriti Alto',
    CNPJ: '45.723.174/0001-10',
    Cidade: 'Jataí',
    UF: 'go',
    Latitude: '-17,8784',
    Longitude: '51°43\'12"O',
    'S10 (opcional)': 'R$ 6,12',
    'S500 (opcional)': '5.9',
  };
  for (const [name, text] of Object.entries(fields)) await opsConsole.fillField(name, text);

  await opsConsole.pressButton('Cadastrar posto');

  const apiKey = await opsConsole.page.getByRole('code').textContent();
  await expect(api.createClient(apiKey).get('/station/orders')).resolves.toMatchObject({
    items: [],
  });
  await opsConsole.pressButton('Já guardei');
  await opsConsole.expectText('Falta adicionar as bombas.');
  await opsConsole.expectText('R$ 6,12');
  await opsConsole.expectText('R$ 5,90');
});

test('an order that an analyst settles reaches the daily CSV', async ({
  api,
  driver,
  opsConsole,
}) => {
  const station = await api.control.createStation({ name: 'Posto Pé da Serra' });
  const order = await authoriseFuel(driver, station, 300_000);
  await api.control.startFuelOrder(order.id);
  await opsConsole.open(`/stations/${station.id}`, await createAnalyst(api));

  await opsConsole.openLink(`Pedido ${order.confirmationNumber}`);
  await opsConsole.pressButton('Concluir…');
  await opsConsole.fillField('Litros', '412,38');
  await opsConsole.fillField('Total', '2.552,63');
  await opsConsole.fillField('Motivo', 'Cupom enviado pelo gerente');
  await opsConsole.pressButton('Concluir e debitar');
  await opsConsole.expectText('Abastecimento concluído.');
  await opsConsole.openLink('Posto Pé da Serra');
  await opsConsole.openLink('Totais por dia');
  const download = opsConsole.page.waitForEvent('download');
  await opsConsole.pressButton('CSV por dia');

  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/412,380.*2552,63/);
});

test('a dialog works by keyboard and asks before it discards text', async ({ api, opsConsole }) => {
  const { keyboard } = opsConsole.page;
  await opsConsole.open('/stations', await createAnalyst(api));
  await opsConsole.getButton('Novo posto').press('Enter');
  await keyboard.type('Posto Novo');

  await keyboard.press('Enter');
  await expect(opsConsole.getField('CNPJ')).toBeFocused();
  await keyboard.press('Escape');
  await keyboard.press('Escape');
  await expect(opsConsole.getField('Nome')).toHaveValue('Posto Novo');
  await keyboard.press('Escape');
  await keyboard.press('Tab');
  await keyboard.press('Enter');

  await expect(opsConsole.getButton('Novo posto')).toBeFocused();
});
