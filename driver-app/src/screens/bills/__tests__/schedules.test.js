import { act, screen } from '@testing-library/react-native';

import { buildBill, buildBillLookup } from '../../../../test-support/billFixtures';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { createProblem } from '../../../../test-support/stubServer';

const BILL = 'GET /bills/bill-1';
const SCHEDULED_BILLS = 'GET /bills/scheduled';

const buildPage = (...items) => ({ items, nextCursor: null });
const renderBill = (responses) => renderScreen('Bill', { params: { billId: 'bill-1' }, responses });

test('leads from an empty list to a payment', async () => {
  const responses = { [SCHEDULED_BILLS]: buildPage() };
  const { user, getCurrentRoute } = await renderScreen('ScheduledBills', { responses });

  await pressButton(user, 'Pagar uma conta');

  expect(getCurrentRoute().name).toBe('BillHome');
});

test('lists a failed bill under all bills', async () => {
  const responses = { 'GET /bills': buildPage(buildBill({ status: 'failed' })) };
  const { user } = await renderScreen('ScheduledBills', { responses });

  await user.press(screen.getByText('Todas'));

  expect(await screen.findByText('Não paga')).toBeOnTheScreen();
});

test('opens a listed bill read-only while offline', async () => {
  const responses = { [SCHEDULED_BILLS]: buildPage(buildBill()) };
  const { user, setOnline } = await renderScreen('ScheduledBills', { responses });
  await screen.findByText('Para 12/01/2027');
  await setOnline(false);

  await pressButton(user, /Pneus Planalto/);

  expect(await screen.findByRole('button', { name: 'Cancelar agendamento' })).toBeDisabled();
});

test('cancels a schedule after confirmation', async () => {
  const cancelledBill = buildBill({ status: 'cancelled' });
  const { user, server } = await renderBill({
    [BILL]: buildBill(),
    'POST /bills/bill-1/cancel': cancelledBill,
  });
  await pressButton(user, 'Cancelar agendamento');
  server.setResponse(BILL, cancelledBill);

  await pressButton(user, 'Sim, cancelar');

  expect(await screen.findByText('Agendamento cancelado')).toBeOnTheScreen();
  expect(server.getRequests('POST /bills/bill-1/cancel')).toHaveLength(1);
});

test('shows why a cancellation was refused', async () => {
  const refusal = createProblem(409, 'bill_not_scheduled', 'Já foi processado.');
  const { user } = await renderBill({ [BILL]: buildBill(), 'POST /bills/bill-1/cancel': refusal });

  await pressButton(user, 'Cancelar agendamento');
  await pressButton(user, 'Sim, cancelar');

  expect(await screen.findByText('Já foi processado.')).toBeOnTheScreen();
});

test('reviews a failed schedule again without retyping its code', async () => {
  const { user } = await renderBill({
    [BILL]: buildBill({ status: 'failed', failureReason: 'Saldo insuficiente.' }),
    'GET /bills/lookup': buildBillLookup(),
  });

  await pressButton(user, 'Conferir e pagar');

  expect(await screen.findByText('Total a pagar')).toBeOnTheScreen();
});

test('a tapped push shows why the bill is delayed', async () => {
  const responses = { [BILL]: buildBill({ failureReason: 'Saldo insuficiente.' }) };
  const { device } = await renderScreen('Home', { responses });

  await act(() => device.controls.tapNotification({ subjectType: 'bill', subjectId: 'bill-1' }));

  expect(await screen.findByText('Saldo insuficiente.')).toBeOnTheScreen();
});
