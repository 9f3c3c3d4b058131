import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { renderOnboardingStep } from '../../../../test-support/onboardingFixtures';
import { verifyContact } from '../../../../test-support/onboardingSteps';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

function renderPhoneStep({ nextStep = 'onboarding', ...options } = {}) {
  return renderScreen('Onboarding', {
    isSignedIn: false,
    responses: { 'POST /auth/code': null, 'POST /auth/verify': { token: 'limited', nextStep } },
    ...options,
  });
}

test.each(['+55 66 99000-0142', '066990000142', '66.99000.0142'])(
  'sends the code to the phone typed as %s',
  async (typedPhone) => {
    const { user, server } = await renderPhoneStep();

    await verifyContact(user, { label: 'Celular com DDD', contact: typedPhone });

    expect(await screen.findByText('Etapa 2 de 7')).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/code')[0].body).toEqual({ contact: '(66) 99000-0142' });
  },
);

test('asks for the PIN when the phone already has an account', async () => {
  const { user } = await renderPhoneStep({ nextStep: 'pin' });

  await verifyContact(user, { label: 'Celular com DDD', contact: '66990000142' });

  expect(await screen.findByText('Digite sua senha de 6 números')).toBeOnTheScreen();
});

test('keeps the number and allows a retry while offline', async () => {
  const { user } = await renderPhoneStep({ isOnline: false });

  await fillField(user, 'Celular com DDD', '66990000142');
  await pressButton(user, 'Receber código');

  expect(await screen.findByText(/Sem conexão/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Receber código' })).toBeEnabled();
});

test('returns to the code after a restart', async () => {
  const { user, restart } = await renderOnboardingStep('email', {
    responses: { 'POST /contacts/code': null },
  });
  await fillField(user, 'E-mail', ' Nova@Example.com ');
  await pressButton(user, 'Receber código');
  await screen.findByText('Confirme seu e-mail');

  await restart();

  expect(await screen.findByText('nova@example.com')).toBeOnTheScreen();
});

test('asks for no second code for a verified contact', async () => {
  const { user } = await renderOnboardingStep('email');

  await pressButton(user, 'Continuar');

  expect(await screen.findByText('Onde você mora?')).toBeOnTheScreen();
});

test('keeps the draft and asks for the phone again after the session ends', async () => {
  const { user, services } = await renderOnboardingStep('email', {
    responses: { 'POST /contacts/code': createProblem(401, 'invalid_token') },
  });
  await fillField(user, 'E-mail', 'nova@example.com');
  await pressButton(user, 'Receber código');

  await pressButton(user, 'Abrir conta');

  expect(await screen.findByDisplayValue('(66) 99000-0142')).toBeOnTheScreen();
  expect(services.stores.onboardingDraft.getState().name).toBe('Marta Oliveira Prado');
});
