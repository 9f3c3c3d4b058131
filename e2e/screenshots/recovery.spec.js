import { test } from '../support/fixtures.js';
import { openSignInPin, takePhoto } from '../support/signIn.js';

test('PIN recovery', async ({ api, app, driver }) => {
  await openSignInPin({ app, api }, driver.phone);
  await app.setOnline(false);
  await app.pressButton('Esqueci minha senha');
  await app.expectText('Sem internet');
  await app.capture('offline');

  await app.setOnline(true);
  await app.pressButton('Tentar de novo');
  await app.expectText('Esqueceu a senha?');
  await app.capture('request');
  await takePhoto(app, 'Tirar selfie');
  await app.capture('request-ready');
  await app.pressButton('Enviar pedido');
  await app.expectText('Pedido em análise');
  await app.capture('pending');

  const rejectionReason = 'O boné cobre parte do rosto. Tire outra selfie sem ele.';
  await app.stubResponses('GET /auth/pin-recovery', { status: 'rejected', rejectionReason });
  await app.restart();
  await app.expectText('Ligar para o Trecho');
  await app.capture('rejected');

  await app.stubResponses('GET /auth/pin-recovery', { status: 'approved' });
  await app.restart();
  await app.expectText('Crie sua senha nova');
  await app.capture('approved');
});

test('stolen phone', async ({ api, app, driver }) => {
  await openSignInPin({ app, api }, driver.email);
  await app.pressButton('Perdi o celular');
  await app.capture('stolen-phone');
  await app.setOnline(false);
  await app.pressButton('Proteger minha conta');
  await app.expectText('Sem conexão');
  await app.capture('stolen-phone-offline');

  await app.setOnline(true);
  await app.pressButton('Proteger minha conta');
  await app.expectText('Conta protegida');
  await app.capture('stolen-phone-reported');
});
