import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures.js';
import { createAnalyst, STATIONS_CSV } from '../support/staff.js';

test('a corrected spreadsheet imports once', async ({ api, opsConsole }) => {
  async function correctUpload() {
    await opsConsole.openLink('Importar planilha');
    await opsConsole.uploadCsv('postos.csv', STATIONS_CSV);
    await opsConsole.selectOption('Coluna de Cidade', 'Praça');
    await opsConsole.fillField('Padrão de UF', 'MT');
    await opsConsole.pressButton('Deixar 1 linha de fora');
  }
  await opsConsole.open('/stations', await createAnalyst(api));

  await correctUpload();
  await opsConsole.pressButton('Importar 2 postos');
  await opsConsole.openLink('Ver postos');
  await opsConsole.searchFor('jatoba');

  await expect(opsConsole.page.getByRole('row', { name: /Posto Jatobá/ })).toContainText(
    /Jaciara, MT.*6,19.*Inativo/,
  );
  await correctUpload();
  await opsConsole.expectText('Nada para importar');
});

test('the template imports with no mapping', async ({ api, opsConsole }) => {
  await opsConsole.open('/atms/import', await createAnalyst(api));
  const download = opsConsole.page.waitForEvent('download');
  await opsConsole.pressButton('Baixar modelo');
  const template = await readFile(await (await download).path(), 'utf8');

  const row = 'Caixa do Anel Viário;Pátio;BR-163;120;Rondonópolis;MT;-16,45;-54,66';
  await opsConsole.uploadCsv('caixas.csv', Buffer.from(template + row));
  await opsConsole.pressButton('Importar 1 caixa');
  await opsConsole.openLink('Ver caixas');

  await expect(opsConsole.page.getByRole('row', { name: /Anel Viário/ })).toContainText(
    'BR-163, km 120',
  );
});
