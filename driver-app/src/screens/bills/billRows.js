import { formatCalendarDate } from '../../utils/dates';
import { formatCents, formatSignedCents } from '../../utils/money';

/** Returns the `KeyValueList` items for the due date and the parts of the total. */
export function buildChargeRows({ dueDate, amountCents, fineCents, interestCents, discountCents }) {
  const hasAdjustment = fineCents + interestCents + discountCents > 0;
  return [
    dueDate && { label: 'Vencimento', value: formatCalendarDate(dueDate) },
    hasAdjustment && { label: 'Valor original', value: formatCents(amountCents) },
    fineCents > 0 && { label: 'Multa', value: formatCents(fineCents) },
    interestCents > 0 && { label: 'Juros', value: formatCents(interestCents) },
    discountCents > 0 && { label: 'Desconto', value: formatSignedCents(discountCents, 'out') },
  ];
}

export function buildPayeeRow({ payee, payeeDocMasked, institution }) {
  const detail = [payeeDocMasked, institution].filter(Boolean).join(' · ');
  return { label: 'Beneficiário', value: payee, detail };
}

export function buildCodeRow({ digitableLine }) {
  return { label: 'Código do boleto', value: digitableLine, isCode: true };
}

export function buildBillReceiptRows(bill) {
  return [
    ...buildChargeRows(bill),
    bill.clearingDate && { label: 'Compensação', value: formatCalendarDate(bill.clearingDate) },
    buildCodeRow(bill),
  ];
}
