const INSURANCE = { payee: 'Seguradora Boa Viagem', amountCents: 68_940 };
const TRACKER = { payee: 'Rastreamento Via Sat', amountCents: 12_990 };
const PHONE_PLAN = { payee: 'Telecom Rota Norte', amountCents: 7990 };

const PAYMENTS = [
  [78, '09:26', INSURANCE],
  [66, '20:41', TRACKER],
  [48, '11:52', INSURANCE],
  [36, '07:38', { ...TRACKER, kind: 'overdue' }],
  [18, '12:17', INSURANCE],
  [4, '10:09', PHONE_PLAN],
];

const SAMPLE_BILLS = [
  { kind: 'paid', payee: 'Auto Elétrica Trevo', amountCents: 32_000 },
  { kind: 'open_amount', payee: 'Cartão Rede Estrada', minCents: 9500, maxCents: 250_000 },
  { kind: 'overdue', payee: 'Pneus Planalto Ltda', amountCents: 125_000 },
  { kind: 'current', payee: 'Diesel Peças Rondon', amountCents: 48_990 },
];

async function payBill({ control, driver: { client, pin } }, terms, { isScheduled = false } = {}) {
  const { digitableLine, dueDate } = await control.post('/bills', terms);
  const { lookupId } = await client.get('/bills/lookup', { boletoCode: digitableLine });
  await client.post('/bills/pay', { lookupId, scheduledFor: isScheduled ? dueDate : null, pin });
}

async function createOpenBills(context) {
  for (const terms of [INSURANCE, TRACKER]) await payBill(context, terms, { isScheduled: true });
  for (const terms of SAMPLE_BILLS) await context.control.post('/bills', terms);
}

export default [
  ...PAYMENTS.map(([daysAgo, time, terms]) => ({
    daysAgo,
    time,
    run: (context) => payBill(context, terms),
  })),
  { daysAgo: 0, run: createOpenBills },
];
