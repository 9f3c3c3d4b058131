import dayjs from 'dayjs';
import { number, object, string } from 'yup';

import { generateBoletoCodes } from './boletoCodes.js';
import { DEFAULT_AMOUNT_RANGE, DEFAULT_PAYEE, getBills, getPaidBarcodes } from './registry.js';

const ISSUER_BANK_CODE = '341';
const MAX_ENCODED_CENTS = 9_999_999_999;

export const BILL_KINDS = {
  current: { label: 'Current', dueInDays: 10 },
  overdue: { label: 'Overdue', dueInDays: -7 },
  paid: { label: 'Paid', dueInDays: 10 },
  open_amount: { label: 'Open amount', dueInDays: 10 },
};

const billSchema = object({
  kind: string().oneOf(Object.keys(BILL_KINDS)).default('current'),
  amountCents: number().integer().min(0).max(MAX_ENCODED_CENTS).default(125_000),
  dueDate: string().test(
    'date',
    'dueDate must be a YYYY-MM-DD date from 2001 to 2098',
    (date) =>
      !date || (date > '2001' && date < '2099' && dayjs(date).format('YYYY-MM-DD') === date),
  ),
  payee: string().default(DEFAULT_PAYEE),
  minCents: number().integer().min(1).default(DEFAULT_AMOUNT_RANGE.minCents),
  maxCents: number().integer().min(1).default(DEFAULT_AMOUNT_RANGE.maxCents),
});

async function getDefaultDueDate(sandbox, kind) {
  const currentTime = await sandbox.getCurrentTime();
  const today = currentTime.toLocaleDateString('sv-SE', { timeZone: 'America/Sao_Paulo' });
  return dayjs(today).add(BILL_KINDS[kind].dueInDays, 'day').format('YYYY-MM-DD');
}

/** Registers a bank boleto. An amount of 0 is an open amount, as in a real code. */
export async function issueBill(sandbox, fields) {
  const { kind, payee, minCents, maxCents, ...request } = billSchema.validateSync(fields);
  const amountCents = kind === 'open_amount' ? 0 : request.amountCents;
  const dueDate = request.dueDate || (await getDefaultDueDate(sandbox, kind));
  const codes = generateBoletoCodes({ bankCode: ISSUER_BANK_CODE, amountCents, dueDate });
  const amountRange = amountCents === 0 ? { minCents, maxCents } : null;

  if (kind === 'paid') await getPaidBarcodes(sandbox).set(codes.barcode, true);
  const bill = { ...codes, kind, payee, amountCents, amountRange, dueDate };
  return getBills(sandbox).set(bill.barcode, bill);
}
