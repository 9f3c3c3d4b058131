import { screen } from '@testing-library/react-native';

import { TERMS } from '../../../../test-support/onboardingFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';

const responses = { 'GET /terms': TERMS };

test('opens the privacy notice without a session', async () => {
  await renderScreen('Terms', { isSignedIn: false, params: { document: 'privacy' }, responses });

  expect(await screen.findByText('Aviso de privacidade')).toBeOnTheScreen();
});

test('loads the terms on a retry', async () => {
  const { user, setOnline } = await renderScreen('Terms', {
    isSignedIn: false,
    isOnline: false,
    responses,
  });
  await screen.findByText('Sem internet');
  await setOnline(true);

  await pressButton(user, 'Tentar de novo');

  expect(await screen.findByText('Não há tarifas.')).toBeOnTheScreen();
});
