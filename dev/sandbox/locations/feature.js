import { randomInt } from 'node:crypto';

import { string } from 'yup';

import { requestAsAdmin } from '../staff/staffMembers.js';
import { locationSchema } from './locationSchema.js';

// Two ATMs at one position need different names.
const atmSchema = locationSchema.shape({
  name: string().default(() => `Caixa 24 horas ${randomInt(10_000, 100_000)}`),
});

export default function registerLocations(sandbox) {
  const { control, runServerCommand } = sandbox;

  control.post('/atms', async (request, response) => {
    const atm = atmSchema.validateSync(request.body);
    response.json(await requestAsAdmin(sandbox, (admin) => admin.post('/staff/atms', atm)));
  });

  // The preview reads this from another origin. It holds only what a release bundles.
  control.get('/location-snapshot', async (_request, response) => {
    const snapshotJson = await runServerCommand(['export-locations']);
    response.set('Access-Control-Allow-Origin', '*').type('json').send(snapshotJson);
  });
}
