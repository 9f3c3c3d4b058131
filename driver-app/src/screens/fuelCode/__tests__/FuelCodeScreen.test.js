import { screen, waitFor } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { buildFuelOrder, buildReservation, TRUCK } from '../../../../test-support/fuelFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';

const RESERVATION_ROUTE = 'GET /fuel/reservations/:id';

const readStorage = (storage) => [...storage.values.values()].join();

function renderStoredCode({ stored = buildReservation(), onServer = stored, isOnline } = {}) {
  return renderScreen('FuelCode', {
    isOnline,
    account: { openFuelReservationId: stored.id },
    responses: { [RESERVATION_ROUTE]: onServer, 'GET /fuel/:id': buildFuelOrder() },
    prepareServices: ({ stores }) => stores.fuelCode.setState({ reservation: stored }),
  });
}

test('reserves the chosen amount with the PIN', async () => {
  const { user, server } = await renderScreen('FuelCode', {
    responses: {
      'GET /truck': TRUCK,
      'POST /fuel/reservations': buildReservation(),
      [RESERVATION_ROUTE]: buildReservation(),
    },
  });

  for (const name of ['Reservar um valor', 'R$ 3.000', 'Gerar código']) {
    await pressButton(user, name);
  }
  await enterPin(user, '481629');
  await screen.findByText('4821 7930 5561');

  expect(server.getRequests('POST /fuel/reservations')[0].body).toEqual({
    fuelType: 'diesel_s10',
    maxCents: 300_000,
    pin: '481629',
  });
});

test('recovers a code whose response was lost into the secure store alone', async () => {
  const { device } = await renderScreen('FuelCode', {
    account: { openFuelReservationId: 'reservation-1' },
    responses: { [RESERVATION_ROUTE]: buildReservation({ fuelCode: '482179305561' }) },
  });

  await waitFor(() => expect(readStorage(device.secureStorage)).toContain('482179305561'));
  expect(readStorage(device.storage)).not.toContain('482179305561');
});

test('shows the stored code offline', async () => {
  await renderStoredCode({ isOnline: false });

  expect(screen.getByText('4821 7930 5561')).toBeOnTheScreen();
});

test('blocks screen capture while the code shows', async () => {
  const { device } = await renderStoredCode();

  expect(device.controls.state.isCaptureBlocked).toBe(true);
});

test('hides a code whose deadline passed offline', async () => {
  const stored = buildReservation({ expiresAt: '2027-01-08T12:40:00Z' });

  await renderStoredCode({ stored, isOnline: false });

  expect(screen.getByText('O código venceu')).toBeOnTheScreen();
  expect(screen.queryByText('4821 7930 5561')).toBeNull();
});

test('cancelling deletes the code from the secure store', async () => {
  const { user, server, device } = await renderStoredCode();
  const cancelledReservation = buildReservation({ status: 'cancelled' });
  server.setResponse('POST /fuel/reservations/:id/cancel', () => {
    server.setResponse(RESERVATION_ROUTE, cancelledReservation);
    return cancelledReservation;
  });

  await pressButton(user, 'Cancelar código');
  await pressButton(user, 'Sim, cancelar');
  await screen.findByText('Código cancelado');

  expect(readStorage(device.secureStorage)).not.toContain('482179305561');
});

test('a redeemed code leads to its order', async () => {
  await renderStoredCode({
    onServer: buildReservation({ status: 'redeemed', orderId: 'order-1' }),
  });

  expect(await screen.findByRole('heading', { name: 'Bomba liberada' })).toBeOnTheScreen();
});

test('cannot reserve offline', async () => {
  await renderScreen('FuelCode', { isOnline: false });

  expect(screen.getByRole('button', { name: 'Reservar um valor' })).toBeDisabled();
});
