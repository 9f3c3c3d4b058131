/** Friday 8 January 2027, 09:41 in Brasília. */
export const SERVER_TIME = '2027-01-08T12:41:00Z';

export function buildTransaction(overrides) {
  return {
    id: 'transaction-1',
    accountId: 'account-1',
    type: 'pix_out',
    direction: 'out',
    status: 'completed',
    amountCents: 18_000,
    feeCents: 0,
    counterparty: {
      name: 'Borracharia 163',
      institution: 'Banco do Brasil',
      docMasked: '12.345.678/0001-95',
    },
    description: '',
    endToEndId: null,
    createdAt: '2027-01-08T12:12:00Z',
    ...overrides,
  };
}

export function buildAccount(overrides) {
  return {
    id: 'account-1',
    name: 'Marta Oliveira Prado',
    kycStatus: 'approved',
    status: 'active',
    branch: '0001',
    number: '1000001-7',
    balanceCents: 648_290,
    heldCents: 0,
    availableCents: 648_290,
    receivableCents: 0,
    monthCashbackCents: 9_671,
    recentTransactions: [],
    openFuelOrders: [],
    openFuelReservationId: null,
    pinLockedUntil: null,
    isPinRecoveryRequired: false,
    hasUnreadNotifications: false,
    serverTime: SERVER_TIME,
    ...overrides,
  };
}
