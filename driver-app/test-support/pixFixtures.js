export function buildLimit(overrides) {
  return {
    period: 'daily',
    limitCents: 500_000,
    maxLimitCents: 10_000_000,
    usedCents: 0,
    remainingCents: 500_000,
    isInForce: true,
    pendingIncrease: null,
    ...overrides,
  };
}

export function buildLookup(overrides) {
  return {
    lookupId: 'lookup-1',
    keyType: 'email',
    key: 'joao@example.com',
    displayKey: 'joao@example.com',
    name: 'João Batista Lima',
    institution: 'Banco Ipê',
    docMasked: '***.596.505-**',
    account: null,
    amountCents: null,
    isAmountFixed: false,
    description: null,
    hasRecurrenceOffer: false,
    limit: buildLimit(),
    recentPayments: [],
    ...overrides,
  };
}

export function buildPixKey(overrides) {
  return {
    id: 'key-1',
    keyType: 'phone',
    value: '+5565999425847',
    displayValue: '(65) 99942-5847',
    brCode: 'code-without-amount',
    ...overrides,
  };
}
