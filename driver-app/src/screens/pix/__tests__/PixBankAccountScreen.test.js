import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { buildLookup } from '../../../../test-support/pixFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const BANKS = [
  { ispb: '00360305', code: '104', name: 'Caixa' },
  { ispb: '60701190', code: '341', name: 'Itaú' },
];

function renderForm(lookupResponse = buildLookup()) {
  return renderScreen('PixBankAccount', {
    responses: { 'GET /pix/banks': { items: BANKS }, 'POST /pix/accounts/lookup': lookupResponse },
  });
}

async function submitForm(user) {
  await fillField(user, 'Agência, sem o dígito', '4321');
  await fillField(user, 'Conta, com o dígito', '76543-2');
  await fillField(user, 'Nome de quem vai receber', 'João Lima');
  await fillField(user, 'CPF ou CNPJ', '02059650593');
  await pressButton(user, /Escolher o banco/);
  await pressButton(user, /Itaú/);
  await pressButton(user, 'Continuar');
}

test('fields typed before choosing the bank are sent with it', async () => {
  const { user, server } = await renderForm();

  await submitForm(user);

  await screen.findByText('Valor do Pix');
  expect(server.getRequests('POST /pix/accounts/lookup')[0].body).toEqual({
    ispb: '60701190',
    branch: '4321',
    accountNumber: '76543-2',
    accountType: 'checking',
    name: 'João Lima',
    document: '020.596.505-93',
  });
});

test('a missing bank is reported', async () => {
  const { user } = await renderForm();

  await pressButton(user, 'Continuar');

  expect(await screen.findByText('Escolha o banco.')).toBeOnTheScreen();
});

test("the server's field error is shown", async () => {
  const fieldErrors = { document: 'CPF ou CNPJ inválido.' };
  const { user } = await renderForm(createProblem(422, 'validation_failed', '', { fieldErrors }));

  await submitForm(user);

  expect(await screen.findByText('CPF ou CNPJ inválido.')).toBeOnTheScreen();
});

test.each(['ITAU', '341'])('searching for %s lists only Itaú', async (query) => {
  const { user } = await renderForm();
  await pressButton(user, /Escolher o banco/);

  await fillField(user, 'Nome ou número', query);

  expect(await screen.findByText('Itaú')).toBeOnTheScreen();
  expect(screen.queryByText('Caixa')).not.toBeOnTheScreen();
});
