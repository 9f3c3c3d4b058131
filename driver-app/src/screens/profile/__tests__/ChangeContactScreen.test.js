import { screen } from '@testing-library/react-native';

import { enterPin } from '../../../../test-support/enterPin';
import { pressButton } from '../../../../test-support/pressButton';
import { PROFILE } from '../../../../test-support/profileFixtures';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

async function submitPhone(phone, changeResponse = null) {
  const app = await renderScreen('ChangeContact', {
    params: { kind: 'phone' },
    responses: {
      'GET /profile': PROFILE,
      'POST /contacts/code': null,
      'POST /contacts/verify': null,
      'PUT /profile/contact': changeResponse,
    },
  });
  await app.user.paste(screen.getByLabelText('Celular com DDD'), phone);
  await pressButton(app.user, 'Receber código');
  return app;
}

async function confirmChange(user) {
  await user.paste(await screen.findByLabelText('Código de 6 números'), '305118');
  await pressButton(user, 'Trocar celular');
  await enterPin(user, '481629');
}

test('changes the phone after its code and the PIN', async () => {
  const { user, server } = await submitPhone('+55 41 98877 6655');

  await confirmChange(user);
  await screen.findByText('Celular alterado.');

  expect(server.getRequests('PUT /profile/contact')[0].body).toEqual({
    contact: '(41) 98877-6655',
    pin: '481629',
  });
});

test('sends no code to the current phone', async () => {
  const { server } = await submitPhone('65999425847');

  await screen.findByText('Este já é o celular da sua conta.');

  expect(server.getRequests('POST /contacts/code')).toEqual([]);
});

test('returns from the code to the typed phone', async () => {
  const { user } = await submitPhone('41988776655');
  await screen.findByLabelText('Código de 6 números');

  await pressButton(user, 'Voltar');

  expect(screen.getByLabelText('Celular com DDD')).toHaveDisplayValue('(41) 98877-6655');
});

test('shows the refusal of a phone that another account has', async () => {
  const title = 'Este celular já está em outra conta.';
  const { user } = await submitPhone('41988776655', createProblem(422, 'validation_failed', title));

  await confirmChange(user);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
