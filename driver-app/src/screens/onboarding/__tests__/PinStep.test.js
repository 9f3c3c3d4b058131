import { screen } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { renderOnboardingStep } from '../../../../test-support/onboardingFixtures';
import { createPin } from '../../../../test-support/onboardingSteps';
import { readStoredText } from '../../../../test-support/readStoredText';

test.each([
  ['777777', 'Não use todos os números iguais.'],
  ['567890', 'Não use números em sequência.'],
  ['654321', 'Não use números em sequência.'],
  ['140384', 'Não use sua data de nascimento.'],
])('refuses the PIN %s', async (pin, message) => {
  const { user } = await renderOnboardingStep('pin', { draft: { birthDate: '14/03/1984' } });

  await enterPin(user, pin);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('starts over when the two entries differ', async () => {
  const { user } = await renderOnboardingStep('pin');

  await enterPin(user, '481629');
  await enterPin(user, '481620');

  expect(await screen.findByText(/As senhas não são iguais/)).toBeOnTheScreen();
  expect(screen.getByText('Crie sua senha')).toBeOnTheScreen();
});

test('stores no PIN, and asks for it again after a restart', async () => {
  const { user, device, restart } = await renderOnboardingStep('pin');
  await createPin(user, '481629');
  await screen.findByText('Etapa 7 de 7');

  await restart();

  expect(await screen.findByText('Crie sua senha')).toBeOnTheScreen();
  expect(readStoredText(device)).not.toContain('481629');
});
