import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../../test-support/fixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import {
  buildFuelReceipt,
  buildReceipt,
  buildRecentReceipts,
} from '../../../../test-support/statementFixtures';
import { createProblem } from '../../../../test-support/stubServer';

const ROUTE = 'GET /transactions/:id';
const RECENT_ROUTE = 'GET /receipts/recent';
const params = { transactionId: 'transaction-1' };

async function renderReceipt(receipt) {
  const app = await renderScreen('Receipt', { params, responses: { [ROUTE]: receipt } });
  await screen.findByText('Tarifa');
  return app;
}

async function renderStoredReceipt(receipt) {
  const app = await renderScreen('Receipt', {
    params,
    account: { recentTransactions: [receipt] },
    responses: {
      [ROUTE]: createProblem(429, 'rate_limited'),
      [RECENT_ROUTE]: buildRecentReceipts([receipt]),
    },
  });
  await screen.findByText('Tarifa');
  return app;
}

const getRow = (label) => screen.getByText(label).parent;

test('a PIX shows both parties, the time to the second, the fee and its identifier', async () => {
  const endToEndId = 'E99999001202701081212aB3dE5gH7jK';
  await renderReceipt(buildReceipt({ endToEndId, createdAt: '2027-01-08T12:12:34Z' }));

  expect(getRow('Para')).toHaveTextContent(/Borracharia 163.*0001-95 · Banco do Brasil/);
  expect(getRow('Pago por')).toHaveTextContent(/Marta Oliveira Prado.*982\.247-\*\* · Trecho/);
  expect(getRow('Tarifa')).toHaveTextContent(/R\$ 0,00/);
  expect(screen.getByText('08/01/2027 às 09:12:34 (Brasília)')).toBeOnTheScreen();
  expect(screen.getByText(`ID ${endToEndId}`)).toBeOnTheScreen();
});

test('shares the receipt as an image', async () => {
  const { user, device } = await renderReceipt(buildReceipt({ createdAt: '2027-01-08T12:12:34Z' }));

  await pressButton(user, 'Compartilhar');

  const expected = [{ fileName: 'comprovante-2027-01-08-091234.png' }];
  await waitFor(() => expect(device.controls.state.sharedItems).toEqual(expected));
});

test.each(['pending', 'failed'])('a %s payment cannot be shared', async (status) => {
  await renderReceipt(buildReceipt({ status }));

  expect(screen.queryByRole('button', { name: 'Compartilhar' })).toBeNull();
});

test('a pending payment becomes paid on the next event', async () => {
  const { server, refreshData } = await renderReceipt(buildReceipt({ status: 'pending' }));
  server.setResponse(ROUTE, buildReceipt({ status: 'completed' }));

  await refreshData();

  expect(await screen.findByText('Pago')).toBeOnTheScreen();
});

test('a failed payment states its cause', async () => {
  await renderReceipt(buildReceipt({ status: 'failed', failureReason: 'Conta encerrada.' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/voltou para o seu saldo. Conta encerrada./);
});

test('a fill-up shows its litres, price per litre and pending cashback', async () => {
  await renderReceipt(
    buildFuelReceipt({ litresMilli: 120_500, pricePerLitreCents: 622, cashbackCents: 1_205 }),
  );

  expect(getRow('Litros')).toHaveTextContent(/120,500 L/);
  expect(getRow('Preço por litro')).toHaveTextContent(/R\$ 6,22/);
  expect(getRow('R$ 12,05 de cashback')).toHaveTextContent(/Pendente/);
});

test('a diesel fill-up links to its odometer reading', async () => {
  const { user, getCurrentRoute } = await renderReceipt(buildFuelReceipt({ orderId: 'order-7' }));

  await user.press(screen.getByText('Anotar quilometragem'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Odometer', params: { orderId: 'order-7' } });
});

test('a refund links to the original receipt', async () => {
  const refund = buildReceipt({ type: 'refund', originalTransactionId: 'transaction-0' });
  const { user, getCurrentRoute } = await renderReceipt(refund);

  await user.press(screen.getByText('Ver o comprovante original'));

  expect(getCurrentRoute().params).toEqual({ transactionId: 'transaction-0' });
});

test('a reversed fill-up says that its cashback was cancelled', async () => {
  await renderReceipt(buildFuelReceipt({ cashbackStatus: 'cancelled' }, { status: 'reversed' }));

  expect(screen.getByText(/foi cancelado com o estorno/)).toBeOnTheScreen();
});

test('a refundable PIX offers the refund', async () => {
  await renderReceipt(buildReceipt({ type: 'pix_in', direction: 'in', refundableCents: 5_000 }));

  expect(screen.getByRole('button', { name: /Devolver/ })).toHaveTextContent(/Até R\$ 50,00/);
});

test('a fully refunded PIX offers no refund', async () => {
  await renderReceipt(buildReceipt({ type: 'pix_in', direction: 'in', refundableCents: 0 }));

  expect(screen.queryByRole('button', { name: /Devolver/ })).toBeNull();
});

test('a receipt that is not stored asks for signal while offline', async () => {
  await renderScreen('Receipt', { params, isOnline: false });

  expect(await screen.findByText('Tente de novo quando o sinal voltar.')).toBeOnTheScreen();
});

test('the stored receipts follow a status change on Home', async () => {
  const { server, refreshData } = await renderStoredReceipt(buildReceipt({ status: 'pending' }));
  const completed = buildReceipt({ status: 'completed' });
  server.setResponse('GET /account', buildAccount({ recentTransactions: [completed] }));
  server.setResponse(RECENT_ROUTE, buildRecentReceipts([completed]));

  await refreshData();

  expect(await screen.findByText('Pago')).toBeOnTheScreen();
});

test('the stored receipts are not downloaded again while Home is unchanged', async () => {
  const { server, refreshData } = await renderStoredReceipt(buildReceipt());
  const requestCount = server.getRequests(RECENT_ROUTE).length;

  await refreshData();

  expect(server.getRequests(RECENT_ROUTE)).toHaveLength(requestCount);
});
