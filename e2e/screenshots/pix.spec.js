import { test } from '../support/fixtures.js';

const KEY_FIELD = 'Chave Pix ou Copia e Cola';
const TYRE_SHOP_KEY = '12.ABC.345/01DE-35';

async function sendPix({ client, pin }, key, amountCents) {
  const { lookupId } = await client.get('/pix/keys/lookup', { key });
  await client.post('/pix/send', { lookupId, amountCents, pin });
}

async function openPix(app, driver, devicePreset) {
  await app.open(driver, devicePreset);
  await app.pressButton('Pix');
}

async function submitKey(app, key) {
  await app.fillField(KEY_FIELD, key);
  await app.pressButton('Continuar');
}

async function getSampleCode(api, sampleLabel) {
  const { items } = await api.control.get('/scannables');
  return items.find(({ kind, label }) => kind === 'pix' && label === sampleLabel).value;
}

test('home', async ({ app, driver }) => {
  const releaseRequests = await app.holdRequests('GET /pix/recipients');
  await openPix(app, driver);
  await app.expectText('Recentes');
  await app.capture('home-loading');
  releaseRequests();
  await app.expectText('Quem receber um Pix seu');
  await app.capture('home-empty');

  for (const key of ['valdir.mecanico@example.com', '(66) 99912-0471', TYRE_SHOP_KEY]) {
    await sendPix(driver, key, 5000);
  }
  await app.expectText('Borracharia 163');
  await app.capture('home');

  await submitKey(app, 'not_found@pix.example');
  await app.expectText('Não encontramos esta chave');
  await app.capture('home-key-not-found');

  await submitKey(app, '62992112100');
  await app.expectText('É CPF ou celular?');
  await app.capture('home-ambiguous-key');
  await app.pressButton('Fechar');

  await app.setOnline(false);
  await app.expectText('Sem internet.');
  await app.capture('home-offline');
});

test('transfer', async ({ app, driver, sample, isStress }) => {
  await sendPix(driver, TYRE_SHOP_KEY, 18_000);
  if (isStress) {
    await app.editResponses('GET /pix/keys/lookup', (lookup) => ({ ...lookup, name: sample.name }));
  }
  await openPix(app, driver);
  await submitKey(app, TYRE_SHOP_KEY);
  await app.expectText('Valor do Pix');
  await app.capture('amount-empty');
  await app.enterAmount(18_000);
  await app.pressButton('Escrever mensagem');
  await app.fillField('Para quem vai receber', 'Conserto do pneu traseiro');
  await app.capture('amount-message');
  await app.pressButton('Pronto');
  await app.capture('amount');

  await app.pressButton('Revisar Pix');
  await app.expectText('Pix repetido?');
  await app.capture('confirm-duplicate');
  await app.pressButton(/^Enviar/);
  await app.expectText('Digite sua senha');
  await app.capture('confirm-pin');

  const title = 'Esta consulta venceu. Confira os dados de novo.';
  await app.failRequests('POST /pix/send', { status: 404, code: 'lookup_not_found', title });
  await app.enterPin(driver.pin);
  await app.expectText(title);
  await app.capture('confirm-expired');

  await app.pressButton('Voltar');
  await app.enterAmount('0000');
  await app.expectText('Saldo insuficiente');
  await app.capture('amount-insufficient');
});

test('scanner', async ({ app, api, driver }) => {
  await openPix(app, driver, { permissions: { camera: 'undetermined' } });
  await app.pressButton('Ler QR');
  await app.expectText('Ela lê o QR do Pix.');
  await app.capture('scanner-permission');
  await app.pressButton(/^Permitir/);
  await app.scanCode(await getSampleCode(api, 'Expired'));
  await app.expectText('Este código Pix venceu.');
  await app.capture('scanner-expired-code');

  await app.scanCode(await getSampleCode(api, 'Static, R$ 180,00'));
  await app.expectText('Você vai enviar');
  await app.capture('confirm');

  await app.pressButton('Voltar');
  await submitKey(app, (await api.control.post('/pix-charges', { amountCents: 520_000 })).brCode);
  await app.expectText('Passa do seu limite diário.');
  await app.capture('confirm-above-limit');
});

test('bank account', async ({ app, driver, sample }) => {
  await openPix(app, driver);
  await app.pressButton(/^Agência e conta/);
  await app.expectText('Escolher o banco');
  await app.pressButton('Continuar');
  await app.expectText('Digite a agência.');
  await app.capture('account-errors');

  const outage = {
    status: 424,
    code: 'gateway_unavailable',
    title: 'Este serviço está fora do ar.',
  };
  const endOutage = await app.failRequests('GET /pix/banks', outage);
  await app.pressButton(/Escolher o banco/);
  await app.expectText(outage.title);
  await app.capture('banks-error');
  await endOutage();
  await app.pressButton('Tentar de novo');
  await app.expectText('Bradesco');
  await app.capture('banks');
  await app.page.getByRole('searchbox').fill('inexistente');
  await app.expectText('Nenhum banco encontrado');
  await app.capture('banks-empty');
  await app.page.getByRole('searchbox').fill('104');
  await app.pressButton(/^Caixa/);

  await app.fillField('Agência, sem o dígito', '0614');
  await app.fillField('Conta, com o dígito', '48213-7');
  await app.fillField('Nome de quem vai receber', sample.name);
  await app.fillField('CPF ou CNPJ', '02059650593');
  await app.capture('account');
  await app.pressButton('Continuar');
  await app.enterAmount(45_000);
  await app.pressButton('Revisar Pix');
  await app.expectText('Você vai enviar');
  await app.capture('confirm-account');
});

test('refund', async ({ app, driver }) => {
  await app.open(driver);
  await app.pressButton(/Transportadora Rota Norte/);
  await app.pressButton(/^Devolver este Pix/);
  await app.expectText('Valor da devolução');
  await app.capture('refund');

  const { client, pin, balanceCents: amountCents } = driver;
  const [{ id: transactionId }] = (await client.get('/account')).recentTransactions;
  await client.post('/pix/refunds', { transactionId, amountCents, pin });
  await app.expectText('Este Pix já foi devolvido');
  await app.capture('refund-unavailable');
});
