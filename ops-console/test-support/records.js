const createdAt = '2026-03-10T12:00:00Z';

export const ANALYST = {
  id: 'analyst-1',
  name: 'Renata Lima',
  email: 'renata@trecho.example',
  role: 'analyst',
  isActive: true,
};

export const ADMIN = { ...ANALYST, id: 'admin-1', name: 'Ana Souza', role: 'admin' };

export const DRIVER = {
  accountId: 'account-1',
  name: 'Marta Oliveira Prado',
  cpfMasked: '***.456.789-**',
  birthDate: '1984-03-14',
  age: 42,
  city: 'Rondonópolis',
  uf: 'MT',
  status: 'active',
  kycStatus: 'approved',
  balanceCents: 100_000,
  heldCents: 0,
  receivableCents: 0,
  createdAt,
};

export const REVIEW = {
  id: 'review-1',
  name: DRIVER.name,
  kind: 'application',
  status: 'pending',
  flags: ['blurry_selfie'],
  photos: ['selfie', 'document'],
  attemptNumber: 1,
  driver: DRIVER,
  createdAt,
};

export const STATION = {
  id: 'station-1',
  name: 'Posto Serra Azul',
  cnpj: '11222333000181',
  city: 'Rondonópolis',
  uf: 'MT',
  lat: -16.4673,
  lng: -54.6372,
  dieselS10Cents: 619,
  dieselS500Cents: 605,
  cashbackCentsPerLitre: 10,
  active: true,
  isEnabled: true,
  isOnline: true,
  lastPolledAt: createdAt,
  apiKeyCreatedAt: createdAt,
  owedCents: 0,
  pumps: [{ number: 1, code: '12345674' }],
  openOrders: [],
  createdAt,
};

export const FUEL_ORDER = {
  id: 'order-1',
  status: 'settled',
  confirmationNumber: '4821',
  station: STATION,
  finalCents: 61_900,
  createdAt,
};

export const TICKET = {
  id: 'ticket-1',
  protocolNumber: '100001',
  kind: 'driver_report',
  status: 'open',
  accountId: DRIVER.accountId,
  driverName: DRIVER.name,
  description: 'O valor está errado.',
  hasAnswer: false,
  messages: [],
  createdAt,
};

export const ADJUSTMENT = {
  id: 'adjustment-1',
  status: 'pending',
  driverName: DRIVER.name,
  direction: 'in',
  amountCents: 2_550,
  requesterId: 'admin-2',
  createdAt,
};
