import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

// Its prices are never updated, so the app and the console have an old price to show.
const STALE_PRICE_STATION_NAME = 'Posto Águas Quentes';

const getDataPath = (fileName) => path.join(import.meta.dirname, 'data', fileName);

/** Returns the rows of a CSV file, with an empty cell as `null`. */
function readRows(fileName) {
  return parse(readFileSync(getDataPath(fileName)), {
    columns: true,
    cast: (value) => value || null,
  });
}

async function createLocations(context) {
  const { control, runServerCommand } = context;
  await runServerCommand(['import-postal-codes', getDataPath('postal-codes.csv')]);
  context.stations = await Array.fromAsync(readRows('stations.csv'), (row) =>
    control.createStation(row),
  );
  for (const row of readRows('atms.csv')) await control.createAtm(row);
}

/** Returns an event in which stations publish the prices in `stations.csv` plus `offsetCents`. */
function createPriceEvent(daysAgo, offsetCents) {
  async function publishPrices({ stations, createClient }) {
    for (const { name, apiKey, dieselS10Cents, dieselS500Cents } of stations) {
      if (name === STALE_PRICE_STATION_NAME) continue;
      await createClient(apiKey).put('/station/prices', {
        dieselS10Cents: dieselS10Cents + offsetCents,
        dieselS500Cents: dieselS500Cents + offsetCents,
      });
    }
  }
  return { daysAgo, time: '05:00', run: publishPrices };
}

export default [
  { daysAgo: 90, time: '09:00', run: createLocations },
  createPriceEvent(68, -11),
  createPriceEvent(33, 6),
  createPriceEvent(0, 0),
];
