import { screen, within } from '@testing-library/react-native';

import { enterAmount } from '../../test-support/enterAmount';
import { enterPin } from '../../test-support/enterPin';
import { fillField } from '../../test-support/fillField';
import { pressButton } from '../../test-support/pressButton';
import { renderApp } from '../../test-support/renderApp';
import { setUpApi } from '../../test-support/setUpApi';

const api = setUpApi();

async function enterTransfer(user, amountCents) {
  await pressButton(user, 'Pix');
  await fillField(user, 'Chave Pix ou Copia e Cola', 'joao@example.com');
  await pressButton(user, 'Continuar');
  await enterAmount(user, amountCents);
}

test('acceptance check 3: a PIX of R$ 30,00 is free and leaves R$ 70,00', async () => {
  const driver = await api.control.createDriver({ balanceCents: 10_000 });
  const { user } = await renderApp({ apiUrl: api.apiUrl, token: driver.token });

  await enterTransfer(user, 3000);
  await pressButton(user, 'Revisar Pix');
  await pressButton(user, 'Enviar R$ 30,00');
  await enterPin(user, driver.pin);

  await screen.findByText('Comprovante');
  const feeRow = (await screen.findByText('Tarifa')).parent;
  expect(within(feeRow).getByText('R$ 0,00')).toBeOnTheScreen();
  await pressButton(user, 'Fechar');
  expect(await screen.findByText('R$ 70,00')).toBeOnTheScreen();
});

test('acceptance check 4: a PIX above the balance is refused with no transaction', async () => {
  const driver = await api.control.createDriver({ balanceCents: 1000 });
  const { user } = await renderApp({ apiUrl: api.apiUrl, token: driver.token });

  await enterTransfer(user, 2000);

  expect(await screen.findByText('Saldo insuficiente')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Revisar Pix' })).toBeDisabled();
  const debits = await api.createClient(driver.token).get('/transactions', { filter: 'out' });
  expect(debits.items).toHaveLength(0);
});

test('a copied code that another bank pays is announced', async () => {
  const driver = await api.control.createDriver({ balanceCents: 1000 });
  const { user, device } = await renderApp({ apiUrl: api.apiUrl, token: driver.token });
  for (const name of [
    'Pix',
    'Receber',
    'Cadastrar chave',
    'Aceitar e cadastrar',
    'Copiar código',
  ]) {
    await pressButton(user, name);
  }

  const brCode = device.controls.state.clipboardText;
  await api.control.post('/incoming-pix/code', { brCode, amountCents: 315_000 });

  expect(await screen.findByText('O dinheiro caiu')).toBeOnTheScreen();
  expect(screen.getByText('+ R$ 3.150,00')).toBeOnTheScreen();
});
