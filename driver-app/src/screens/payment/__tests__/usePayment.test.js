import { act, screen, waitFor } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { pressBeforeRender } from '../../../../test-support/pressBeforeRender';
import { pressButton } from '../../../../test-support/pressButton';
import { readStoredText } from '../../../../test-support/readStoredText';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem, NETWORK_ERROR, NO_RESPONSE } from '../../../../test-support/stubServer';

jest.mock('../paymentRoutes', () => [
  ...jest.requireActual('../paymentRoutes').default,
  ...jest.requireActual('../../../../test-support/samplePaymentRoutes').default,
]);

const RESOLVE_ROUTE = 'POST /idempotency-keys/:key/resolve';
const COMPLETED = { state: 'completed', responseStatus: 200, responseBody: { id: 'payment-1' } };

async function submitPayment(paymentResponse, resolution = NETWORK_ERROR) {
  const app = await renderScreen('SamplePayment', {
    responses: { 'POST /payments': paymentResponse, [RESOLVE_ROUTE]: resolution },
  });
  await pressButton(app.user, 'Confirmar');
  await enterPin(app.user, '481629');
  await waitFor(() => expect(app.server.getRequests('POST /payments')).toHaveLength(1));
  return app;
}

test('replaces the payment form with its result', async () => {
  const { navigation } = await submitPayment({ id: 'payment-1' });

  await screen.findByText('Resultado payment-1');
  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual([
    'Tabs',
    'SampleResult',
  ]);
});

test('stores the idempotency key, and not the PIN, while the request is in flight', async () => {
  const { device, server } = await submitPayment(NO_RESPONSE);

  const [{ headers }] = server.getRequests('POST /payments');
  expect(readStoredText(device)).toContain(headers['idempotency-key']);
  expect(readStoredText(device)).not.toContain('"481629"');
});

test('pays once when the last digit is pressed twice before a render', async () => {
  const { user, services } = await renderScreen('SamplePayment', {
    responses: { 'POST /payments': NO_RESPONSE },
  });
  await pressButton(user, 'Confirmar');
  await enterPin(user, '48162');

  await pressBeforeRender('99');

  expect(services.stores.payments.getState().attempts).toHaveLength(1);
});

test('keeps every digit of a PIN that is pressed before a render', async () => {
  const { user, server } = await renderScreen('SamplePayment');
  await pressButton(user, 'Confirmar');

  await pressBeforeRender('481629');

  await waitFor(() =>
    expect(server.getRequests('POST /payments')).toMatchObject([{ body: { pin: '481629' } }]),
  );
});

test('cannot repeat a payment whose outcome is unknown', async () => {
  const inFlight = createProblem(409, 'idempotency_key_in_flight');
  const { user, navigation } = await submitPayment(inFlight, inFlight);
  await pressButton(user, 'Voltar ao início');

  await act(() => navigation.navigate('SamplePayment'));

  expect(screen.getByText('Um pagamento igual ainda está processando.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirmar' })).toBeDisabled();
});

test('opens the result although a screen under the form has unsaved changes', async () => {
  const { user, navigation } = await renderScreen('SampleDraft', {
    responses: { 'POST /payments': { id: 'payment-1' } },
  });
  await act(() => navigation.navigate('SamplePayment'));
  await pressButton(user, 'Confirmar');

  await enterPin(user, '481629');

  expect(await screen.findByText('Resultado payment-1')).toBeOnTheScreen();
});

test('removes the sheet while a tapped notification covers its screen', async () => {
  const { user, device } = await renderScreen('SamplePayment');
  await pressButton(user, 'Confirmar');

  await act(() => device.controls.tapNotification({ subjectType: 'security' }));

  expect(screen.queryByText('Digite sua senha', { includeHiddenElements: true })).toBeNull();
});

test('sends nothing when the attempt cannot be stored', async () => {
  const { user, device, server } = await renderScreen('SamplePayment');
  await pressButton(user, 'Confirmar');
  const { setItem } = device.storage;
  device.storage.setItem = (key, value) =>
    key === 'payments' ? Promise.reject(new Error('disk is full')) : setItem(key, value);

  await enterPin(user, '481629');

  expect(await screen.findByText(/Confira se há espaço no celular/)).toBeOnTheScreen();
  expect(server.getRequests('POST /payments')).toEqual([]);
});

test('keeps the sheet open after an incorrect PIN', async () => {
  await submitPayment(createProblem(422, 'incorrect_pin', '', { remainingAttempts: 2 }));

  expect(await screen.findByText(/Restam 2 tentativas/)).toBeOnTheScreen();
  expect(screen.getByText('Digite sua senha')).toBeOnTheScreen();
});

test('shows a refusal on the form and forgets the attempt', async () => {
  const { services } = await submitPayment(
    createProblem(422, 'insufficient_funds', 'Saldo insuficiente'),
  );

  expect(await screen.findByText('Saldo insuficiente')).toBeOnTheScreen();
  expect(services.stores.payments.getState().attempts).toEqual([]);
});

test('opens PIN recovery from the sheet', async () => {
  const { user, getCurrentRoute } = await renderScreen('SamplePayment');
  await pressButton(user, 'Confirmar');

  await pressButton(user, 'Esqueci minha senha');

  expect(getCurrentRoute().name).toBe('PinRecovery');
});

test('cannot start while offline', async () => {
  await renderScreen('SamplePayment', { isOnline: false });

  expect(screen.getByRole('button', { name: 'Confirmar' })).toBeDisabled();
});

test.each([
  ['a transport error', NETWORK_ERROR],
  ['a 5xx', createProblem(500, 'internal_error')],
  ['idempotency_key_in_flight', createProblem(409, 'idempotency_key_in_flight')],
  ['a 429, which may answer a resent copy', createProblem(429, 'rate_limited')],
  ['a 200 that is not JSON', () => new Response('<html>Proxy</html>')],
])('shows "Processando" after %s', async (_cause, response) => {
  await submitPayment(response);

  expect(await screen.findByRole('heading', { name: 'Processando' })).toBeOnTheScreen();
});

test('shows the result of a lost response without paying again', async () => {
  const { server } = await submitPayment(NETWORK_ERROR, COMPLETED);

  await screen.findByText('Resultado payment-1');
  expect(server.getRequests('POST /payments')).toHaveLength(1);
});

test('says that nothing was paid once the key is voided', async () => {
  await submitPayment(NETWORK_ERROR, { state: 'voided' });

  expect(await screen.findByText('Nada saiu da sua conta.')).toBeOnTheScreen();
});

test('shows a refusal whose response was lost', async () => {
  const responseBody = { title: 'Saldo insuficiente' };

  await submitPayment(NETWORK_ERROR, { state: 'completed', responseStatus: 422, responseBody });

  expect(await screen.findByText('Saldo insuficiente')).toBeOnTheScreen();
});

test('lists an unknown payment on Home', async () => {
  const { user } = await submitPayment(NETWORK_ERROR);

  await pressButton(user, 'Voltar ao início');

  expect(await screen.findByText('R$ 180,00 · Pix para Borracharia 163')).toBeOnTheScreen();
});

test('resolves the same key after the app is killed during the request', async () => {
  const { server, restart } = await submitPayment(NO_RESPONSE, COMPLETED);
  const [{ headers }] = server.getRequests('POST /payments');

  await restart();

  await screen.findByText('Resultado payment-1');
  expect(server.getRequests(RESOLVE_ROUTE)[0].path).toContain(headers['idempotency-key']);
});

test('shows an outcome that arrived on Home once, at the next launch', async () => {
  const { user, server, refreshData, restart } = await submitPayment(NETWORK_ERROR);
  await pressButton(user, 'Voltar ao início');
  server.setResponse(RESOLVE_ROUTE, COMPLETED);
  await refreshData();

  await restart();
  await screen.findByText('Resultado payment-1');
  await restart();

  expect(await screen.findByText('Saldo disponível')).toBeOnTheScreen();
});
