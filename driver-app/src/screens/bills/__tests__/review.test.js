import { screen, within } from '@testing-library/react-native';

import { BILL_LINE, buildBill, buildBillLookup } from '../../../../test-support/billFixtures';
import { enterAmount } from '../../../../test-support/enterAmount';
import { enterPin } from '../../../../test-support/enterPin';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';
import { buildReceipt } from '../../../../test-support/statementFixtures';
import { createProblem } from '../../../../test-support/stubServer';

const PIN = '481629';
const PAYMENT = 'POST /bills/pay';
const OVERDUE = {
  dueDate: '2027-01-05',
  paymentDeadline: '2027-01-05',
  amountCents: 125_000,
  fineCents: 2500,
  interestCents: 125,
  totalCents: 127_625,
  calendar: null,
};
const OPEN_AMOUNT = {
  amountCents: 0,
  totalCents: 0,
  amountRange: { minCents: 5000, maxCents: 90_000 },
};

function renderLookup(routeName, lookup, options) {
  return renderScreen(routeName, { params: { lookup: buildBillLookup(lookup) }, ...options });
}

const selectRadio = (user, name) => user.press(screen.getByRole('radio', { name }));
const getRow = (label) => within(screen.getByText(label).parent);

test('shows the fine and the interest of an overdue bill', async () => {
  await renderLookup('BillReview', OVERDUE);

  expect(screen.getByText('Venceu há 3 dias')).toBeOnTheScreen();
  expect(getRow('Multa').getByText('R$ 25,00')).toBeOnTheScreen();
  expect(getRow('Juros').getByText('R$ 1,25')).toBeOnTheScreen();
});

test.each([
  ['overdue', OVERDUE],
  ['already scheduled', { scheduledFor: '2027-01-12' }],
])('cannot schedule a bill that is %s', async (_name, lookup) => {
  await renderLookup('BillReview', lookup);

  expect(screen.getByRole('radio', { name: /^Agendar/ })).toBeDisabled();
});

test('warns when the payment clears after the due date', async () => {
  const dates = {
    dueDate: '2027-01-08',
    paymentDeadline: '2027-01-08',
    clearingDate: '2027-01-11',
  };
  await renderLookup('BillReview', dates);

  expect(screen.getByRole('alert')).toHaveTextContent(/depois do vencimento.*segunda, 11\/01/);
});

test('pays now and shows the receipt with the code', async () => {
  const bill = buildBill({ status: 'paid', scheduledFor: null, transactionId: 'transaction-1' });
  const responses = { [PAYMENT]: bill, 'GET /transactions/transaction-1': buildReceipt({ bill }) };
  const { user, server } = await renderLookup('BillReview', {}, { responses });

  await pressButton(user, 'Pagar R$ 1.487,50');
  await enterPin(user, PIN);

  expect(await screen.findByText(BILL_LINE)).toBeOnTheScreen();
  expect(server.getRequests(PAYMENT)).toMatchObject([
    { body: { lookupId: 'lookup-1', amountCents: 148_750, scheduledFor: null, pin: PIN } },
  ]);
});

test('refuses to pay now above the balance', async () => {
  await renderLookup('BillReview', {}, { account: { availableCents: 148_749 } });

  expect(screen.getByText('Saldo insuficiente')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pagar R$ 1.487,50' })).toBeDisabled();
});

test('schedules without funds', async () => {
  const options = { account: { availableCents: 0 }, responses: { [PAYMENT]: buildBill() } };
  const { user, server } = await renderLookup('BillReview', {}, options);

  await selectRadio(user, /^Agendar/);
  await selectRadio(user, /^12 de janeiro/);
  await pressButton(user, 'Usar este dia');
  await pressButton(user, 'Agendar R$ 1.487,50');
  await enterPin(user, PIN);

  expect(await screen.findByText('Conta agendada')).toBeOnTheScreen();
  expect(server.getRequests(PAYMENT)[0].body.scheduledFor).toBe('2027-01-12');
});

test('says that the Saturday before Carnival moves to Ash Wednesday', async () => {
  const holidays = ['2027-02-08', '2027-02-09'];
  const calendar = { firstDate: '2027-01-09', lastDate: '2027-03-01', holidays };
  const { user } = await renderLookup('BillReview', { dueDate: '2027-03-01', calendar });

  await selectRadio(user, /^Agendar/);
  await pressButton(user, 'Mês anterior');
  await selectRadio(user, /^6 de fevereiro/);

  expect(screen.getByText('Não é dia útil. Pagamos quarta, 10/02.')).toBeOnTheScreen();
});

test('offers only the days from tomorrow to the due date', async () => {
  const { user } = await renderLookup('BillReview');

  await selectRadio(user, /^Agendar/);

  const days = screen.getAllByRole('radio', { name: /de janeiro/, disabled: false });
  expect(days.at(0)).toHaveAccessibleName(/^9 de janeiro/);
  expect(days.at(-1)).toHaveAccessibleName(/^20 de janeiro/);
});

test('shows the new total after an expired lookup is renewed', async () => {
  const responses = {
    [PAYMENT]: createProblem(404, 'lookup_not_found'),
    'GET /bills/lookup': buildBillLookup(OVERDUE),
  };
  const { user } = await renderLookup('BillReview', { totalCents: 125_000 }, { responses });
  await pressButton(user, 'Pagar R$ 1.250,00');
  await enterPin(user, PIN);

  await pressButton(user, 'Conferir de novo');

  expect(await screen.findByRole('button', { name: 'Pagar R$ 1.276,25' })).toBeEnabled();
});

test.each([
  [4999, 'O mínimo desta conta é R$ 50,00.'],
  [90_001, 'O máximo desta conta é R$ 900,00.'],
])('refuses an open amount of %d centavos', async (amountCents, message) => {
  const { user } = await renderLookup('BillAmount', OPEN_AMOUNT);

  await enterAmount(user, amountCents);
  await pressButton(user, 'Revisar conta');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('reviews the open amount that the driver entered', async () => {
  const { user } = await renderLookup('BillAmount', OPEN_AMOUNT);

  await enterAmount(user, 30_000);
  await pressButton(user, 'Revisar conta');

  expect(await screen.findByRole('button', { name: 'Pagar R$ 300,00' })).toBeEnabled();
});
