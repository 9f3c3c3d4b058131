import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createHttpClient, startApi } from '../index.js';

const api = await startApi();
const { control } = api;
after(api.stop);

async function createDriverAtPump(stationOptions) {
  const { token, pin } = await control.createDriver({ balanceCents: 100_000 });
  const station = await control.createStation(stationOptions);
  const hold = { fuelType: 'diesel_s10', maxCents: 80_000, pin };
  return { client: api.createClient(token), hold, station, pumpCode: station.pumpCodes[0] };
}

async function authoriseOrder(stationOptions) {
  const { client, hold, station, pumpCode } = await createDriverAtPump(stationOptions);
  const { id: orderId } = await client.post('/fuel/authorise', { ...hold, pumpCode });
  return { orderId, station, getOrder: () => client.get(`/fuel/${orderId}`) };
}

async function getPageFragment(station, fragmentId) {
  await control.post('/stations/select', { stationId: station.id });
  return (await createHttpClient(api.sandboxUrl).get('/fragments'))[fragmentId];
}

test('a new station is online with four pumps and the requested rate', async () => {
  const { client, station, pumpCode } = await createDriverAtPump({ cashbackCentsPerLitre: 6 });

  const pump = await client.get(`/fuel/pumps/${pumpCode}`);

  assert.equal(station.pumpCodes.length, 4);
  assert.partialDeepStrictEqual(pump.station, { isOnline: true, cashbackCentsPerLitre: 6 });
});

test('a disconnected station is offline until it reconnects', async () => {
  const { client, station, pumpCode } = await createDriverAtPump({ isConnected: false });
  const isOnline = async () => (await client.get(`/fuel/pumps/${pumpCode}`)).station.isOnline;
  assert.equal(await isOnline(), false);

  await control.post(`/stations/${station.id}/connection`, { isConnected: true });

  assert.equal(await isOnline(), true);
});

test('a settlement without a total charges the pump price', async () => {
  const { orderId, getOrder } = await authoriseOrder({ dieselS10Cents: 600 });

  await control.settleFuelOrder(orderId, { litresMilli: 120_500 });

  assert.partialDeepStrictEqual(await getOrder(), { status: 'settled', finalCents: 72_300 });
});

test("a settlement above the hold returns the server's refusal", async () => {
  const { orderId } = await authoriseOrder();

  const settlement = control.settleFuelOrder(orderId, { litresMilli: 130_000, finalCents: 80_001 });

  await assert.rejects(settlement, /amount_exceeds_hold/);
});

test('the station cancels an order that it started', async () => {
  const { orderId, getOrder } = await authoriseOrder();
  await control.startFuelOrder(orderId);

  await control.cancelFuelOrder(orderId);

  assert.equal((await getOrder()).status, 'cancelled');
});

test('the station reverses an order that it settled', async () => {
  const { orderId, getOrder } = await authoriseOrder();
  await control.settleFuelOrder(orderId, { litresMilli: 100_000 });

  await control.reverseFuelOrder(orderId);

  assert.equal((await getOrder()).status, 'reversed');
});

test('redeeming a fuel code opens an order at the pump', async () => {
  const { client, hold, pumpCode } = await createDriverAtPump();
  const { fuelCode } = await client.post('/fuel/reservations', hold);

  const order = await control.redeemFuelCode({ fuelCode, pumpCode });

  assert.partialDeepStrictEqual(order, { status: 'authorised', pumpCode, maxCents: 80_000 });
});

test('advancing the clock runs the jobs that fall due', async () => {
  const { getOrder } = await authoriseOrder();

  await control.advanceClock(30 * 60);

  assert.equal((await getOrder()).status, 'expired');
});

test("the page shows a station's name as text", async () => {
  const station = await control.createStation({ name: 'Posto <b>Sol</b>' });

  assert.match(await getPageFragment(station, 'station-state'), /Posto &lt;b&gt;Sol/);
});

test('the page reports an API key that staff replaced', async () => {
  const station = await control.createStation();
  const { cookie } = await control.createStaff();
  const admin = createHttpClient(api.apiUrl, { Cookie: cookie });

  await admin.post(`/staff/stations/${station.id}/api-key`, { reason: 'Chave exposta' });

  assert.match(await getPageFragment(station, 'station-state'), /Connect the new key/);
});
