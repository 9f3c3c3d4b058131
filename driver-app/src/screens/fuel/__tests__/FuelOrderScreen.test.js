import { screen, waitFor } from '@testing-library/react-native';

import { buildFuelOrder } from '../../../../test-support/fuelFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

function renderFuelOrder(overrides, options) {
  return renderScreen('FuelOrder', {
    params: { orderId: 'order-1' },
    responses: { 'GET /fuel/:id': buildFuelOrder(overrides) },
    ...options,
  });
}

async function cancelOrder(user) {
  await pressButton(user, 'Cancelar abastecimento');
  await pressButton(user, 'Sim, cancelar');
}

test('shows the confirmation number for the attendant', async () => {
  await renderFuelOrder({ confirmationNumber: '0427' });

  expect(await screen.findByText('0427')).toBeOnTheScreen();
});

test("counts down from the server's time", async () => {
  await renderFuelOrder(
    { expiresAt: '2027-01-08T13:01:00Z' },
    { account: { serverTime: '2027-01-08T12:41:01Z' } },
  );

  expect(await screen.findByRole('timer')).toHaveTextContent(/19:\d\d/);
});

test('a dispensing order cannot be cancelled', async () => {
  await renderFuelOrder({ status: 'dispensing' });
  await screen.findByRole('heading', { name: 'Abastecendo' });

  expect(screen.queryByRole('button', { name: 'Cancelar abastecimento' })).toBeNull();
});

test('cancelling confirms that the hold was released', async () => {
  const { user, server } = await renderFuelOrder();
  const cancelledOrder = buildFuelOrder({ status: 'cancelled', maxCents: 80_000 });
  server.setResponse('POST /fuel/:id/cancel', () => {
    server.setResponse('GET /fuel/:id', cancelledOrder);
    return cancelledOrder;
  });

  await cancelOrder(user);

  expect(await screen.findByText(/R\$ 800,00 já voltou para o seu saldo/)).toBeOnTheScreen();
});

test('a cancellation that loses to the pump start shows the dispensing order', async () => {
  const { user, server } = await renderFuelOrder();
  server.setResponse('POST /fuel/:id/cancel', () => {
    server.setResponse('GET /fuel/:id', buildFuelOrder({ status: 'dispensing' }));
    return createProblem(409, 'invalid_order_status')();
  });

  await cancelOrder(user);

  expect(await screen.findByRole('heading', { name: 'Abastecendo' })).toBeOnTheScreen();
});

test('says that the station cancelled the order', async () => {
  await renderFuelOrder({ status: 'cancelled', endedBy: 'station' });

  expect(await screen.findByText(/O posto cancelou este pedido/)).toBeOnTheScreen();
});

test('opens the receipt at settlement', async () => {
  const { server, refreshData, getCurrentRoute } = await renderFuelOrder();
  await screen.findByRole('heading', { name: 'Bomba liberada' });

  const transactionId = 'transaction-7';
  server.setResponse('GET /fuel/:id', buildFuelOrder({ status: 'settled', transactionId }));
  await refreshData();

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'Receipt', params: { transactionId } }),
  );
});

test("opens offline from the account's open orders", async () => {
  await renderFuelOrder({}, { isOnline: false, account: { openFuelOrders: [buildFuelOrder()] } });

  expect(screen.getByRole('heading', { name: 'Bomba liberada' })).toBeOnTheScreen();
});

test('claims neither release nor expiry when the deadline passes offline', async () => {
  const order = buildFuelOrder({ expiresAt: '2027-01-08T12:40:00Z' });

  await renderFuelOrder({}, { isOnline: false, account: { openFuelOrders: [order] } });

  expect(screen.getByRole('heading', { name: 'Conferindo o pedido' })).toBeOnTheScreen();
});
