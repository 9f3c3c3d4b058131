const TRUCK = { plate: 'QCT4E81', tankLitres: 600, fuelType: 'diesel_s10' };
const FIRST_ODOMETER_KM = 412_350;
const FIRST_FILL_UP_DAYS_AGO = 88;
const DAYS_PER_LEG = 3;
const LEG_COUNT = 30;
const HOLD_CENTS = 320_000;
const DISPENSING_SECONDS = 9 * 60;
const CASHBACK_DUE_MINUTES = 130;
const FREIGHT_CENTS_PER_KM = 335;

// A grain hauler's circuit: where each leg ends, and who pays its freight.
const ROUTE = [
  {
    stationName: 'Posto Serra Azul',
    distanceKm: 905,
    payerName: 'Transportadora Rota Norte Ltda',
    payerDocument: '11222333000181',
  },
  {
    stationName: 'Posto Teles Pires',
    distanceKm: 846,
    payerName: 'Fertilizantes Terra Roxa S.A.',
    payerDocument: '99104527000123',
  },
  {
    stationName: 'Posto Tuiuiú',
    distanceKm: 972,
    payerName: 'Cooperativa Grãos do Cerrado',
    payerDocument: '99238160000130',
  },
  {
    stationName: 'Posto Erva-Mate',
    distanceKm: 818,
    payerName: 'Sementes Vale Dourado Ltda',
    payerDocument: '99371845000150',
  },
  {
    stationName: 'Posto Abelha Jataí',
    distanceKm: 934,
    payerName: 'Armazéns Campo Limpo Ltda',
    payerDocument: '99460392000139',
  },
];
// Seven variations against the route's five legs, so that no two fill-ups are alike.
const VARIATIONS = [
  { detourKm: 0, kmPerLitre: 2.31, freightTime: '08:12', fillUpTime: '14:26' },
  { detourKm: 37, kmPerLitre: 2.18, freightTime: '09:47', fillUpTime: '11:03' },
  { detourKm: 12, kmPerLitre: 2.44, freightTime: '07:35', fillUpTime: '17:41' },
  { detourKm: 58, kmPerLitre: 2.27, freightTime: '10:21', fillUpTime: '13:18' },
  { detourKm: 21, kmPerLitre: 2.38, freightTime: '08:54', fillUpTime: '19:07' },
  { detourKm: 74, kmPerLitre: 2.22, freightTime: '11:09', fillUpTime: '15:52' },
  { detourKm: 45, kmPerLitre: 2.49, freightTime: '09:03', fillUpTime: '10:34' },
];

async function receiveFreight({ control, driver }, { distanceKm, payerName, payerDocument }) {
  await control.sendIncomingPix({
    cpf: driver.cpf,
    amountCents: Math.round((distanceKm * FREIGHT_CENTS_PER_KM) / 1000) * 1000,
    payerName,
    payerDocument,
    message: `Frete de ${distanceKm} km`,
  });
}

async function fillTank({ control, driver, stations }, leg) {
  const { pumpCodes } = stations.find((station) => station.name === leg.stationName);
  const order = await driver.client.post('/fuel/authorise', {
    pumpCode: pumpCodes[leg.index % pumpCodes.length],
    fuelType: TRUCK.fuelType,
    maxCents: HOLD_CENTS,
    pin: driver.pin,
  });
  await control.startFuelOrder(order.id);
  await control.advanceClock(DISPENSING_SECONDS);
  const litresMilli = Math.round((leg.distanceKm / leg.kmPerLitre) * 100) * 10;
  await control.settleFuelOrder(order.id, { litresMilli });
  const reading = { odometerKm: leg.odometerKm, isFullTank: true };
  await driver.client.put(`/fuel/${order.id}/odometer`, reading);
}

function* generateLegEvents() {
  let odometerKm = FIRST_ODOMETER_KM;
  for (let index = 0; index < LEG_COUNT; index++) {
    const { detourKm, kmPerLitre, freightTime, fillUpTime } = VARIATIONS[index % VARIATIONS.length];
    const routeLeg = ROUTE[index % ROUTE.length];
    const distanceKm = routeLeg.distanceKm + detourKm;
    odometerKm += distanceKm;
    const leg = { ...routeLeg, index, distanceKm, kmPerLitre, odometerKm };
    const daysAgo = FIRST_FILL_UP_DAYS_AGO - index * DAYS_PER_LEG;
    yield { daysAgo, time: freightTime, run: (context) => receiveFreight(context, leg) };
    yield { daysAgo, time: fillUpTime, run: (context) => fillTank(context, leg) };
    // The clock stops here, so that the cashback is credited on time.
    yield { daysAgo, time: fillUpTime, delayMinutes: CASHBACK_DUE_MINUTES };
  }
}

export default [
  { daysAgo: 89, time: '18:30', run: ({ driver }) => driver.client.put('/truck', TRUCK) },
  ...generateLegEvents(),
];
