import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test-support/pressButton';
import { PROFILE } from '../../../../test-support/profileFixtures';
import { renderScreen } from '../../../../test-support/renderScreen';
import { NETWORK_ERROR } from '../../../../test-support/stubServer';

async function renderWithNumber(number, saveResponse = null) {
  const app = await renderScreen('ChangeAddress', {
    responses: { 'GET /profile': PROFILE, 'PUT /profile/address': saveResponse },
  });
  await app.user.paste(await screen.findByLabelText('Número'), number);
  return app;
}

test('saves the edited address', async () => {
  const { user, server } = await renderWithNumber(' S/N ');

  await pressButton(user, 'Salvar');
  await screen.findByText('Endereço salvo.');

  expect(server.getRequests('PUT /profile/address')[0].body).toMatchObject({
    street: 'Rua das Araras',
    number: 'S/N',
  });
});

test('keeps the typed address when the save fails', async () => {
  const { user } = await renderWithNumber('845', NETWORK_ERROR);

  await pressButton(user, 'Salvar');
  await screen.findByText(/Sem conexão/);

  expect(screen.getByLabelText('Número')).toHaveDisplayValue('845');
});

test('asks before discarding changes', async () => {
  const { user } = await renderWithNumber('845');

  await pressButton(user, 'Voltar');

  expect(screen.getByRole('heading', { name: 'Sair sem salvar?' })).toBeOnTheScreen();
});
