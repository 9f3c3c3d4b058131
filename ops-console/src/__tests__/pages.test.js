import { screen, waitFor, within } from '@testing-library/react';
import { describe, expect, test, vi } from 'vitest';

import { ADJUSTMENT, ADMIN, DRIVER, FUEL_ORDER, STATION, TICKET } from '../../test-support/records';
import { createPage, refuseWith, renderConsole } from '../../test-support/renderConsole';

const SERVER_ERROR = { status: 500, code: 'internal_error', title: 'Tivemos um problema aqui.' };

describe.each([
  ['/identity', 'GET /identity-reviews', 'Fila em dia'],
  ['/tickets', 'GET /tickets', 'Fila em dia'],
  ['/adjustments', 'GET /adjustments', 'Nenhum ajuste nesta lista'],
  ['/stations', 'GET /stations', 'Nenhum posto ainda'],
  ['/stations/station-1/prices', 'GET /stations/station-1/price-history', 'Nenhum preço ainda'],
  ['/stations/station-1/fill-ups', 'GET /stations/station-1/fill-ups', /Nenhum abastecimento/],
  ['/stations/station-1/totals', 'GET /stations/station-1/daily-totals', /Nenhum movimento/],
  ['/stations/station-1/payouts', 'GET /stations/station-1/payouts', 'Nenhum repasse ainda'],
  ['/atms', 'GET /atms', 'Nenhum caixa ainda'],
  ['/drivers', 'GET /drivers', 'Nenhum motorista ainda'],
  ['/reconciliation', 'GET /reconciliation/daily-activity', /Nenhum movimento/],
  ['/audit', 'GET /audit-entries', 'Nenhum registro ainda'],
])('%s', (path, endpoint, emptyText) => {
  const renderPage = (response) =>
    renderConsole(path, { 'GET /stations/station-1': STATION, [endpoint]: response });

  test('shows a skeleton until its empty state', async () => {
    const response = Promise.withResolvers();
    renderPage(response.promise);
    await screen.findAllByLabelText('Carregando');

    response.resolve(createPage());

    expect(await screen.findByText(emptyText)).toBeInTheDocument();
  });

  test('names an error and retries', async () => {
    const { pressButton } = renderPage(
      vi.fn(() => createPage()).mockImplementationOnce(refuseWith(SERVER_ERROR)),
    );
    await screen.findByText(SERVER_ERROR.title);

    await pressButton('Tentar de novo');

    expect(await screen.findByText(emptyText)).toBeInTheDocument();
  });
});

describe.each([
  ['Equipe', '/drivers/account-1', DRIVER.name],
  ['Pedir ajuste…', '/drivers/account-1', DRIVER.name],
  ['Trocar contato perdido…', '/drivers/account-1', DRIVER.name],
  ['Trocar chave…', '/stations/station-1', STATION.name],
  ['Registrar repasse', '/stations/station-1/payouts', STATION.name],
  ['Estornar…', '/fuel-orders/order-1', 'Pedido 4821'],
  ['Aprovar…', '/adjustments', 'Aguardando aprovação'],
])('%s', (controlText, path, pageText) => {
  const responses = {
    'GET /drivers/account-1': DRIVER,
    'GET /stations/station-1': STATION,
    'GET /fuel-orders/order-1': FUEL_ORDER,
    'GET /adjustments': createPage(ADJUSTMENT),
  };

  test('is offered to an admin', async () => {
    renderConsole(path, { ...responses, 'GET /me': ADMIN });

    expect(await screen.findByText(controlText)).toBeInTheDocument();
  });

  test('is hidden from an analyst', async () => {
    renderConsole(path, responses);
    await screen.findByText(pageText);

    expect(screen.queryByText(controlText)).not.toBeInTheDocument();
  });
});

test('the requester of an adjustment cannot approve it', async () => {
  const adjustment = { ...ADJUSTMENT, requesterId: ADMIN.id };
  renderConsole('/adjustments', { 'GET /me': ADMIN, 'GET /adjustments': createPage(adjustment) });
  await screen.findByText('Retirar…');

  expect(screen.queryByText('Aprovar…')).not.toBeInTheDocument();
});

test('markup in a message stays text', async () => {
  const description = '<img src="x"><b>Urgente</b>';
  renderConsole('/tickets/ticket-1', { 'GET /tickets/ticket-1': { ...TICKET, description } });

  expect(await screen.findByText(description)).toBeInTheDocument();
});

test('the next page keeps the filters in the URL', async () => {
  const page = { items: [STATION], nextCursor: 'second', totalCount: 2 };
  const { pressButton, getUrl } = renderConsole('/stations?status=active', {
    'GET /stations': page,
  });

  await pressButton('Próxima página');

  await screen.findByText('2–2 de 2');
  expect(getUrl()).toBe('/stations?status=active&cursor=second&offset=1');
});

test('a new filter returns to the first page', async () => {
  const { pressButton, getUrl } = renderConsole('/stations?query=serra&cursor=second&offset=30');

  await pressButton('Inativos');

  expect(getUrl()).toBe('/stations?query=serra&status=inactive');
});

test('the audit log shows a changed rate in reais and in Brasília time', async () => {
  const entry = {
    id: 'entry-1',
    action: 'station_rate_changed',
    details: { from: 10, to: 6 },
    createdAt: '2026-03-10T01:30:00Z',
  };
  renderConsole('/audit', { 'GET /audit-entries': createPage(entry) });

  const table = within(await screen.findByRole('table'));

  expect(table.getByText('Cashback: de R$ 0,10 para R$ 0,06')).toBeInTheDocument();
  expect(table.getByText('09/03/2026 às 22:30')).toBeInTheDocument();
});

test('a protocol search opens its ticket in place of the selected one', async () => {
  const { user, fillField, getUrl } = renderConsole('/tickets/ticket-9', {
    'GET /tickets': ({ protocolNumber }) =>
      protocolNumber === 100_001 ? createPage(TICKET) : createPage(),
  });

  await fillField('Número do protocolo', '100.001');
  await user.keyboard('{Enter}');

  await waitFor(() => expect(getUrl()).toBe('/tickets/ticket-1?protocol=100.001'));
  expect(screen.getByRole('searchbox')).toHaveFocus();
});
