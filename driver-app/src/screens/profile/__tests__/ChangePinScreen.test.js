import { screen } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { pressButton } from '../../../../test-support/pressButton';
import { PROFILE } from '../../../../test-support/profileFixtures';
import { renderScreen } from '../../../../test-support/renderScreen';
import { NETWORK_ERROR } from '../../../../test-support/stubServer';

function renderChangePin(changeResponse = null) {
  return renderScreen('ChangePin', {
    responses: { 'GET /profile': PROFILE, 'PUT /profile/pin': changeResponse },
  });
}

async function submitChange(user) {
  await enterPin(user, '730418');
  await enterPin(user, '730418');
  await screen.findByText('Digite a senha atual');
  await enterPin(user, '481629');
}

test('sends the new PIN with the current one', async () => {
  const { user, server } = await renderChangePin();

  await submitChange(user);
  await screen.findByText('Senha alterada.');

  expect(server.getRequests('PUT /profile/pin')[0].body).toEqual({
    pin: '481629',
    newPin: '730418',
  });
});

test('refuses the birth date as the new PIN', async () => {
  const { user } = await renderChangePin();

  await enterPin(user, '140384');

  expect(await screen.findByRole('alert')).toHaveTextContent(/data de nascimento/);
});

test('explains how to learn the outcome after a lost response', async () => {
  const { user } = await renderChangePin(NETWORK_ERROR);

  await submitChange(user);

  expect(await screen.findByRole('button', { name: 'Ver notificações' })).toBeOnTheScreen();
});

test('offers recovery while the PIN is locked', async () => {
  const { user, getCurrentRoute } = await renderScreen('ChangePin', {
    account: { isPinRecoveryRequired: true },
  });

  await pressButton(user, 'Recuperar senha');

  expect(getCurrentRoute().name).toBe('PinRecovery');
});
