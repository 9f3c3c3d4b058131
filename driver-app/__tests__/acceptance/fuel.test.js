import { screen } from '@testing-library/react-native';

import { enterAmount } from '../../test-support/enterAmount';
import { enterPin } from '../../test-support/enterPin';
import { fillField } from '../../test-support/fillField';
import { pressButton } from '../../test-support/pressButton';
import { renderApp } from '../../test-support/renderApp';
import { setUpApi } from '../../test-support/setUpApi';

const api = setUpApi();

/** Launches the app for a new driver, who releases a pump at a new station. */
async function releasePump({ cashbackCentsPerLitre, balanceCents, maxCents }) {
  const station = await api.control.createStation({ cashbackCentsPerLitre });
  const driver = await api.control.createDriver({ balanceCents });
  const { user } = await renderApp({ apiUrl: api.apiUrl, token: driver.token });

  await pressButton(user, 'Abastecer');
  await pressButton(user, 'Ler QR da bomba');
  await pressButton(user, 'Digitar o código');
  await fillField(user, 'Código da bomba', station.pumpCodes[0]);
  await pressButton(user, 'Continuar');
  await enterAmount(user, maxCents);
  await pressButton(user, 'Liberar bomba');
  await enterPin(user, driver.pin);
  await screen.findByRole('heading', { name: 'Bomba liberada' });

  const client = api.createClient(driver.token);
  const { openFuelOrders } = await client.get('/account');
  return { user, client, orderId: openFuelOrders[0].id };
}

test('acceptance check 6: a fill-up debits its final value and leaves its cashback pending', async () => {
  const { user, orderId } = await releasePump({
    cashbackCentsPerLitre: 10,
    balanceCents: 100_000,
    maxCents: 80_000,
  });

  await api.control.settleFuelOrder(orderId, { litresMilli: 120_500, finalCents: 75_000 });

  expect((await screen.findByText('Combustível')).parent).toHaveTextContent(/Diesel S10/);
  await pressButton(user, 'Fechar');
  expect(await screen.findByText('R$ 250,00')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: 'Cashback' }));
  expect(await screen.findByLabelText('Pendente: R$ 12,05')).toBeOnTheScreen();
});

test('acceptance check 7: 100 L at a rate of 6 earns R$ 6,00', async () => {
  const { orderId } = await releasePump({
    cashbackCentsPerLitre: 6,
    balanceCents: 100_000,
    maxCents: 80_000,
  });

  await api.control.settleFuelOrder(orderId, { litresMilli: 100_000, finalCents: 61_900 });

  expect(await screen.findByText('R$ 6,00 de cashback')).toBeOnTheScreen();
});

test('acceptance check 8: an unused hold expires after 30 minutes and is available again', async () => {
  const { user, client, orderId } = await releasePump({ balanceCents: 100_000, maxCents: 80_000 });
  expect(await client.get('/account')).toMatchObject({ availableCents: 20_000 });

  await api.control.advanceClock(30 * 60);

  expect(await screen.findByRole('heading', { name: 'O tempo acabou' })).toBeOnTheScreen();
  expect(await client.get(`/fuel/${orderId}`)).toMatchObject({ status: 'expired' });
  await pressButton(user, 'Voltar ao início');
  expect(await screen.findByText('R$ 1.000,00')).toBeOnTheScreen();
});
