import { getBankByCode } from '@brazilian-utils/brazilian-utils/get-bank-by-code';
import { isBusinessDay } from '@brazilian-utils/brazilian-utils/is-business-day';
import dayjs from 'dayjs';

import { SandboxError } from '../errors.js';
import { POPULAR_BANKS } from '../pix/banks.js';

const FINE_RATE = 0.02;
const DAILY_INTEREST_RATE = 0.01 / 30;
const PAYEE_DOCUMENT = '11222333000181';
const PAYEES_BY_SEGMENT = {
  1: 'Prefeitura de Serra Azul',
  2: 'Águas do Cerrado',
  3: 'Energia Centro-Oeste',
  4: 'Telecom Rota Norte',
  5: 'Secretaria da Fazenda',
  7: 'Departamento de Trânsito',
};

export const DEFAULT_PAYEE = 'Pneus Planalto Ltda';
export const DEFAULT_AMOUNT_RANGE = { minCents: 1, maxCents: 10_000_000 };

export const getBills = (sandbox) => sandbox.store.getCollection('bills');
export const getPaidBarcodes = (sandbox) => sandbox.store.getCollection('paidBarcodes');

// The library's holidays include Carnival Tuesday but not the Monday, on which banks close too.
function isCarnivalMonday(day) {
  return (
    day.day() === 1 && [1, 2].includes(day.month()) && !isBusinessDay(day.add(1, 'day').toDate())
  );
}

function findBusinessDay(day) {
  const isOpen = isBusinessDay(day.toDate()) && !isCarnivalMonday(day);
  return isOpen ? day : findBusinessDay(day.add(1, 'day'));
}

/** Returns the last day without a fine. Nothing clears on the last business day of a year. */
function getPaymentDeadline(dueDate) {
  const businessDay = findBusinessDay(dayjs(dueDate));
  const nextBusinessDay = findBusinessDay(businessDay.add(1, 'day'));
  return nextBusinessDay.isSame(businessDay, 'year') ? businessDay : nextBusinessDay;
}

function calculateAmounts({ amountCents, dueDate }, paymentDate) {
  const isLate = dueDate && getPaymentDeadline(dueDate).isBefore(paymentDate, 'day');
  const lateDayCount = isLate ? dayjs(paymentDate).diff(dueDate, 'day') : 0;
  const fineCents = isLate ? Math.round(amountCents * FINE_RATE) : 0;
  const interestCents = Math.round(amountCents * DAILY_INTEREST_RATE * lateDayCount);
  const totalCents = amountCents + fineCents + interestCents;
  return { amountCents, fineCents, interestCents, discountCents: 0, totalCents };
}

/** Returns the bill of a code that the sandbox did not issue, from its encoded fields. */
function buildEncodedBill({ segment, amountCents, dueDate }) {
  return {
    payee: PAYEES_BY_SEGMENT[segment] ?? DEFAULT_PAYEE,
    amountCents: amountCents ?? 0,
    amountRange: amountCents ? null : DEFAULT_AMOUNT_RANGE,
    dueDate,
  };
}

function getBankName(bankCode) {
  return (POPULAR_BANKS.find(({ code }) => code === bankCode) ?? getBankByCode(bankCode))?.name;
}

export function registerRegistry(sandbox) {
  const paidBarcodes = getPaidBarcodes(sandbox);
  const openAmountBarcodes = sandbox.store.getCollection('openAmountBarcodes');
  const isPaid = (barcode) => paidBarcodes.get(barcode) && !openAmountBarcodes.get(barcode);

  sandbox.switches.define('billLookup', {
    label: 'Boleto lookups',
    options: [
      { value: 'payable', label: 'Found' },
      { value: 'not_found', label: 'Not registered' },
      { value: 'cancelled', label: 'Cancelled by the issuer' },
    ],
  });

  sandbox.gateway.post('/bills/lookups', async ({ body: lookup }, response) => {
    const { barcode, bankCode, paymentDate } = lookup;
    const status = isPaid(barcode) ? 'paid' : sandbox.switches.get('billLookup');
    if (status === 'not_found') {
      throw new SandboxError(404, 'not_found', 'the billLookup switch is not_found');
    }
    const bill = getBills(sandbox).get(barcode) ?? buildEncodedBill(lookup);
    if (bill.amountRange) await openAmountBarcodes.set(barcode, true);
    response.json({
      status,
      payeeName: bill.payee,
      payeeDocument: PAYEE_DOCUMENT,
      institution: bankCode && getBankName(bankCode),
      dueDate: bill.dueDate,
      amountRange: bill.amountRange,
      ...calculateAmounts(bill, paymentDate),
    });
  });

  sandbox.paymentHandlers.set('bill', {
    selectOutcome: ({ instruction }) =>
      isPaid(instruction.barcode) ? { outcome: 'rejected', reason: 'Esta conta já foi paga.' } : {},
    async onFinalised({ status, instruction }) {
      if (status === 'completed') await paidBarcodes.set(instruction.barcode, true);
    },
  });
}
