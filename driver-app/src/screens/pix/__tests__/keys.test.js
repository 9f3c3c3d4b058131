import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { buildPixKey } from '../../../../test-support/pixFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { PROFILE } from '../../../../test-support/profileFixtures';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

function renderKeys(keys, responses) {
  return renderScreen('PixKeys', {
    responses: { 'GET /pix/keys': { items: keys }, 'GET /profile': PROFILE, ...responses },
  });
}

test('the first key defaults to the CPF', async () => {
  const { user, server } = await renderKeys([], { 'POST /pix/keys': buildPixKey() });

  await pressButton(user, 'Cadastrar chave');
  await pressButton(user, 'Aceitar e cadastrar');

  await screen.findByText('Chave cadastrada.');
  expect(server.getRequests('POST /pix/keys')[0].body).toEqual({ keyType: 'cpf' });
});

test('the consent for a phone key says what others can learn', async () => {
  const { user } = await renderKeys([]);
  await pressButton(user, 'Cadastrar chave');

  await user.press(await screen.findByRole('tab', { name: 'Celular' }));

  expect(screen.getByText(/nome completo, parte do seu CPF.*é uma chave Pix/)).toBeOnTheScreen();
});

test('a new contact is registered after its code', async () => {
  const { user, server } = await renderKeys([], {
    'POST /pix/keys': createProblem(422, 'contact_not_verified'),
    'POST /contacts/code': null,
    'POST /contacts/verify': null,
  });
  await pressButton(user, 'Cadastrar chave');
  await user.press(await screen.findByRole('tab', { name: 'E-mail' }));
  await fillField(user, 'E-mail', 'frete@example.com');
  await pressButton(user, 'Aceitar e cadastrar');
  await screen.findByText('Confirme que é seu');
  server.setResponse('POST /pix/keys', buildPixKey());

  await fillField(user, 'Código de 6 números', '123456');

  await screen.findByText('Chave cadastrada.');
  expect(server.getRequests('POST /pix/keys')[1].body.value).toBe('frete@example.com');
});

test('a new contact takes the code that was sent under 30 seconds ago', async () => {
  const { user } = await renderKeys([], {
    'POST /pix/keys': createProblem(422, 'contact_not_verified'),
    'POST /contacts/code': createProblem(429, 'rate_limited', '', { retryAfterSeconds: 20 }),
  });
  await pressButton(user, 'Cadastrar chave');
  await user.press(await screen.findByRole('tab', { name: 'E-mail' }));

  await pressButton(user, 'Aceitar e cadastrar');

  expect(await screen.findByLabelText('Código de 6 números')).toBeOnTheScreen();
});

test('a key held at another bank shows its cause', async () => {
  const refusal = createProblem(409, 'pix_key_held_elsewhere', 'Está em outro banco.');
  const { user } = await renderKeys([], { 'POST /pix/keys': refusal });

  await pressButton(user, 'Cadastrar chave');
  await pressButton(user, 'Aceitar e cadastrar');

  expect(await screen.findByText('Está em outro banco.')).toBeOnTheScreen();
});

test('five keys disable registration', async () => {
  await renderKeys(Array.from({ length: 5 }, (_, index) => buildPixKey({ id: `key-${index}` })));

  expect(await screen.findByRole('button', { name: 'Cadastrar chave' })).toBeDisabled();
});

test('the confirmation reuses the open modal, since iOS cannot swap two', async () => {
  const { user } = await renderKeys([buildPixKey()]);
  await pressButton(user, /99942-5847/);
  const closeButton = screen.getByRole('button', { name: 'Fechar' });

  await pressButton(user, 'Excluir');

  expect(screen.getByText('Excluir esta chave?')).toBeOnTheScreen();
  expect(closeButton).toBeOnTheScreen();
});

test('a key is removed after a confirmation', async () => {
  const { user, server } = await renderKeys([buildPixKey()], { 'DELETE /pix/keys/key-1': null });
  await pressButton(user, /99942-5847/);
  await pressButton(user, 'Excluir');
  server.setResponse('GET /pix/keys', { items: [] });

  await pressButton(user, 'Excluir chave');

  expect(await screen.findByText('Você ainda não tem chave')).toBeOnTheScreen();
});
