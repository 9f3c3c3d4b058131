import { boolean, number, object, string } from 'yup';

import { addFillUpSections } from './fillUpSections.js';
import { fetchFuelOrder, redeemFuelCode, reportOrderAction, settleOrder } from './fuelOrders.js';
import { runHeartbeat } from './heartbeat.js';
import {
  connectStationByKey,
  createStation,
  getSelectedStation,
  getStation,
  getStations,
  saveStation,
  selectStation,
} from './stations.js';
import { addStationSection } from './stationSection.js';

const selectionSchema = object({ stationId: string().required() });
const apiKeySchema = object({ apiKey: string().trim().required() });
const connectionSchema = object({ isConnected: boolean().required() });
const reasonSchema = object({ reason: string().default('Erro do frentista') });
const settlementSchema = object({
  litresMilli: number().integer().required(),
  finalCents: number().integer(),
  fuelType: string(),
});
const redemptionSchema = object({
  fuelCode: string().required(),
  pumpCode: string().required(),
  stationId: string(),
});

function addStationRoutes(sandbox) {
  const { control } = sandbox;

  control.get('/stations', (_request, response) => {
    response.json({ items: getStations(sandbox).list() });
  });

  control.post('/stations', async (request, response) => {
    response.json(await createStation(sandbox, request.body));
  });

  control.post('/stations/select', async (request, response) => {
    const { stationId } = selectionSchema.validateSync(request.body);
    await selectStation(sandbox, getStation(sandbox, stationId));
    response.sendStatus(204);
  });

  control.post('/stations/connect', async (request, response) => {
    const { apiKey } = apiKeySchema.validateSync(request.body);
    const station = await connectStationByKey(sandbox, apiKey);
    await selectStation(sandbox, station);
    response.json(station);
  });

  control.post('/stations/:stationId/connection', async (request, response) => {
    const { isConnected } = connectionSchema.validateSync(request.body);
    const station = getStation(sandbox, request.params.stationId);
    response.json(await saveStation(sandbox, { ...station, isConnected }));
  });
}

function addFuelOrderRoutes(sandbox) {
  const { control } = sandbox;

  control.post('/fuel-orders/:orderId/start', async (request, response) => {
    const order = await fetchFuelOrder(sandbox, request.params.orderId);
    response.json(await reportOrderAction(sandbox, order, 'start'));
  });

  control.post('/fuel-orders/:orderId/settle', async (request, response) => {
    const settlement = settlementSchema.validateSync(request.body);
    const order = await fetchFuelOrder(sandbox, request.params.orderId);
    response.json(await settleOrder(sandbox, order, settlement));
  });

  for (const action of ['cancel', 'reverse']) {
    control.post(`/fuel-orders/:orderId/${action}`, async (request, response) => {
      const { reason } = reasonSchema.validateSync(request.body);
      const order = await fetchFuelOrder(sandbox, request.params.orderId);
      response.json(await reportOrderAction(sandbox, order, action, { reason }));
    });
  }

  control.post('/fuel-codes/redeem', async (request, response) => {
    response.json(await redeemFuelCode(sandbox, redemptionSchema.validateSync(request.body)));
  });
}

function listPumpScannables(sandbox) {
  const station = getSelectedStation(sandbox);
  if (!station) return [];
  return station.pumpCodes.map((value, index) => ({
    kind: 'pump',
    label: `${station.name}, pump ${index + 1}`,
    value,
  }));
}

export default function registerStations(sandbox) {
  addStationRoutes(sandbox);
  addFuelOrderRoutes(sandbox);
  addStationSection(sandbox);
  addFillUpSections(sandbox);
  sandbox.scannableSources.push(() => listPumpScannables(sandbox));
  runHeartbeat(sandbox);
}
