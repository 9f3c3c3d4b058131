import { screen, waitFor } from '@testing-library/react-native';

import { enterAmount } from '../../../../test-support/enterAmount';
import { enterPin } from '../../../../test-support/enterPin';
import { fillField } from '../../../../test-support/fillField';
import { buildTransaction } from '../../../../test-support/fixtures';
import { buildLimit, buildLookup } from '../../../../test-support/pixFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const PIN = '481629';
const SOURCE = { kind: 'key', key: 'joao@example.com' };
const RECENT_PAYMENTS = [{ amountCents: 3000, createdAt: '2027-01-08T12:36:00Z' }];

function renderAmount({ lookup, ...options } = {}) {
  const params = { lookup: buildLookup(lookup), source: SOURCE };
  return renderScreen('PixAmount', { params, ...options });
}

function renderConfirmation({ lookup, amountCents = 3000, ...options } = {}) {
  const params = { lookup: buildLookup(lookup), source: SOURCE, amountCents };
  return renderScreen('PixConfirm', { params, ...options });
}

test('sends the amount and the message, then opens the receipt', async () => {
  const { user, server, getCurrentRoute } = await renderAmount({
    responses: { 'POST /pix/send': buildTransaction() },
  });

  await enterAmount(user, 3000);
  await pressButton(user, 'Escrever mensagem');
  await fillField(user, 'Para quem vai receber', 'Pneu');
  await pressButton(user, 'Pronto');
  await pressButton(user, 'Revisar Pix');
  await pressButton(user, 'Enviar R$ 30,00');
  await enterPin(user, PIN);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Receipt'));
  expect(server.getRequests('POST /pix/send')).toMatchObject([
    { body: { lookupId: 'lookup-1', amountCents: 3000, message: 'Pneu', pin: PIN } },
  ]);
});

test('a zero amount asks for a value', async () => {
  const { user } = await renderAmount();

  await pressButton(user, 'Revisar Pix');

  expect(await screen.findByText('Digite um valor.')).toBeOnTheScreen();
});

test('an amount above the limit names the limit and what is left', async () => {
  const limit = buildLimit({ period: 'night', remainingCents: 70_000 });
  const { user } = await renderAmount({ lookup: { limit } });

  await enterAmount(user, 70_001);

  expect(screen.getByText('Passa do seu limite noturno. Restam R$ 700,00.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Revisar Pix' })).toBeDisabled();
});

test('a pasted message above 140 characters is kept and explained', async () => {
  const { user } = await renderAmount();

  await pressButton(user, 'Escrever mensagem');
  await fillField(user, 'Para quem vai receber', 'a'.repeat(141));

  expect(
    await screen.findByText('A mensagem tem 141 caracteres. O máximo é 140.'),
  ).toBeOnTheScreen();
});

test('a fixed amount above the balance cannot be sent', async () => {
  await renderConfirmation({
    lookup: { amountCents: 18_000, isAmountFixed: true },
    account: { availableCents: 17_999 },
  });

  expect(screen.getByText('Saldo insuficiente')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enviar R$ 180,00' })).toBeDisabled();
});

test('the amount of a recent payment gets a warning', async () => {
  await renderConfirmation({ lookup: { recentPayments: RECENT_PAYMENTS }, amountCents: 3000 });

  expect(screen.getByText(/já enviou R\$ 30,00 para João Batista Lima às 09:36/)).toBeOnTheScreen();
});

test('another amount gets no warning', async () => {
  await renderConfirmation({ lookup: { recentPayments: RECENT_PAYMENTS }, amountCents: 3001 });

  expect(screen.queryByText(/Pix repetido/)).not.toBeOnTheScreen();
});

test("the server's refusal stays on the screen", async () => {
  const { user } = await renderConfirmation({
    responses: { 'POST /pix/send': createProblem(422, 'night_limit_exceeded', 'Passa do limite.') },
  });

  await pressButton(user, 'Enviar R$ 30,00');
  await enterPin(user, PIN);

  expect(await screen.findByText('Passa do limite.')).toBeOnTheScreen();
});

test('an expired lookup is renewed with the amount kept', async () => {
  const { user } = await renderConfirmation({
    responses: {
      'POST /pix/send': createProblem(404, 'lookup_not_found'),
      'GET /pix/keys/lookup': buildLookup({ lookupId: 'lookup-2', institution: 'Caixa' }),
    },
  });
  await pressButton(user, 'Enviar R$ 30,00');
  await enterPin(user, PIN);

  await pressButton(user, 'Conferir de novo');

  expect(await screen.findByText('Caixa')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enviar R$ 30,00' })).toBeEnabled();
});
