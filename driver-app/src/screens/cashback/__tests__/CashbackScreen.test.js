import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';

const CASHBACK = {
  id: 'order-1',
  transactionId: 'transaction-1',
  stationName: 'Posto Serra Azul',
  litresMilli: 412_380,
  cashbackCentsPerLitre: 10,
  amountCents: 4_123,
  status: 'pending',
};

function renderCashback(overrides, options) {
  const summary = {
    totalCents: 123_471,
    pendingCents: 4_123,
    creditedCents: 119_348,
    months: [],
    items: [CASHBACK],
    nextCursor: null,
    ...overrides,
  };
  return renderScreen('Cashback', { responses: { 'GET /cashback': summary }, ...options });
}

test('splits the total into credited and pending', async () => {
  await renderCashback({ creditedCents: 119_348, pendingCents: 4_123 });

  expect(await screen.findByLabelText('Já creditado: R$ 1.193,48')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pendente: R$ 41,23')).toBeOnTheScreen();
});

test('describes each bar to a screen reader', async () => {
  await renderCashback({ months: [{ month: '2026-12', amountCents: 23_140 }] });

  expect(await screen.findByLabelText('dezembro: R$ 231,40')).toBeOnTheScreen();
});

test('a cancelled cashback has no plus sign', async () => {
  await renderCashback({ items: [{ ...CASHBACK, status: 'cancelled' }] });

  expect(await screen.findByRole('button', { name: /Cancelado/ })).not.toHaveTextContent(/\+/);
});

test('a fill-up opens its receipt', async () => {
  const { user, getCurrentRoute } = await renderCashback();

  await user.press(await screen.findByText('412,380 L × R$ 0,10'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Receipt',
    params: { transactionId: 'transaction-1' },
  });
});

test('the empty state leads to the stations', async () => {
  const { user, getCurrentRoute } = await renderCashback({ items: [] });

  await pressButton(user, 'Ver postos perto de mim');

  expect(getCurrentRoute().name).toBe('Stations');
});

test('offers a retry offline when nothing is stored', async () => {
  await renderCashback({}, { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
});
