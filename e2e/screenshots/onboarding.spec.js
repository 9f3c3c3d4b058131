import { test } from '../support/fixtures.js';
import { enterVerificationCode, takePhoto } from '../support/signIn.js';

const PHONE = '66990000142';
const EMAIL = 'marta.prado@example.com';

async function captureContactStep({ api, app }, { name, label, contact }) {
  await app.fillField(label, contact);
  await app.capture(name);
  await app.pressButton('Receber código');
  await app.expectText('Enviamos 6 números');
  await app.capture(`${name}-code`);
  await enterVerificationCode({ api, app }, contact);
}

async function capturePersonalDataStep(app, name) {
  await app.fillField('Nome completo', name);
  await app.fillField('CPF', '12345678900');
  await app.fillField('Data de nascimento', '14031984');
  await app.expectText('CPF inválido');
  await app.capture('2-personal-data-invalid');
  await app.fillField('CPF', '02059650593');
  await app.pressButton('Continuar');
}

async function captureAddressStep(app) {
  await app.fillField('CEP', '78705000');
  await app.expectText('Complete abaixo');
  await app.pressButton('Continuar');
  await app.expectText('Digite a cidade.');
  await app.capture('4-address-invalid');
  await app.fillField('Rua', 'Rua das Seriemas');
  await app.fillField('Número', '418');
  await app.fillField('Cidade', 'Rondonópolis');
  await app.capture('4-address');
  await app.pressButton('Continuar');
}

async function capturePhotosStep(app) {
  await app.expectText('Suas fotos');
  await app.capture('5-photos-empty');
  await app.pressButton('Tirar selfie');
  await app.expectText('Podemos usar a câmera?');
  await app.capture('5-camera-undetermined');
  await app.pressButton('Permitir câmera');
  await app.expectText('Abrir ajustes');
  await app.capture('5-camera-blocked');

  await app.open({}, { permissions: { camera: 'granted' } });
  await app.pressButton('Tirar selfie');
  await app.expectText('Encaixe o rosto');
  await app.capture('5-camera-selfie');
  await app.pressButton('Tirar foto');
  await app.expectText('Seu rosto aparece bem?');
  await app.capture('5-camera-preview');
  await app.pressButton('Usar esta foto');
  await app.pressButton('Fotografar documento');
  await app.expectText('Encaixe o documento');
  await app.capture('5-camera-document');
  await app.pressButton('Tirar foto');
  await app.pressButton('Usar esta foto');
  await app.capture('5-photos');
  await app.pressButton('Continuar');
}

async function capturePinStep(app) {
  await app.enterPin('123456');
  await app.expectText('Não use números em sequência.');
  await app.capture('6-pin-weak');
  await app.enterPin('481629');
  await app.expectText('Repita a senha');
  await app.capture('6-pin-confirmation');
  await app.enterPin('481629');
}

async function captureReviewStep(app) {
  await app.pressButton('Abrir minha conta');
  await app.capture('7-review-unaccepted');
  await app.getText('Li e aceito').click();
  await app.capture('7-review');

  const restoreRequests = await app.abortRequests('POST /onboarding');
  await app.pressButton('Abrir minha conta');
  await app.expectText('Sem conexão');
  await app.capture('7-upload-failed');
  await restoreRequests();

  const releaseRequests = await app.holdRequests('POST /onboarding');
  await app.pressButton('Tentar de novo');
  await app.capture('7-upload');
  releaseRequests();
}

test.describe('new account', () => {
  test.use({ hasOwnServer: true });

  test('steps', async ({ api, app, sample }) => {
    await app.open({}, { permissions: { camera: 'undetermined' }, permissionAnswer: 'blocked' });
    await app.pressButton('Abrir conta');

    await captureContactStep(
      { api, app },
      { name: '1-phone', label: 'Celular com DDD', contact: PHONE },
    );
    await capturePersonalDataStep(app, sample.name);
    await captureContactStep({ api, app }, { name: '3-email', label: 'E-mail', contact: EMAIL });
    await captureAddressStep(app);
    await capturePhotosStep(app);
    await capturePinStep(app);
    await captureReviewStep(app);

    await app.expectText('Estamos conferindo seus documentos');
  });
});

test('terms', async ({ app }) => {
  const releaseRequests = await app.holdRequests('GET /terms');
  await app.open();
  await app.pressButton('Abrir conta');
  await app.getText('Veja como usamos seus dados').click();
  await app.capture('terms-loading');
  releaseRequests();
  await app.expectText('Versão');
  await app.capture('terms-privacy');
  await app.selectTab('Termos de uso');
  await app.capture('terms');
});

test('pending, approved and blocked', async ({ api, app }) => {
  const driver = await api.control.createDriver({ kycStatus: 'pending_review' });
  await app.open(driver, { permissions: { notifications: 'undetermined' } });
  await app.pressButton('Acompanhar análise');
  await app.expectText(/às \d\d:\d\d/);
  await app.capture('status-pending');

  await api.control.post('/identity-checks/approve', { cpf: driver.cpf });
  await app.expectText('Documentos conferidos');
  await app.capture('status-approved');

  await app.editResponses('GET /account', (account) => ({ ...account, status: 'blocked' }));
  await app.restart();
  await app.pressButton('Ver detalhes');
  await app.expectText('Ligar para o Trecho');
  await app.capture('status-blocked');
});

test('rejected', async ({ api, app, sample }) => {
  await app.open(await api.control.createDriver({ kycStatus: 'rejected', name: sample.name }));
  await app.pressButton('Ver motivo');
  await app.expectText('Motivo:');
  await app.capture('status-rejected');

  await app.pressButton('Corrigir cadastro');
  await app.expectText('Corrija seu cadastro');
  await app.capture('resubmission');
  await app.pressButton(/Fotos/);
  await takePhoto(app, /Documento/);
  await app.capture('resubmission-photos');
  await app.pressButton('Continuar');
  await app.pressButton('Voltar');
  await app.expectText('Sair sem enviar?');
  await app.capture('resubmission-exit');
});
