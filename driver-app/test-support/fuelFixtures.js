import { SERVER_TIME } from './fixtures';

export const TRUCK = { plate: 'RTD4E19', tankLitres: 600, fuelType: 'diesel_s10' };

export function buildStation(overrides) {
  return {
    id: 'station-1',
    name: 'Posto Serra Azul',
    address: null,
    highway: 'BR-163',
    highwayKm: 118,
    city: 'Rondonópolis',
    uf: 'MT',
    lat: -16.4704,
    lng: -54.6372,
    isOnline: true,
    cashbackCentsPerLitre: 10,
    dieselS10Cents: 619,
    dieselS10UpdatedAt: SERVER_TIME,
    dieselS500Cents: 605,
    dieselS500UpdatedAt: SERVER_TIME,
    distanceMetres: 350,
    savingCents: null,
    ...overrides,
  };
}

export function buildPump(stationOverrides) {
  return { pumpCode: '12345674', pumpNumber: 4, station: buildStation(stationOverrides) };
}

export function buildFuelOrder(overrides) {
  return {
    id: 'order-1',
    station: { name: 'Posto Serra Azul', city: 'Rondonópolis', uf: 'MT' },
    pumpNumber: 4,
    confirmationNumber: '5827',
    fuelType: 'diesel_s10',
    status: 'authorised',
    maxCents: 80_000,
    transactionId: null,
    endedBy: null,
    createdAt: '2027-01-08T12:31:00Z',
    expiresAt: '2027-01-08T13:01:00Z',
    ...overrides,
  };
}

export function buildReservation(overrides) {
  return {
    id: 'reservation-1',
    fuelCode: '482179305561',
    fuelType: 'diesel_s10',
    maxCents: 300_000,
    status: 'open',
    orderId: null,
    expiresAt: '2027-01-08T22:50:00Z',
    ...overrides,
  };
}

export function buildFillUp(overrides) {
  return {
    orderId: 'order-1',
    transactionId: 'transaction-1',
    stationName: 'Posto Serra Azul',
    settledAt: SERVER_TIME,
    litresMilli: 412_380,
    finalCents: 255_263,
    odometerKm: null,
    isFullTank: false,
    previousOdometerKm: null,
    kmPerLitre: null,
    centsPerKm: null,
    ...overrides,
  };
}
