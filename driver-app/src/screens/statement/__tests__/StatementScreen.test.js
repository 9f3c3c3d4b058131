import { fireEvent, screen } from '@testing-library/react-native';

import { buildTransaction } from '../../../../test-support/fixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import {
  buildReceipt,
  buildRecentReceipts,
  buildStatementPage,
} from '../../../../test-support/statementFixtures';
import { createProblem, NO_RESPONSE } from '../../../../test-support/stubServer';

const ROUTE = 'GET /transactions';
const EMPTY_PAGE = buildStatementPage([]);

function renderStatement(response, otherResponses) {
  return renderScreen('Statement', { responses: { [ROUTE]: response, ...otherResponses } });
}

function buildPayment(name, overrides) {
  return buildTransaction({ id: name, counterparty: { name }, ...overrides });
}

async function typePeriod(user, startText, endText) {
  await pressButton(user, 'Buscar');
  await pressButton(user, 'Período');
  await user.paste(screen.getAllByPlaceholderText('dd/mm/aaaa')[0], startText);
  await user.paste(screen.getByLabelText('Fim'), endText);
  await pressButton(user, 'Usar estas datas');
}

test('groups rows by Brasília day, under the closing balance', async () => {
  const items = [
    buildPayment('Ana', { createdAt: '2027-01-08T03:00:00Z' }),
    buildPayment('Bia', { createdAt: '2027-01-08T02:59:00Z' }),
    buildPayment('Caio', { createdAt: '2027-01-07T12:00:00Z' }),
  ];
  const days = [
    { date: '2027-01-08', closingBalanceCents: 0 },
    { date: '2027-01-07', closingBalanceCents: 18_000 },
  ];

  await renderStatement(buildStatementPage(items, { days }));

  await screen.findByText('Ana');
  const texts = screen.getAllByText(/^(Hoje|Ontem|Saldo R.*|Ana|Bia|Caio)$/);
  expect(texts.map((text) => text.props.children).join(', ')).toMatch(
    /^Hoje, Saldo R\$\s0,00, Ana, Ontem, Saldo R\$\s180,00, Bia, Caio$/,
  );
});

test('a row opens its receipt', async () => {
  const { user, getCurrentRoute } = await renderStatement(
    buildStatementPage([buildPayment('Ana', { id: 'pix-1' })]),
  );

  await user.press(await screen.findByText('Ana'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Receipt', params: { transactionId: 'pix-1' } });
});

test('shows a skeleton while loading', async () => {
  await renderStatement(NO_RESPONSE);

  expect(screen.getByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();
});

test('the empty cashback tab says how to earn cashback', async () => {
  const { user } = await renderStatement(({ query }) =>
    query.filter === 'cashback' ? EMPTY_PAGE : buildStatementPage([buildPayment('Ana')]),
  );

  await user.press(screen.getAllByRole('tab', { name: 'Cashback' })[0]);

  expect(await screen.findByText('Nenhum cashback ainda')).toBeOnTheScreen();
});

test('retries after an error', async () => {
  const { user, server } = await renderStatement(createProblem(429, 'rate_limited'));
  const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });
  server.setResponse(ROUTE, buildStatementPage([buildPayment('Ana')]));

  await user.press(retryButton);

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await renderStatement(({ query }) =>
    query.cursor === 'page-2'
      ? buildStatementPage([buildPayment('Bia')])
      : buildStatementPage([buildPayment('Ana')], { nextCursor: 'page-2' }),
  );

  await fireEvent(await screen.findByText('Ana'), 'endReached');

  expect(await screen.findByText('Bia')).toBeOnTheScreen();
});

test('renders under 100 of 5,000 rows', async () => {
  const items = Array.from({ length: 5_000 }, (_, index) => buildPayment(`Loja ${index}`));

  await renderStatement(buildStatementPage(items));

  expect((await screen.findAllByText(/^Loja/)).length).toBeLessThan(100);
});

test('sends the typed search to the server', async () => {
  const { user, server } = await renderStatement(EMPTY_PAGE);

  await pressButton(user, 'Buscar');
  await user.paste(screen.getByRole('searchbox'), 'R$ 180 ');

  await screen.findByText('Nada encontrado');
  expect(server.getRequests(ROUTE).at(-1).query).toEqual({ filter: 'all', query: 'R$ 180' });
});

test('accepts a period typed with short days, months and years', async () => {
  const { user, server } = await renderStatement(EMPTY_PAGE);

  await typePeriod(user, '1/12/26', '5.1.2027');

  await screen.findByText('Nada encontrado');
  expect(server.getRequests(ROUTE).at(-1).query).toMatchObject({
    startDate: '2026-12-01',
    endDate: '2027-01-05',
  });
});

test('refuses a period that ends before it starts', async () => {
  const { user } = await renderStatement(EMPTY_PAGE);

  await typePeriod(user, '05/01/2027', '04/01/2027');

  expect(await screen.findByText('O fim não pode ser antes do início.')).toBeOnTheScreen();
});

test('filters the stored page while offline', async () => {
  const receipts = [buildPayment('Ana'), buildPayment('Bia', { direction: 'in' })].map(
    buildReceipt,
  );
  const { user, setOnline } = await renderStatement(NO_RESPONSE, {
    'GET /receipts/recent': buildRecentReceipts(receipts),
  });
  await screen.findByText('Ana');
  await setOnline(false);

  await user.press(screen.getByRole('tab', { name: 'Entradas' }));

  expect(screen.getByText('Bia')).toBeOnTheScreen();
  expect(screen.queryByText('Ana')).toBeNull();
});
