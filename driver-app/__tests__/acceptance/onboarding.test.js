import { screen } from '@testing-library/react-native';

import { fillField } from '../../test-support/fillField';
import { getEnabledHomeActions } from '../../test-support/homeActions';
import {
  acceptTermsAndSubmit,
  createPin,
  fillPersonalData,
  takePhoto,
  verifyContact,
} from '../../test-support/onboardingSteps';
import { pressButton } from '../../test-support/pressButton';
import { renderApp } from '../../test-support/renderApp';
import { setUpApi } from '../../test-support/setUpApi';
import { NETWORK_ERROR } from '../../test-support/stubServer';

const api = setUpApi();

const readCode = (contact) => api.control.readVerificationCode(contact);

function expectNoMentionOfCredit() {
  expect(
    screen.queryAllByText(/crédito|score|Serasa|SPC/i, { includeHiddenElements: true }),
  ).toEqual([]);
}

/** `checkScreen` runs before every press, and so on every screen of the flow. */
async function startOnboarding(phone, checkScreen) {
  const app = await renderApp({ apiUrl: api.apiUrl });
  const user = {
    ...app.user,
    press(element) {
      checkScreen?.();
      return app.user.press(element);
    },
  };
  await pressButton(user, 'Abrir conta');
  await verifyContact(user, { label: 'Celular com DDD', contact: phone, readCode });
  return { ...app, user };
}

async function fillApplication({ phone, email, cpf, checkScreen }) {
  const app = await startOnboarding(phone, checkScreen);
  const { user } = app;
  await fillPersonalData(user, { name: "Joana D'Ávila Sá-Leitão", cpf });
  await pressButton(user, 'Continuar');
  await verifyContact(user, { label: 'E-mail', contact: email, readCode });
  await fillField(user, 'CEP', '78705000');
  await screen.findByRole('button', { name: 'Estado: Mato Grosso' });
  await fillField(user, 'Rua', 'Rodovia BR-163');
  await fillField(user, 'Número', 'S/N');
  await fillField(user, 'Cidade', 'Rondonópolis');
  await pressButton(user, 'Continuar');
  await takePhoto(user, 'Tirar selfie');
  await takePhoto(user, 'Fotografar documento');
  await pressButton(user, 'Continuar');
  await createPin(user, '481629');
  return app;
}

test('acceptance check 1: a new account is pending review, with Home disabled', async () => {
  const { user } = await fillApplication({
    phone: '66990000141',
    email: 'joana@example.com',
    cpf: '020.596.505-93',
    checkScreen: expectNoMentionOfCredit,
  });

  await acceptTermsAndSubmit(user);

  expect(await screen.findByRole('heading', { name: 'Conta em análise' })).toBeOnTheScreen();
  expectNoMentionOfCredit();
  await pressButton(user, 'Ir para o início');
  await screen.findByText('Saldo disponível');
  expect(getEnabledHomeActions()).toEqual([]);
});

test('acceptance check 2: a CPF with wrong check digits stops the form', async () => {
  const { user } = await startOnboarding('66990000142');

  await fillPersonalData(user, { cpf: '123.456.789-00' });
  await user.press(screen.getByRole('button', { name: 'Continuar' }));

  expect(await screen.findByText('CPF inválido. Confira os números.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
  expect(screen.getByRole('heading', { name: 'Seus dados' })).toBeOnTheScreen();
});

test('an application whose response was lost opens its account at the next launch', async () => {
  const { user, restart } = await fillApplication({
    phone: '66990000143',
    email: 'rita@example.com',
    cpf: '115.539.079-22',
  });
  await screen.findByRole('checkbox');
  const fetchFromApi = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce((...request) => fetchFromApi(...request).then(NETWORK_ERROR));
  await acceptTermsAndSubmit(user);
  await screen.findByText(/Sem conexão/);

  await restart();

  expect(await screen.findByRole('heading', { name: 'Conta em análise' })).toBeOnTheScreen();
});

test('the status screen changes by itself on approval', async () => {
  const { token, cpf } = await api.control.createDriver({ kycStatus: 'pending_review' });
  const { user } = await renderApp({ apiUrl: api.apiUrl, token });
  await pressButton(user, 'Acompanhar análise');

  await api.control.post('/identity-checks/approve', { cpf });

  expect(await screen.findByText('Conta aprovada')).toBeOnTheScreen();
});

test('a rejected application returns to review with a new photo', async () => {
  const { token } = await api.control.createDriver({ kycStatus: 'rejected' });
  const { user } = await renderApp({ apiUrl: api.apiUrl, token });
  await pressButton(user, 'Ver motivo');
  await pressButton(user, 'Corrigir cadastro');
  await pressButton(user, /Fotos/);
  await takePhoto(user, /Documento/);
  await pressButton(user, 'Continuar');

  await pressButton(user, 'Enviar de novo');

  expect(await screen.findByRole('heading', { name: 'Conta em análise' })).toBeOnTheScreen();
});
