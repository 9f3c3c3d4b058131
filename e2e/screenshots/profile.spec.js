import { test } from '../support/fixtures.js';

const NEW_PIN = '730418';

async function openMenuItem(app, driver, name) {
  await app.open(driver);
  await app.selectTab('Perfil');
  await app.pressButton(name);
}

test('menu, support and data export', async ({ app, driver }) => {
  const restoreTerms = await app.failRequests('GET /terms', {
    status: 429,
    code: 'rate_limited',
    title: 'Aguarde um pouco e tente de novo.',
  });
  await app.open(driver, { hasScreenLock: true });
  await app.selectTab('Perfil');
  await app.expectText('Conta Trecho');
  await app.capture('menu');

  await app.pressButton('Atendimento');
  await app.expectText('Os contatos não carregaram.');
  await app.capture('support-error');
  await restoreTerms();
  await app.pressButton('Tentar de novo');
  await app.expectText('0800 000 0163');
  await app.capture('support');
  await app.pressButton('Voltar');

  await app.pressButton('Baixar meus dados');
  await app.getButton('Gerar arquivo').click({ trial: true });
  await app.capture('export');
  await app.pressButton('Gerar arquivo');
  await app.enterPin(driver.pin);
  await app.expectText('Arquivo pronto');
  await app.capture('export-ready');
  await app.pressButton('Fechar');

  await app.setOnline(false);
  await app.pressButton('Baixar meus dados');
  await app.capture('export-offline');
});

test('personal data and address', async ({ app, driver }) => {
  const releaseProfile = await app.holdRequests('GET /profile');
  await openMenuItem(app, driver, 'Meus dados');
  await app.capture('personal-data-loading');
  releaseProfile();
  await app.expectText('Cliente desde');
  await app.capture('personal-data');

  await app.pressButton(/^Endereço/);
  await app.capture('address');
  await app.fillField('Número', '');
  await app.pressButton('Salvar');
  await app.expectText('Digite o número ou S/N.');
  await app.capture('address-invalid');
  await app.fillField('Número', '845');
  await app.pressButton('Salvar');
  await app.expectText(', 845,');
  await app.capture('address-saved');
  await app.getText('Endereço salvo.').click();

  await app.setOnline(false);
  await app.capture('personal-data-offline');
});

test('contact change', async ({ app, api, driver }) => {
  const email = `prado.${driver.cpf.slice(0, 6)}@example.com`;
  await openMenuItem(app, driver, 'Meus dados');
  await app.pressButton(/^E-mail/);
  await app.fillField('E-mail', email);
  await app.capture('contact');
  await app.pressButton('Receber código');
  await app.expectText('Digite o código');
  await app.capture('contact-code');
  await app.fillField('Código de 6 números', await api.control.readVerificationCode(email));
  await app.expectText('Confirme a troca');
  await app.capture('contact-confirmation');
  await app.pressButton('Trocar e-mail');
  await app.enterPin(driver.pin);
  await app.expectText('E-mail alterado.');
});

test('PIN change', async ({ app, driver }) => {
  await openMenuItem(app, driver, 'Trocar senha');
  await app.capture('pin');
  await app.setOnline(false);
  await app.capture('pin-offline');
  await app.setOnline(true);

  await app.enterPin(NEW_PIN);
  await app.enterPin(NEW_PIN);
  await app.expectText('Digite a senha atual');
  await app.capture('pin-confirmation');
  await app.dropResponses('PUT /profile/pin');
  await app.enterPin(driver.pin);
  await app.expectText('A resposta não chegou');
  await app.capture('pin-unknown-outcome');
  await app.pressButton('Ver notificações');
  await app.expectText('A senha nova já está valendo.');

  await app.editResponses('GET /account', (account) => ({
    ...account,
    isPinRecoveryRequired: true,
  }));
  await openMenuItem(app, driver, 'Trocar senha');
  await app.expectText('Recuperar senha');
  await app.capture('pin-locked');
});

test('closure', async ({ app, api, sample }) => {
  const driver = await api.control.createDriver({ balanceCents: 0 });
  const restoreCheck = await app.stubResponses('GET /account/closure', {
    blockers: [
      { kind: 'balance', amountCents: sample.amountCents },
      { kind: 'holds', amountCents: 80_000 },
      { kind: 'pending_payments', amountCents: 18_000 },
      { kind: 'pending_cashback', amountCents: 1_205 },
    ],
  });
  await openMenuItem(app, driver, 'Encerrar conta');
  await app.expectText('Antes de encerrar');
  await app.capture('closure-blocked');

  await restoreCheck();
  await app.pressButton('Voltar');
  await app.pressButton('Encerrar conta');
  await app.expectText('Quer mesmo encerrar?');
  await app.capture('closure');
  await app.pressButton('Encerrar minha conta');
  await app.enterPin(driver.pin);
  await app.expectText('Sua conta foi encerrada.');
  await app.capture('closure-done');
});
