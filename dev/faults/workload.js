import { chunk, range, sample, sampleSize } from 'es-toolkit';

import { buildBearerHeaders } from './callers.js';
import { drawBoolean } from './random.js';
import { runAdjustment } from './scenarios/adjustments.js';
import { runBillPayment, runBillSchedule } from './scenarios/bills.js';
import { runCardOperation } from './scenarios/cards.js';
import { runFillUp, runFuelReservation } from './scenarios/fuel.js';
import { runIncomingPix, runInternalPix, runOutgoingPix } from './scenarios/pix.js';

export const OPENING_BALANCE_CENTS = 200_000;
const SETUP_CONCURRENCY = 4;
const DRIVERS_PER_STATION = 8;
/** A share of the scenarios uses these few accounts, so that their locks are contended. */
const HOT_ACCOUNT_COUNT = 3;
const HOT_ACCOUNT_PROBABILITY = 0.15;

const SCENARIOS = [
  [runIncomingPix, 5],
  [runOutgoingPix, 5],
  [runInternalPix, 4],
  [runBillPayment, 2],
  [runBillSchedule, 2],
  [runFillUp, 3],
  [runFuelReservation, 2],
  [runCardOperation, 4],
  [runAdjustment, 1],
].flatMap(([runScenario, weight]) => Array(weight).fill(runScenario));

async function createDriver(api) {
  const driver = await api.control.createDriver({ balanceCents: OPENING_BALANCE_CENTS });
  const client = api.createClient(driver.token);
  await client.post('/pix/keys', { keyType: 'email' });
  const { id: accountId } = await client.get('/account');
  const { items: cards } = await client.get('/cards');
  return { ...driver, accountId, cardId: cards[0].id, headers: buildBearerHeaders(driver.token) };
}

async function createStation(api, index) {
  const station = await api.control.createStation({ cashbackCentsPerLitre: 10 - (index % 10) });
  return { ...station, headers: buildBearerHeaders(station.apiKey) };
}

async function createAdmin(api) {
  return { headers: { Cookie: (await api.control.createStaff()).cookie } };
}

export async function createParticipants(api, driverCount) {
  async function createInBatches(count, createParticipant) {
    const participants = [];
    for (const indexes of chunk(range(count), SETUP_CONCURRENCY)) {
      const batch = indexes.map((index) => createParticipant(api, index));
      participants.push(...(await Promise.all(batch)));
    }
    return participants;
  }

  return {
    drivers: await createInBatches(driverCount, createDriver),
    stations: await createInBatches(Math.ceil(driverCount / DRIVERS_PER_STATION), createStation),
    admins: await createInBatches(2, createAdmin),
  };
}

/** Runs `options.concurrency` random scenarios at a time until `isFinished` returns true. */
export async function runWorkload(context, isFinished) {
  const { drivers, options } = context;
  const hotDrivers = drivers.slice(0, HOT_ACCOUNT_COUNT);

  async function runScenarios() {
    while (!isFinished()) {
      const candidates = drawBoolean(HOT_ACCOUNT_PROBABILITY) ? hotDrivers : drivers;
      await sample(SCENARIOS)(context, ...sampleSize(candidates, 2));
    }
  }

  await Promise.all(range(options.concurrency).map(runScenarios));
}
