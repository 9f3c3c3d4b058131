import { test } from '../support/fixtures.js';
import { enterVerificationCode } from '../support/signIn.js';

const INCORRECT_PIN = '905173';

test('welcome', async ({ app }) => {
  await app.open();
  await app.expectText('vive na estrada');
  await app.capture('welcome');

  await app.setOnline(false);
  await app.pressButton('Entrar');
  await app.expectText('Sem conexão');
  await app.capture('welcome-unreachable');
});

test('contact, code and PIN', async ({ api, app, driver, page }) => {
  await app.open();
  await app.pressButton('Entrar');
  await app.expectText('Entre na sua conta');
  await app.capture('contact');
  await app.fillField('Celular ou e-mail', '99000-0142');
  await app.pressButton('Receber código');
  await app.expectText('digite o celular com DDD');
  await app.capture('contact-invalid');

  await app.fillField('Celular ou e-mail', driver.email);
  await app.pressButton('Receber código');
  await app.fillField('Código de 6 números', '135');
  await app.capture('code');
  const restoreRequests = await app.abortRequests('POST /auth/verify');
  await app.fillField('Código de 6 números', '135790');
  await app.expectText('Sem conexão');
  await app.capture('code-unreachable');
  await restoreRequests();
  await app.pressButton('Tentar de novo');
  await page
    .getByRole('alert')
    .filter({ hasText: /código/i })
    .waitFor();
  await app.capture('code-incorrect');

  await enterVerificationCode({ app, api }, driver.email);
  await app.enterPin(INCORRECT_PIN.slice(0, 4));
  await app.capture('pin');
  await app.enterAmount(INCORRECT_PIN.slice(4));
  await app.expectText('Restam 4 tentativas');
  await app.capture('pin-incorrect');
  for (let failureCount = 1; failureCount < 5; failureCount += 1) await app.enterPin(INCORRECT_PIN);
  await app.expectText('Senha bloqueada por 30 minutos.');
  await app.capture('pin-locked');
});

test('sign-out and ended session', async ({ app, driver }) => {
  await app.open(driver);
  await app.selectTab('Perfil');
  await app.pressButton('Sair da conta');
  await app.expectText('Sair da conta?');
  await app.capture('sign-out');

  await app.failRequests('GET /account', {
    status: 401,
    code: 'invalid_token',
    endReason: 'replaced',
  });
  await app.restart();
  await app.expectText('Sua conta foi aberta em outro celular.');
  await app.capture('welcome-session-ended');
});

test('app lock', async ({ app, driver }) => {
  await app.open(driver, { hasScreenLock: true, passesScreenLock: false });
  await app.expectText('Confirme que é você');
  await app.capture('app-lock');
});
