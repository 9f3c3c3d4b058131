import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../test-support/fixtures';
import { renderScreen } from '../../../test-support/renderScreen';
import { createProblem, NETWORK_ERROR } from '../../../test-support/stubServer';

const reservation = { id: 'reservation-1', maxCents: 300_000, expiresAt: '2027-01-08T22:50:00Z' };

/** Starts a refresh, and returns the function that answers its `GET /account`. */
async function startSlowRefresh({ server, services }) {
  const response = Promise.withResolvers();
  const handleRequest = jest.fn(() => response.promise);
  server.setResponse('GET /account', handleRequest);
  const refresh = services.sync.refreshAccount();
  await waitFor(() => expect(handleRequest).toHaveBeenCalled());

  return (body) => {
    response.resolve(body);
    return act(() => refresh);
  };
}

test('becomes read-only when requests fail although the phone reports a connection', async () => {
  await renderScreen('Home', { responses: { 'GET /account': NETWORK_ERROR } });

  expect(await screen.findByText('Sem internet.')).toBeOnTheScreen();
});

test('leaves read-only mode by itself when the server recovers', async () => {
  const { server } = await renderScreen('Home', {
    responses: { 'GET /account': createProblem(500, 'internal_error') },
  });
  await screen.findByText('Estamos fora do ar.');

  server.setResponse('GET /account', buildAccount());

  expect(await screen.findByRole('button', { name: 'Pix', disabled: false })).toBeOnTheScreen();
});

test('stays writable after a gateway outage refuses one feature', async () => {
  const { services } = await renderScreen('Home', {
    responses: { 'GET /bills/lookup': createProblem(424, 'gateway_unavailable') },
  });

  await expect(services.api.get('/bills/lookup')).rejects.toMatchObject({ status: 424 });

  expect(services.stores.connection.getState().failure).toBeNull();
});

test('reopens the event stream on the return to the foreground', async () => {
  const { device, server } = await renderScreen('Home');
  await act(() => device.controls.setForeground(false));

  await act(() => device.controls.setForeground(true));

  await waitFor(() => expect(server.getRequests('GET /events')).toHaveLength(2));
});

test('ignores a balance that arrives after a newer one', async () => {
  const app = await renderScreen('Home');
  const sendOlderResponse = await startSlowRefresh(app);
  app.server.setResponse('GET /account', buildAccount({ availableCents: 7_000 }));
  await app.refreshData();

  await sendOlderResponse(buildAccount({ availableCents: 10_000 }));

  expect(screen.getByText('R$ 70,00')).toBeOnTheScreen();
});

test('ignores a balance that arrives after sign-out', async () => {
  const app = await renderScreen('Home');
  const sendResponse = await startSlowRefresh(app);
  await act(() => app.services.session.clear());

  await sendResponse(buildAccount());

  expect(app.services.stores.account.getState().account).toBeNull();
});

test('rejects a response that arrives after another driver has signed in', async () => {
  const response = Promise.withResolvers();
  const { server, services } = await renderScreen('Home', {
    responses: { 'GET /truck': () => response.promise },
  });
  const request = services.api.get('/truck');
  await waitFor(() => expect(server.getRequests('GET /truck')).toHaveLength(1));
  await act(() => services.session.signIn('other-token'));

  response.resolve({ plate: 'RTD4E19' });

  await expect(request).rejects.toMatchObject({ code: 'session_ended' });
});

test('keeps the stored account after a 200 that is not JSON', async () => {
  await renderScreen('Home', {
    account: { availableCents: 7_000 },
    responses: { 'GET /account': () => new Response('<html>Proxy</html>') },
  });

  await screen.findByText('Estamos fora do ar.');
  expect(screen.getByText('R$ 70,00')).toBeOnTheScreen();
});

test('deletes a fuel code that the server has ended', async () => {
  const { services, refreshData } = await renderScreen('Home', {
    account: { openFuelReservationId: null },
    prepareServices: ({ stores }) => stores.fuelCode.setState({ reservation }),
  });

  await refreshData();

  expect(services.stores.fuelCode.getState().reservation).toBeNull();
});

test('keeps a fuel code that is newer than the response', async () => {
  const app = await renderScreen('Home');
  const sendResponse = await startSlowRefresh(app);
  await act(() => app.services.stores.fuelCode.setState({ reservation }));

  await sendResponse(buildAccount({ openFuelReservationId: null }));

  expect(screen.getByText('Código para abastecer')).toBeOnTheScreen();
});
