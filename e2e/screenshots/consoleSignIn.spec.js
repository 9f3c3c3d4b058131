import { test } from '../support/fixtures.js';
import { createAnalyst, createStaffMember, submitCode, submitPassword } from '../support/staff.js';

test('sign-in', async ({ api, opsConsole }) => {
  const admin = await createStaffMember(api);
  const member = { name: 'Paulo Reis', email: 'paulo@trecho.example', role: 'analyst' };
  const { temporaryPassword } = await admin.client.post('/staff/members', member);
  const endFailure = await opsConsole.abortRequests('GET /staff/me');
  await opsConsole.open('/');
  await opsConsole.capture('unreachable');

  await endFailure();
  await opsConsole.pressButton('Tentar de novo');
  await opsConsole.expectText('Acesso restrito');
  await opsConsole.capture('password');
  await submitPassword(opsConsole, { ...member, password: 'senha-incorreta' });
  await opsConsole.expectText('E-mail ou senha incorretos.');
  await opsConsole.capture('password-incorrect');
  await submitPassword(opsConsole, { ...member, password: temporaryPassword });
  await opsConsole.expectText('Enviamos um código');
  await opsConsole.capture('code');
  await submitCode({ api, opsConsole }, member);
  await opsConsole.expectText('Crie a sua senha');
  await opsConsole.capture('new-password');
});

test('ended session', async ({ api, opsConsole }) => {
  const analyst = await createAnalyst(api);
  await opsConsole.open('/staff', analyst);
  await opsConsole.capture('admin-only');
  await opsConsole.captureDialog('Trocar senha', 'change-password');

  await analyst.client.delete('/staff/auth/session');
  await opsConsole.openLink('Postos');
  await opsConsole.expectText('continuar de onde parou');
  await opsConsole.capture('session-ended');
});

test('staff', async ({ api, opsConsole }) => {
  await createAnalyst(api);
  await opsConsole.open('/staff', await createStaffMember(api));
  await opsConsole.capture('staff');
  await opsConsole.captureDialog('Adicionar pessoa', 'staff-new');
  await opsConsole.captureDialog('Mudar acesso…', 'staff-access');
  await opsConsole.pressButton('Redefinir senha…');
  await opsConsole.fillField('Motivo', 'Esqueceu a senha');
  await opsConsole.pressButton('Redefinir senha');
  await opsConsole.expectText('Copie agora');
  await opsConsole.capture('staff-temporary-password');
});
