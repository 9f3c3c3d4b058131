export const BILL_LINE = '34199.33084 40437.361252 09429.301774 7 16970000148750';
export const BILL_BARCODE = '34197169700001487509330840437361250942930177';

const TERMS = {
  barcode: BILL_BARCODE,
  digitableLine: BILL_LINE,
  payee: 'Pneus Planalto Ltda',
  payeeDocMasked: '11.222.333/0001-81',
  institution: 'Itaú',
  dueDate: '2027-01-20',
  paymentDeadline: '2027-01-20',
  amountCents: 148_750,
  fineCents: 0,
  interestCents: 0,
  discountCents: 0,
  totalCents: 148_750,
  amountRange: null,
};

export function buildBillLookup(overrides) {
  return {
    ...TERMS,
    lookupId: 'lookup-1',
    lookupDate: '2027-01-08',
    clearingDate: '2027-01-08',
    calendar: { firstDate: '2027-01-09', lastDate: '2027-01-20', holidays: [] },
    scheduledFor: null,
    ...overrides,
  };
}

export function buildBill(overrides) {
  return {
    ...TERMS,
    id: 'bill-1',
    status: 'scheduled',
    scheduledFor: '2027-01-12',
    failureReason: null,
    transactionId: null,
    clearingDate: null,
    createdAt: '2027-01-08T12:12:00Z',
    ...overrides,
  };
}
