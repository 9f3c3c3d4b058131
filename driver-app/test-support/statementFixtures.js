import { buildTransaction } from './fixtures';

export function buildReceipt(overrides) {
  const transaction = buildTransaction(overrides);
  return {
    payer: { name: 'Marta Oliveira Prado', institution: 'Trecho', docMasked: '***.982.247-**' },
    payee: transaction.counterparty,
    verificationCode: '7K2M9QXD4TBWH6RC',
    verificationUrl: 'https://trecho.example/r/token',
    ...transaction,
  };
}

export function buildFuelReceipt(fuelOverrides, overrides) {
  return buildReceipt({
    type: 'fuel',
    amountCents: 255_263,
    counterparty: { name: 'Posto Serra Azul', institution: '', docMasked: '12.345.678/0001-95' },
    fuel: {
      orderId: 'order-1',
      pumpNumber: 4,
      fuelType: 'diesel_s10',
      maxCents: 280_000,
      litresMilli: 412_380,
      pricePerLitreCents: 619,
      cashbackCentsPerLitre: 10,
      cashbackCents: 4_123,
      cashbackStatus: 'pending',
      cashbackCreditAt: '2027-01-08T14:12:00Z',
      odometerKm: null,
      ...fuelOverrides,
    },
    ...overrides,
  });
}

export function buildStatementPage(items, overrides) {
  return { items, nextCursor: null, days: [], ...overrides };
}

export function buildRecentReceipts(items, overrides) {
  return { items, days: [], hasOlderItems: false, ...overrides };
}

export function buildTicket(overrides) {
  return {
    id: 'ticket-1',
    protocolNumber: '100001',
    status: 'open',
    isDriverReport: true,
    description: 'O dinheiro não chegou.',
    transactionId: 'transaction-1',
    transactionType: 'pix_out',
    amountCents: 18_000,
    counterpartyName: 'Borracharia 163',
    createdAt: '2027-01-08T12:30:00Z',
    messages: [],
    ...overrides,
  };
}
