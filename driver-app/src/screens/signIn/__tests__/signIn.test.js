import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { fillField } from '../../../../test-support/fillField';
import { verifyContact } from '../../../../test-support/onboardingSteps';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem, NETWORK_ERROR, NO_RESPONSE } from '../../../../test-support/stubServer';

const PIN_PROMPT = 'Digite sua senha de 6 números';
const VERIFIED_SIGN_IN = { token: 'limited-token', nextStep: 'pin' };

async function startSignIn(responses) {
  const app = await renderScreen('Welcome', {
    isSignedIn: false,
    responses: {
      'GET /health': null,
      'POST /auth/code': null,
      'POST /auth/verify': VERIFIED_SIGN_IN,
      'POST /auth/pin': { token: 'full-token' },
      ...responses,
    },
  });
  await pressButton(app.user, 'Entrar');
  return app;
}

async function enterContactAndCode(responses) {
  const app = await startSignIn(responses);
  await verifyContact(app.user, { label: 'Celular ou e-mail', contact: '66990000142' });
  return app;
}

async function signIn(responses) {
  const app = await enterContactAndCode(responses);
  await enterPin(app.user, '481629');
  return app;
}

test('shows no error when the empty contact field loses focus', async () => {
  await startSignIn();

  await fireEvent(await screen.findByLabelText('Celular ou e-mail'), 'blur');

  expect(screen.queryByText('Digite seu celular ou seu e-mail.')).not.toBeOnTheScreen();
});

test('closes the keyboard before the code screen opens', async () => {
  const { user } = await startSignIn({ 'POST /auth/code': NO_RESPONSE });
  await fillField(user, 'Celular ou e-mail', '66990000142');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(user, 'Receber código');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('opens Home after the contact, the code and the PIN', async () => {
  const { server } = await signIn();

  expect(await screen.findByText('Saldo disponível')).toBeOnTheScreen();
  expect(server.getRequests('GET /account')[0].headers.authorization).toBe('Bearer full-token');
});

test('keeps the token in the secure store alone', async () => {
  const { device } = await signIn();
  await screen.findByText('Saldo disponível');

  expect(device.secureStorage.values.get('session')).toContain('full-token');
  expect([...device.storage.values.values()].join()).not.toContain('full-token');
});

test('shows a toast and stays on Welcome when the server is unreachable', async () => {
  const { getCurrentRoute } = await startSignIn({ 'GET /health': NETWORK_ERROR });

  expect(await screen.findByText(/Sem conexão/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Welcome');
});

test('asks for the area code of a short number', async () => {
  const { user } = await startSignIn();

  await fillField(user, 'Celular ou e-mail', '99000-0142');

  expect(await screen.findByText(/digite o celular com DDD/)).toBeOnTheScreen();
});

test('accepts the code that was sent under 30 seconds ago', async () => {
  await enterContactAndCode({
    'POST /auth/code': createProblem(429, 'rate_limited', 'Aguarde.', { retryAfterSeconds: 20 }),
  });

  expect(await screen.findByText(PIN_PROMPT)).toBeOnTheScreen();
});

test('clears a refused code and shows a field error', async () => {
  await enterContactAndCode({
    'POST /auth/verify': createProblem(422, 'incorrect_verification_code', 'Código incorreto.'),
  });

  expect(await screen.findByText('Código incorreto.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Código de 6 números')).toHaveDisplayValue('');
});

test('retries a code that never reached the server', async () => {
  const { user, server } = await enterContactAndCode({ 'POST /auth/verify': NETWORK_ERROR });
  await screen.findByText(/Sem conexão/);
  server.setResponse('POST /auth/verify', VERIFIED_SIGN_IN);

  await pressButton(user, 'Tentar de novo');

  expect(await screen.findByText(PIN_PROMPT)).toBeOnTheScreen();
});

test('continues into onboarding when the phone has no account', async () => {
  await enterContactAndCode({ 'POST /auth/verify': { token: 'limited', nextStep: 'onboarding' } });

  expect(await screen.findByText('Já confirmado.')).toBeOnTheScreen();
});

test('resumes at the PIN after a restart', async () => {
  const { restart } = await enterContactAndCode();
  await screen.findByText(PIN_PROMPT);

  await restart();

  expect(await screen.findByText(PIN_PROMPT)).toBeOnTheScreen();
});

test('says when a PIN lock ends', async () => {
  await signIn({
    'POST /auth/pin': createProblem(423, 'pin_locked', '', { lockedUntil: '2027-01-08T13:11:00Z' }),
  });

  expect(await screen.findByText(/Tente de novo às 10:11/)).toBeOnTheScreen();
});

test('asks for a new PIN after the third lockout', async () => {
  const lock = { lockedUntil: '2027-01-08T13:11:00Z', isRecoveryRequired: true };

  await signIn({ 'POST /auth/pin': createProblem(423, 'pin_locked', '', lock) });

  expect(await screen.findByText(/Crie uma senha nova para continuar/)).toBeOnTheScreen();
});
