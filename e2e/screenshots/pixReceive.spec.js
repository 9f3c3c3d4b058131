import { test } from '../support/fixtures.js';

async function openPixShortcut(app, driver, name) {
  await app.open(driver);
  await app.pressButton('Pix');
  await app.pressButton(name);
}

test('receive', async ({ app, api, driver, sample }) => {
  const releaseRequests = await app.holdRequests('GET /pix/keys');
  await openPixShortcut(app, driver, 'Receber');
  await app.expectText('Receber Pix');
  await app.capture('receive-loading');
  releaseRequests();
  await app.expectText('Você ainda não tem chave');
  await app.capture('receive-no-keys');

  await app.pressButton('Cadastrar chave');
  await app.expectText('Seu CPF');
  await app.capture('new-key-cpf');
  await app.selectTab('Aleatória');
  await app.capture('new-key-random');
  await app.selectTab('Celular');
  await app.capture('new-key');
  await app.pressButton('Voltar');
  await driver.client.post('/pix/keys', { keyType: 'phone' });
  await app.expectText('Avisamos aqui');
  await app.capture('receive');

  await app.pressButton('Definir valor');
  await app.enterAmount(sample.amountCents);
  await app.capture('receive-amount');
  await app.pressButton('Criar QR');
  await app.expectText('Cobrança de');
  await app.capture('receive-with-amount');

  await app.setOnline(false);
  await app.expectText('O QR funciona sem internet');
  await app.capture('receive-offline');
  await app.setOnline(true);

  await api.control.sendIncomingPix({ cpf: driver.cpf, amountCents: 5000 });
  await app.expectText('Caiu um valor diferente.');
  await app.capture('receive-other-amount');
  await api.control.sendIncomingPix({ cpf: driver.cpf, amountCents: sample.amountCents });
  await app.expectText('O dinheiro caiu');
  await app.capture('received');
});

test('keys', async ({ app, driver }) => {
  for (const keyType of ['cpf', 'phone', 'random'])
    await driver.client.post('/pix/keys', { keyType });
  await openPixShortcut(app, driver, 'Chaves');
  await app.expectText('3 de 5 chaves.');
  await app.capture('keys');
  await app.pressButton(/^Chave aleatória/);
  await app.expectText('Excluir');
  await app.capture('key-actions');
  await app.pressButton('Excluir');
  await app.expectText('Excluir esta chave?');
  await app.capture('key-removal');
  await app.pressButton('Voltar');

  await app.pressButton('Cadastrar chave');
  await app.fillField('E-mail', `frete.${driver.email}`);
  await app.pressButton('Aceitar e cadastrar');
  await app.expectText('Confirme que é seu');
  await app.capture('new-key-code');
  await app.pressButton('Voltar');

  const title =
    'Esta chave está na sua conta em outro banco. Exclua a chave lá e cadastre aqui de novo.';
  await app.failRequests('POST /pix/keys', { status: 409, code: 'pix_key_held_elsewhere', title });
  await app.pressButton('Aceitar e cadastrar');
  await app.expectText(title);
  await app.capture('new-key-held-elsewhere');
});
