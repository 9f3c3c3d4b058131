import { generateCnpj } from '@brazilian-utils/brazilian-utils/generate-cnpj';
import { boolean, number, string } from 'yup';

import { createBearerClient } from '../../clients/httpClient.js';
import { SandboxError } from '../errors.js';
import { locationSchema } from '../locations/locationSchema.js';
import { requestAsAdmin } from '../staff/staffMembers.js';

const stationSchema = locationSchema.shape({
  name: string().default('Posto Serra Azul'),
  cnpj: string().default(() => generateCnpj()),
  cashbackCentsPerLitre: number().integer().default(10),
  dieselS10Cents: number().integer().default(619),
  dieselS500Cents: number().integer().default(605),
  pumpCount: number().integer().default(4),
  isConnected: boolean().default(true),
});

export const getStations = (sandbox) => sandbox.store.getCollection('stations');

export const createStationClient = (sandbox, station) =>
  createBearerClient(sandbox.apiUrl, station.apiKey);

export function getStation(sandbox, stationId) {
  const station = getStations(sandbox).get(stationId);
  if (!station) throw new SandboxError(404, 'not_found', `no station has id ${stationId}`);
  return station;
}

/** Returns the station that the page and the preview's camera show, if there is any. */
export function getSelectedStation(sandbox) {
  const stations = getStations(sandbox);
  return stations.get(sandbox.store.getCollection('page').get('stationId')) ?? stations.list()[0];
}

export async function selectStation(sandbox, station) {
  await sandbox.store.getCollection('page').set('stationId', station.id);
}

/** Returns the station's open orders. The request also marks the station online. */
export async function pollOpenOrders(sandbox, station) {
  const client = createStationClient(sandbox, station);
  return (await client.get('/station/orders', { waitSeconds: 0 })).items;
}

/** Stores `station`. If it is connected, it is online on return. */
export async function saveStation(sandbox, station) {
  if (station.isConnected) await pollOpenOrders(sandbox, station);
  return getStations(sandbox).set(station.id, station);
}

const listPumpCodes = (pumps) => pumps.map((pump) => pump.code);

export async function createStation(sandbox, options) {
  const { isConnected, ...fields } = stationSchema.validateSync(options);
  const { id, apiKey, pumps } = await requestAsAdmin(sandbox, (admin) =>
    admin.post('/staff/stations', fields),
  );
  const station = { id, name: fields.name, apiKey, pumpCodes: listPumpCodes(pumps), isConnected };
  return { ...fields, ...(await saveStation(sandbox, station)) };
}

/** Starts to simulate the station whose `apiKey` was issued in the console. */
export async function connectStationByKey(sandbox, apiKey) {
  const { id, name, pumps } = await createStationClient(sandbox, { apiKey }).get('/station');
  const pumpCodes = listPumpCodes(pumps);
  return saveStation(sandbox, { id, name, apiKey, pumpCodes, isConnected: true });
}
