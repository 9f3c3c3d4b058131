import { screen } from '@testing-library/react-native';

import { verifyContact } from '../../../../test-support/onboardingSteps';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { NETWORK_ERROR } from '../../../../test-support/stubServer';

async function reportStolenPhone(reportResponse) {
  const { user } = await renderScreen('SignInContact', {
    isSignedIn: false,
    responses: {
      'POST /auth/code': null,
      'POST /auth/verify': { token: 'limited', nextStep: 'pin' },
      'POST /auth/stolen-phone': reportResponse,
    },
  });
  await pressButton(user, 'Celular perdido ou roubado');
  await verifyContact(user, { label: 'Celular ou e-mail', contact: 'marta@example.com' });
  await pressButton(user, 'Proteger minha conta');
}

test('reports a stolen phone with a code and no PIN', async () => {
  await reportStolenPhone(null);

  expect(await screen.findByText('Conta protegida')).toBeOnTheScreen();
});

test('says so when the report does not arrive', async () => {
  await reportStolenPhone(NETWORK_ERROR);

  expect(await screen.findByText(/Sem conexão/)).toBeOnTheScreen();
});
