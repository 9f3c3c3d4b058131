import { screen } from '@testing-library/react-native';

import { enterPin } from '../../test-support/enterPin';
import { fillField } from '../../test-support/fillField';
import { pressButton } from '../../test-support/pressButton';
import { renderApp } from '../../test-support/renderApp';
import { setUpApi } from '../../test-support/setUpApi';

const api = setUpApi();

/** Opens the review of a bill of R$ 489,90, for a driver with R$ 1.000,00. */
async function openReview() {
  const driver = await api.control.createDriver({ balanceCents: 100_000 });
  const bill = await api.control.post('/bills', { amountCents: 48_990, payee: 'Oficina do Trevo' });
  const { user } = await renderApp({ apiUrl: api.apiUrl, token: driver.token });
  await pressButton(user, 'Pagar');
  await fillField(user, 'Código do boleto', bill.digitableLine);
  await pressButton(user, 'Continuar');
  return { user, pin: driver.pin, client: api.createClient(driver.token) };
}

async function advanceClockToFirstAttempt(client) {
  const [{ nextAttemptAt }] = (await client.get('/bills/scheduled')).items;
  await api.control.setClock(nextAttemptAt);
}

test('acceptance check 5: a boleto shows its payee and amount, and is paid', async () => {
  const { user, pin, client } = await openReview();
  expect(await screen.findByText('Oficina do Trevo')).toBeOnTheScreen();
  expect(screen.getByText('R$ 489,90')).toBeOnTheScreen();

  await pressButton(user, 'Pagar R$ 489,90');
  await enterPin(user, pin);

  await screen.findByText('Pago');
  await pressButton(user, 'Fechar');
  await user.press(await screen.findByRole('tab', { name: 'Extrato' }));
  expect(await screen.findByRole('button', { name: /Oficina do Trevo.*489,90/ })).toBeOnTheScreen();
  const { items } = await client.get('/transactions', { filter: 'out' });
  expect(items).toMatchObject([{ type: 'bill', status: 'completed', amountCents: 48_990 }]);
});

test('a scheduled bill becomes a receipt on its day', async () => {
  const { user, pin, client } = await openReview();
  await user.press(await screen.findByRole('radio', { name: /^Agendar/ }));
  await pressButton(user, 'Usar este dia');
  await pressButton(user, 'Agendar R$ 489,90');
  await enterPin(user, pin);
  await screen.findByText('Conta agendada');

  await advanceClockToFirstAttempt(client);

  expect(await screen.findByText('Pago')).toBeOnTheScreen();
});
