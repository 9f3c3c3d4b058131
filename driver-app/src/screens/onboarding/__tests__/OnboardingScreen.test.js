import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { ADDRESS, renderOnboardingStep } from '../../../../test-support/onboardingFixtures';
import { acceptTermsAndSubmit, createPin } from '../../../../test-support/onboardingSteps';
import { pressButton } from '../../../../test-support/pressButton';
import { readStoredText } from '../../../../test-support/readStoredText';
import { createProblem, NETWORK_ERROR, NO_RESPONSE } from '../../../../test-support/stubServer';

async function renderReview(responses) {
  const app = await renderOnboardingStep('pin', { responses });
  await createPin(app.user, '481629');
  return app;
}

test('resumes with the typed text after a restart', async () => {
  const { user, restart } = await renderOnboardingStep('personalData');
  await fillField(user, 'Nome completo', 'Joana D');

  await restart();

  expect(await screen.findByDisplayValue('Joana D')).toBeOnTheScreen();
});

test('Back opens the previous step', async () => {
  const { user } = await renderOnboardingStep('address');

  await pressButton(user, 'Voltar');

  expect(await screen.findByText('Etapa 3 de 7')).toBeOnTheScreen();
});

test('returns to the review after a correction', async () => {
  const { user } = await renderReview();
  await pressButton(user, /Marta Oliveira Prado/);

  await fillField(user, 'Nome completo', 'Marta Prado');
  await pressButton(user, 'Continuar');

  expect(await screen.findByRole('button', { name: /Marta Prado/ })).toBeOnTheScreen();
});

test('submits nothing until the terms are accepted', async () => {
  const { user, server } = await renderReview();

  await pressButton(user, 'Abrir minha conta');

  expect(screen.getByText('Aceite os termos para abrir a conta.')).toBeOnTheScreen();
  expect(server.getRequests('POST /onboarding')).toEqual([]);
});

test('submits the application with both photos', async () => {
  const { user, server } = await renderReview();

  await acceptTermsAndSubmit(user);

  await screen.findByText('Conta em análise');
  const { application, ...photos } = server.getRequests('POST /onboarding')[0].body;
  expect(Object.keys(photos)).toEqual(['selfie', 'document']);
  expect(JSON.parse(application)).toEqual({
    name: 'Marta Oliveira Prado',
    cpf: '020.596.505-93',
    birthDate: '1984-03-14',
    phone: '(66) 99000-0142',
    email: 'marta@example.com',
    address: ADDRESS,
    pin: '481629',
    termsVersion: '2027-01',
  });
});

test('deletes the draft after the submission', async () => {
  const { user, device } = await renderReview();

  await acceptTermsAndSubmit(user);

  await screen.findByText('Conta em análise');
  expect(readStoredText(device)).not.toContain('020.596.505-93');
});

test('shows the progress of the upload', async () => {
  const { user } = await renderReview({ 'POST /onboarding': NO_RESPONSE });

  await acceptTermsAndSubmit(user);

  expect(await screen.findByRole('progressbar', { name: 'Envio' })).toBeOnTheScreen();
});

test('shows a refused field in its step', async () => {
  const fieldErrors = { cpf: 'Este CPF já tem conta.' };
  const { user } = await renderReview({
    'POST /onboarding': createProblem(422, 'validation_failed', fieldErrors.cpf, { fieldErrors }),
  });

  await acceptTermsAndSubmit(user);

  await screen.findByText('Etapa 2 de 7');
  expect(screen.getByText('Este CPF já tem conta.')).toBeOnTheScreen();
});

test('uploads again when the first submission never arrived', async () => {
  const { user, server } = await renderReview({
    'POST /onboarding': NETWORK_ERROR,
    'GET /onboarding/status': createProblem(403, 'pin_required'),
  });
  await acceptTermsAndSubmit(user);
  await screen.findByText(/Sem conexão/);
  server.setResponse('POST /onboarding', { token: 'full-token' });

  await pressButton(user, 'Tentar de novo');

  await screen.findByText('Conta em análise');
  expect(server.getRequests('POST /onboarding')).toHaveLength(2);
});

test('does not upload again when only the response was lost', async () => {
  const { user, server } = await renderReview({ 'POST /onboarding': NETWORK_ERROR });
  await acceptTermsAndSubmit(user);

  await pressButton(user, 'Tentar de novo');

  await screen.findByText('Conta em análise');
  expect(server.getRequests('POST /onboarding')).toHaveLength(1);
});

test('opens the account at launch when the response was lost', async () => {
  const { user, restart } = await renderReview({ 'POST /onboarding': NETWORK_ERROR });
  await acceptTermsAndSubmit(user);
  await screen.findByText(/Sem conexão/);

  await restart();

  expect(await screen.findByText('Conta em análise')).toBeOnTheScreen();
});
