import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const ROUTE = 'GET /statement/export';

function renderExport(body) {
  return renderScreen('StatementExport', { responses: { [ROUTE]: () => new Response(body) } });
}

async function exportFile({ user, device }) {
  await pressButton(user, 'Gerar e enviar');
  await waitFor(() => expect(device.controls.state.sharedItems).toHaveLength(1));
  return device.controls.state.sharedItems[0];
}

test('prints the last 30 days to a PDF by default', async () => {
  const app = await renderExport('<h1>Saídas</h1>');

  expect(await exportFile(app)).toEqual({
    fileName: 'extrato-trecho-2026-12-10-a-2027-01-08.pdf',
    html: '<h1>Saídas</h1>',
  });
});

test('a CSV keeps its byte order mark', async () => {
  const app = await renderExport('\ufeffA');

  await app.user.press(screen.getByRole('radio', { name: /Planilha/ }));

  expect([...(await exportFile(app)).content]).toEqual([0xef, 0xbb, 0xbf, 0x41]);
});

test('last month runs from its first to its last day', async () => {
  const app = await renderExport('<h1>Extrato</h1>');

  await app.user.press(screen.getByText('Últimos 30 dias'));
  await pressButton(app.user, 'Mês passado');
  await exportFile(app);

  expect(app.server.getRequests(ROUTE)[0].query).toMatchObject({
    startDate: '2026-12-01',
    endDate: '2026-12-31',
  });
});

test('shows the cause of a refusal', async () => {
  const { user } = await renderScreen('StatementExport', {
    responses: { [ROUTE]: createProblem(422, 'export_too_large', 'Escolha um período menor.') },
  });

  await pressButton(user, 'Gerar e enviar');

  expect(await screen.findByText('Escolha um período menor.')).toBeOnTheScreen();
});

test('disables the export while offline', async () => {
  await renderScreen('StatementExport', { isOnline: false });

  expect(screen.getByRole('button', { name: 'Gerar e enviar' })).toBeDisabled();
});
