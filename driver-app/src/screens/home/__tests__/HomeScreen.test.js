import { screen } from '@testing-library/react-native';

import { buildAccount, buildTransaction } from '../../../../test-support/fixtures';
import { getEnabledHomeActions, HOME_ACTION_LABELS } from '../../../../test-support/homeActions';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem, NO_RESPONSE } from '../../../../test-support/stubServer';

function storeFuelCode(expiresAt) {
  const reservation = { id: 'reservation-1', maxCents: 300_000, expiresAt };
  return ({ stores }) => stores.fuelCode.setState({ reservation });
}

test('shows the available balance above the held amount', async () => {
  await renderScreen('Home', {
    account: { balanceCents: 100_000, heldCents: 80_000, availableCents: 20_000 },
  });

  expect(screen.getByText('R$ 200,00')).toBeOnTheScreen();
  expect(screen.getByText('R$ 800,00 reservado')).toBeOnTheScreen();
});

test('enables every action for an approved account', async () => {
  await renderScreen('Home');

  expect(getEnabledHomeActions()).toEqual(HOME_ACTION_LABELS);
});

test('hiding the balance hides every amount', async () => {
  const { user } = await renderScreen('Home', {
    account: { heldCents: 300_000, recentTransactions: [buildTransaction()] },
    isOnline: false,
    prepareServices: storeFuelCode('2027-01-08T22:50:00Z'),
  });

  await pressButton(user, 'Ocultar saldo');

  expect(screen.queryAllByText(/\d,\d\d/)).toEqual([]);
});

test('shows the time of a transaction from today and the day of an older one', async () => {
  const recentTransactions = [
    buildTransaction({ id: 'today', createdAt: '2027-01-08T03:10:00Z' }),
    buildTransaction({ id: 'yesterday', createdAt: '2027-01-08T02:50:00Z' }),
  ];

  await renderScreen('Home', { account: { recentTransactions } });

  expect(screen.getByText('Pix · 00:10')).toBeOnTheScreen();
  expect(screen.getByText('Pix · ontem')).toBeOnTheScreen();
});

test('says how to start when there are no transactions', async () => {
  await renderScreen('Home', { account: { recentTransactions: [] } });

  expect(screen.getByText('Receba um Pix para colocar dinheiro na conta.')).toBeOnTheScreen();
});

test.each([
  ['Conta em análise.', { kycStatus: 'pending_review' }],
  ['Cadastro não aprovado.', { kycStatus: 'rejected' }],
  ['Conta bloqueada.', { status: 'blocked' }],
])('disables the actions with the reason "%s"', async (reason, account) => {
  await renderScreen('Home', { account });

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(getEnabledHomeActions()).toEqual([]);
});

test.each([
  ['Senha bloqueada por 30 minutos.', { pinLockedUntil: '2027-01-08T13:00:00Z' }],
  ['Senha bloqueada.', { isPinRecoveryRequired: true }],
])('enables only the card and the ATMs with the reason "%s"', async (reason, account) => {
  await renderScreen('Home', { account });

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(getEnabledHomeActions()).toEqual(['Cartão', 'Sacar']);
});

test('ignores a PIN lock that has ended', async () => {
  await renderScreen('Home', { account: { pinLockedUntil: '2027-01-08T12:40:00Z' } });

  expect(getEnabledHomeActions()).toEqual(HOME_ACTION_LABELS);
});

test('shows the time of the cached balance and disables the actions while offline', async () => {
  await renderScreen('Home', { account: { serverTime: '2027-01-08T10:52:00Z' }, isOnline: false });

  expect(screen.getByText('Atualizado hoje às 07:52')).toBeOnTheScreen();
  expect(getEnabledHomeActions()).toEqual([]);
});

test('becomes read-only after a 5xx', async () => {
  await renderScreen('Home', {
    responses: { 'GET /account': createProblem(500, 'internal_error') },
  });

  expect(await screen.findByText('Estamos fora do ar.')).toBeOnTheScreen();
  expect(getEnabledHomeActions()).toEqual([]);
});

test('refreshes the balance when the connection returns', async () => {
  const { server, setOnline } = await renderScreen('Home', { isOnline: false });
  server.setResponse('GET /account', buildAccount({ availableCents: 12_345 }));

  await setOnline(true);

  expect(await screen.findByText('R$ 123,45')).toBeOnTheScreen();
});

test('shows a skeleton until the first response', async () => {
  await renderScreen('Home', { account: null, responses: { 'GET /account': NO_RESPONSE } });

  expect(screen.getByLabelText('Carregando')).toBeOnTheScreen();
});

test('offers a retry when offline with nothing cached', async () => {
  await renderScreen('Home', { account: null, isOnline: false });

  expect(screen.getByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
});

test('marks the bell while a notification is unread', async () => {
  await renderScreen('Home', { account: { hasUnreadNotifications: true } });

  expect(screen.getByRole('button', { name: 'Notificações, há novas' })).toBeOnTheScreen();
});

test('links to the stored fuel code while offline', async () => {
  await renderScreen('Home', {
    isOnline: false,
    prepareServices: storeFuelCode('2027-01-08T22:50:00Z'),
  });

  expect(screen.getByText('R$ 3.000,00 reservados até 19:50')).toBeOnTheScreen();
});

test('omits a fuel code that has expired', async () => {
  await renderScreen('Home', {
    isOnline: false,
    prepareServices: storeFuelCode('2027-01-08T12:00:00Z'),
  });

  expect(screen.queryByText('Código para abastecer')).not.toBeOnTheScreen();
});

test('links to a fuel code that this phone has not stored yet', async () => {
  await renderScreen('Home', { account: { openFuelReservationId: 'reservation-1' } });

  expect(screen.getByRole('button', { name: /Código para abastecer/ })).toBeOnTheScreen();
});

test('shows an open fuel order after a restart without signal', async () => {
  const order = {
    id: 'order-1',
    status: 'authorised',
    station: { name: 'Posto Serra Azul' },
    pumpNumber: 4,
  };
  const { restart } = await renderScreen('Home', {
    account: { openFuelOrders: [order] },
    isOnline: false,
  });

  await restart();

  expect(await screen.findByText('Posto Serra Azul · bomba 4')).toBeOnTheScreen();
});
