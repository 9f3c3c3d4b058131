import { expect, test } from '../support/fixtures.js';
import { createAnalyst, createStaffMember, signInStaff, submitPassword } from '../support/staff.js';

async function expireSessionWithOpenForm(opsConsole, member) {
  await opsConsole.page.clock.install();
  await opsConsole.open('/atms', member);
  await opsConsole.pressButton('Novo caixa');
  await opsConsole.fillField('Nome', 'Caixa da rodoviária');
  // The browser drops the cookie at the idle timeout.
  await opsConsole.page.context().clearCookies();
  await opsConsole.page.clock.fastForward('30:00');
  await opsConsole.expectText('Sua sessão terminou');
}

test('sign-in opens the requested page', async ({ api, opsConsole }) => {
  await opsConsole.open('/drivers?query=Marta');

  await signInStaff({ api, opsConsole }, await createAnalyst(api));

  await expect(opsConsole.page.getByRole('searchbox')).toHaveValue('Marta');
});

test('an incorrect password keeps the e-mail', async ({ api, opsConsole }) => {
  const { email } = await createAnalyst(api);
  await opsConsole.open('/');

  await submitPassword(opsConsole, { email, password: 'senha-incorreta' });

  await opsConsole.expectText('E-mail ou senha incorretos.');
  await expect(opsConsole.getField('E-mail')).toHaveValue(email);
});

test('sign-out ends the session on the server', async ({ api, opsConsole }) => {
  const analyst = await createAnalyst(api);
  await opsConsole.open('/atms', analyst);

  await opsConsole.pressButton('Sair');

  await expect(opsConsole.getField('E-mail')).toHaveValue('');
  await expect(analyst.client.get('/staff/me')).rejects.toMatchObject({ status: 401 });
});

test('an idle timeout hides an open form until its member signs in', async ({
  api,
  opsConsole,
}) => {
  const analyst = await createAnalyst(api);
  await expireSessionWithOpenForm(opsConsole, analyst);
  await expect(opsConsole.getText('Novo caixa')).toHaveCount(0);

  await signInStaff({ api, opsConsole }, analyst);

  await expect(opsConsole.getField('Nome')).toHaveValue('Caixa da rodoviária');
});

test('another member does not inherit an open form', async ({ api, opsConsole }) => {
  await expireSessionWithOpenForm(opsConsole, await createAnalyst(api));

  await signInStaff({ api, opsConsole }, await createStaffMember(api));

  await opsConsole.pressButton('Novo caixa');
  await expect(opsConsole.getField('Nome')).toHaveValue('');
});

test('a new member replaces the temporary password', async ({ api, opsConsole }) => {
  const email = 'paulo.reis@trecho.example';
  await opsConsole.open('/staff', await createStaffMember(api));
  await opsConsole.pressButton('Adicionar pessoa');
  await opsConsole.fillField('Nome completo', 'Paulo Reis');
  await opsConsole.fillField('E-mail', email);
  await opsConsole.pressButton('Adicionar');
  const password = await opsConsole.page.getByRole('code').textContent();
  await opsConsole.pressButton('Já guardei');
  await opsConsole.pressButton('Sair');

  await signInStaff({ api, opsConsole }, { email, password });
  await opsConsole.fillField('Senha temporária', password);
  await opsConsole.fillField('Senha nova', 'café forte na boleia');
  await opsConsole.fillField('Repita a senha', 'café forte na boleia');
  await opsConsole.pressButton('Salvar e entrar');

  await opsConsole.expectText('Paulo Reis');
});
