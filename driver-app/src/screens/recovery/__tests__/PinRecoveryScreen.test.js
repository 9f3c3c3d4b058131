import { screen } from '@testing-library/react-native';

import { SERVER_TIME } from '../../../../test-support/fixtures';
import { createPin, takePhoto } from '../../../../test-support/onboardingSteps';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const PENDING_RECOVERY = { status: 'pending', requestedAt: SERVER_TIME };

function renderRecovery(recovery, responses) {
  return renderScreen('PinRecovery', {
    isSignedIn: false,
    prepareServices: ({ session }) =>
      session.setLimitedToken({ token: 'limited', nextStep: 'pin' }),
    responses: {
      'GET /auth/pin-recovery': recovery,
      'POST /auth/pin-recovery': PENDING_RECOVERY,
      ...responses,
    },
  });
}

async function sendSelfie(user) {
  await takePhoto(user, 'Tirar selfie');
  await pressButton(user, 'Enviar pedido');
  await screen.findByText('Pedido em análise');
}

test('sends a selfie and keeps no copy', async () => {
  const { user, server, device } = await renderRecovery({ status: 'none' });

  await sendSelfie(user);

  expect(server.getRequests('POST /auth/pin-recovery')[0].body).toHaveProperty('selfie');
  expect(device.controls.state.photoIds).toEqual([]);
});

test('reopens a requested recovery at launch', async () => {
  const { user, server, restart } = await renderRecovery({ status: 'none' });
  await sendSelfie(user);
  server.setResponse('GET /auth/pin-recovery', { status: 'approved' });

  await restart();

  expect(await screen.findByText('Crie sua senha nova')).toBeOnTheScreen();
});

test('shows why a request was rejected and takes a new selfie', async () => {
  await renderRecovery({ status: 'rejected', rejectionReason: 'O rosto está coberto.' });

  expect(await screen.findByText(/O rosto está coberto/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tirar selfie' })).toBeEnabled();
});

test('signs in with the new PIN after an approval', async () => {
  const { user, server } = await renderRecovery(
    { status: 'approved' },
    { 'POST /auth/pin-recovery/complete': { token: 'full-token' } },
  );
  await screen.findByText('Crie sua senha nova');

  await createPin(user, '481629');

  expect(await screen.findByText('Saldo disponível')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/pin-recovery/complete')[0].body).toEqual({
    newPin: '481629',
  });
});

test('shows why the server refuses the new PIN', async () => {
  const refusal = createProblem(422, 'validation_failed', 'Não use sua data de nascimento.');
  const { user } = await renderRecovery(
    { status: 'approved' },
    { 'POST /auth/pin-recovery/complete': refusal },
  );
  await screen.findByText('Crie sua senha nova');

  await createPin(user, '140384');

  expect(await screen.findByText('Não use sua data de nascimento.')).toBeOnTheScreen();
});
