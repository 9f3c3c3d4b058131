import { PROFILE } from './profileFixtures';

export function buildVirtualCard(overrides) {
  return {
    id: 'virtual-1',
    kind: 'virtual',
    status: 'active',
    holderName: 'MARTA O PRADO',
    last4: '4821',
    ...overrides,
  };
}

export function buildPhysicalCard(overrides) {
  return buildVirtualCard({
    id: 'physical-1',
    kind: 'physical',
    last4: '7305',
    deliveryAddress: PROFILE.address,
    shippingStatus: 'delivered',
    carrier: 'Entregas Seriema',
    trackingCode: 'TR163364116BR',
    ...overrides,
  });
}

export function buildAuthorisation(overrides) {
  return {
    id: 'authorisation-1',
    cardId: 'virtual-1',
    kind: 'purchase',
    status: 'held',
    declineReason: null,
    merchantName: 'Restaurante Boa Viagem',
    amountCents: 4890,
    capturedCents: 0,
    expiresAt: null,
    transactionId: null,
    createdAt: '2027-01-07T15:30:00Z',
    ...overrides,
  };
}

export function buildCardOverview({
  virtualCard = buildVirtualCard(),
  physicalCard,
  authorisations = [],
} = {}) {
  return { items: [virtualCard, physicalCard].filter(Boolean), nextCursor: null, authorisations };
}
