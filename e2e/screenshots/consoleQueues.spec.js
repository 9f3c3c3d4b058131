import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { createHttpClient } from '@trecho/dev';

import { REPOSITORY_ROOT } from '../support/builds.js';
import { expect, test } from '../support/fixtures.js';
import { authoriseFuel } from '../support/fuel.js';
import {
  createAnalyst,
  createSecondAdmin,
  createStaffMember,
  reportLateFillUp,
  reportProblem,
} from '../support/staff.js';

test.use({ hasOwnServer: true });

async function submitFlaggedApplication(api, name, flag) {
  const { cpf } = await api.control.createDriver({ name, kycStatus: 'pending_review' });
  await api.control.post('/identity-checks/flag', { cpf, flag });
}

async function requestPinRecovery(api, name) {
  const { phone: contact } = await api.control.createDriver({ name });
  const anonymousClient = createHttpClient(api.apiUrl);
  await anonymousClient.post('/auth/code', { contact });
  const verificationCode = await api.control.readVerificationCode(contact);
  const { token } = await anonymousClient.post('/auth/verify', { contact, verificationCode });
  const form = new FormData();
  form.append(
    'selfie',
    await openAsBlob(path.join(REPOSITORY_ROOT, 'dev/fakes/photos/selfie.png')),
  );
  await api.createClient(token).post('/auth/pin-recovery', form);
}

test('identity', async ({ api, opsConsole }) => {
  await submitFlaggedApplication(api, 'Marta Oliveira Prado', 'blurry_selfie');
  await submitFlaggedApplication(api, 'Jonas Ferreira Luz', 'name_mismatch');
  await requestPinRecovery(api, 'Célia Aparecida Albuquerque de Vasconcellos Ramos Neto');
  await opsConsole.open('/identity', await createAnalyst(api));
  await expect(opsConsole.getButton('Aprovar conta')).toBeEnabled();
  await opsConsole.capture('identity');
  await opsConsole.captureDialog('Ampliar: Documento', 'identity-photo');

  await opsConsole.pressButton('Recusar…');
  await opsConsole.pressButton('Selfie');
  await opsConsole.capture('identity-rejection');
  const endFailure = await opsConsole.failRequests('GET /staff/identity-reviews/:id/photos/selfie');
  await opsConsole.pressButton('Recusar conta');
  await opsConsole.expectText('A foto não carregou.');
  await opsConsole.capture('identity-photo-error');

  await endFailure();
  await opsConsole.page.goBack();
  await opsConsole.expectText('Este pedido já saiu da fila.');
  await opsConsole.capture('identity-decided');
  await opsConsole.openLink(/Célia/);
  await expect(opsConsole.getButton('Aprovar recuperação')).toBeEnabled();
  await opsConsole.capture('identity-recovery');
  await opsConsole.page.setViewportSize({ width: 720, height: 900 });
  await opsConsole.capture('identity-recovery');
});

test('tickets and adjustments', async ({ api, driver, opsConsole }) => {
  const station = await api.control.createStation({ name: 'Posto Serra Azul' });
  await reportProblem(driver, 'O valor está errado. O combinado para este frete era R$ 7.400,00.');
  await reportLateFillUp(api, driver, station);
  const order = await authoriseFuel(driver, station, 300_000);
  await api.control.settleFuelOrder(order.id, { litresMilli: 412_380, finalCents: 288_254 });
  await opsConsole.open('/tickets', await createStaffMember(api));

  await opsConsole.fillField(
    'Resposta ao motorista',
    'Conferimos com o banco de origem: este foi o valor enviado, sem nenhum desconto.',
  );
  await opsConsole.capture('ticket-report');
  await opsConsole.openLink(/Preço diferente/);
  await opsConsole.capture('ticket-unsent-answer');
  await opsConsole.pressButton('Continuar editando');
  await opsConsole.pressButton('Enviar resposta');
  await opsConsole.expectText('Resposta enviada.');
  await opsConsole.capture('ticket-answered');

  await opsConsole.openLink(/Preço diferente/);
  await opsConsole.captureDialog('Estornar…', 'ticket-reversal');
  await opsConsole.pressButton('Encerrar…');
  await opsConsole.fillField('Motivo', 'O posto mudou o preço durante o abastecimento.');
  await opsConsole.pressButton('Encerrar ocorrência');
  await opsConsole.expectText('Ocorrência encerrada.');
  await opsConsole.capture('ticket-closed');

  await opsConsole.openLink(/fora do prazo/);
  await opsConsole.expectText('Nada foi debitado.');
  await opsConsole.pressButton('Pedir ajuste…');
  await opsConsole.fillField('Valor', '619,00');
  await opsConsole.fillField('Texto do extrato', 'Abastecimento de 100 L');
  await opsConsole.fillField('Motivo', 'A motorista confirmou, e o posto enviou o cupom fiscal.');
  await opsConsole.capture('adjustment-new');
  await opsConsole.pressButton('Enviar para aprovação');
  await opsConsole.expectText('Ajuste enviado para aprovação.');
  await opsConsole.capture('ticket-late-settlement');

  await opsConsole.open('/adjustments', await createSecondAdmin(api));
  await opsConsole.capture('adjustments');
  await opsConsole.pressButton('Aprovar…');
  await opsConsole.capture('adjustment-approval');
  await opsConsole.pressButton('Aprovar e lançar');
  await opsConsole.pressButton('Aprovados');
  await opsConsole.expectText('Decisão');
  await opsConsole.capture('adjustments-approved');
});
