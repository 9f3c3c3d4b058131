import { screen } from '@testing-library/react-native';

import { enterPin } from '../../test-support/enterPin';
import { getEnabledHomeActions } from '../../test-support/homeActions';
import { createPin, takePhoto, verifyContact } from '../../test-support/onboardingSteps';
import { pressButton } from '../../test-support/pressButton';
import { readStoredText } from '../../test-support/readStoredText';
import { renderApp } from '../../test-support/renderApp';
import { setUpApi } from '../../test-support/setUpApi';

const INCORRECT_PIN = '905173';

const api = setUpApi();

const readCode = (contact) => api.control.readVerificationCode(contact);

async function launchSignedIn(driverOptions) {
  const driver = await api.control.createDriver(driverOptions);
  const app = await renderApp({ apiUrl: api.apiUrl, token: driver.token });
  await screen.findByText('Saldo disponível');
  return { ...app, driver };
}

async function launchAtSignInPin() {
  const driver = await api.control.createDriver();
  const app = await renderApp({ apiUrl: api.apiUrl });
  await pressButton(app.user, 'Entrar');
  await verifyContact(app.user, { label: 'Celular ou e-mail', contact: driver.phone, readCode });
  await screen.findByText('Digite sua senha de 6 números');
  return { ...app, driver };
}

/** Returns the client of a second phone that has verified `contact` and not entered the PIN. */
async function verifyOnAnotherPhone(contact) {
  await api.createClient().post('/auth/code', { contact });
  const verificationCode = await readCode(contact);
  const { token } = await api.createClient().post('/auth/verify', { contact, verificationCode });
  return api.createClient(token);
}

async function sendRecoverySelfie(user) {
  await takePhoto(user, 'Tirar selfie');
  await pressButton(user, 'Enviar pedido');
  await screen.findByText('Pedido em análise');
}

async function approveRecovery(driver) {
  const { id: accountId } = await api.createClient(driver.token).get('/account');
  const { cookie } = await api.control.createStaff();
  const asStaff = { headers: { cookie } };
  const { items } = await api.createClient().get('/staff/identity-reviews', { accountId }, asStaff);
  await api.createClient().post(`/staff/identity-reviews/${items[0].id}/approve`, {}, asStaff);
}

test('acceptance check 10: offline Home shows the cached balance and disables payments', async () => {
  await api.control.setClock('2026-03-11T07:50-03:00');
  const { setOnline, restart } = await launchSignedIn({ balanceCents: 348_290 });

  await setOnline(false);
  await restart();

  expect(await screen.findByText('R$ 3.482,90')).toBeOnTheScreen();
  expect(screen.getByText(/^Atualizado hoje às 07:5\d$/)).toBeOnTheScreen();
  expect(getEnabledHomeActions()).toEqual([]);
});

test('acceptance check 11: five incorrect PINs lock the account for 30 minutes', async () => {
  const { user, driver } = await launchAtSignInPin();

  await enterPin(user, INCORRECT_PIN.repeat(5));

  expect(await screen.findByText('Senha bloqueada por 30 minutos.')).toBeOnTheScreen();
  await api.control.advanceClock(28 * 60);
  await enterPin(user, driver.pin);
  expect(await screen.findByText('Senha bloqueada por 30 minutos.')).toBeOnTheScreen();
  await api.control.advanceClock(2 * 60);
  await enterPin(user, driver.pin);
  expect(await screen.findByText('Saldo disponível')).toBeOnTheScreen();
});

test('acceptance check 12: after sign-out the app reopens on Welcome with no balance', async () => {
  const { user, device, restart } = await launchSignedIn({ balanceCents: 348_290 });
  await user.press(screen.getByRole('tab', { name: 'Perfil' }));
  await pressButton(user, 'Sair da conta');
  await pressButton(user, 'Sair');

  await restart();

  expect(await screen.findByRole('button', { name: 'Abrir conta' })).toBeOnTheScreen();
  expect(screen.queryByText(/3\.482,90/)).not.toBeOnTheScreen();
  expect(readStoredText(device)).not.toContain('348290');
});

test('an incoming PIX changes the balance with no refresh', async () => {
  const { driver } = await launchSignedIn({ balanceCents: 10_000 });

  await api.control.sendIncomingPix({ cpf: driver.cpf, amountCents: 2_345 });

  expect(await screen.findByText('R$ 123,45')).toBeOnTheScreen();
});

test('a sign-in on another phone ends this session and says why', async () => {
  const { driver } = await launchSignedIn();
  const otherPhone = await verifyOnAnotherPhone(driver.email);

  await otherPhone.post('/auth/pin', { pin: driver.pin });

  expect(await screen.findByText('Sua conta foi aberta em outro celular.')).toBeOnTheScreen();
});

test('a stolen phone report ends the session on the stolen phone', async () => {
  const { user, driver } = await launchAtSignInPin();

  await pressButton(user, 'Perdi o celular');
  await pressButton(user, 'Proteger minha conta');

  await screen.findByText('Conta protegida');
  await expect(api.createClient(driver.token).get('/account')).rejects.toMatchObject({
    status: 401,
  });
});

test('a forgotten PIN is replaced at sign-in, across a restart', async () => {
  const { user, driver, restart } = await launchAtSignInPin();
  await pressButton(user, 'Esqueci minha senha');
  await sendRecoverySelfie(user);
  await approveRecovery(driver);
  await restart();
  await screen.findByText('Crie sua senha nova');

  await createPin(user, '481629');

  expect(await screen.findByText('Saldo disponível')).toBeOnTheScreen();
});

test('a new PIN lifts the lock of a signed-in driver', async () => {
  const { user, driver } = await launchSignedIn();
  const submitIncorrectPin = () =>
    api.createClient(driver.token).post('/auth/pin', { pin: INCORRECT_PIN });
  await Promise.allSettled(Array.from({ length: 5 }, submitIncorrectPin));
  await pressButton(user, 'Criar senha nova');
  await sendRecoverySelfie(user);
  await approveRecovery(driver);
  await screen.findByText('Crie sua senha nova');

  await createPin(user, '481629');

  expect(await screen.findByRole('button', { name: 'Pix', disabled: false })).toBeOnTheScreen();
});
