import { hash, randomBytes } from 'node:crypto';

import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import dayjs from 'dayjs';
import { boolean, number, object, string } from 'yup';

import { buildRecipient, NAMED_RECIPIENTS } from './recipients.js';

const { tyreShop } = NAMED_RECIPIENTS;
const LOCATION_PREFIX = 'qr.pix.example/cob/';

const chargeSchema = object({
  amountCents: number().integer().positive().default(31_040),
  isAmountEditable: boolean().default(false),
  description: string().default('Troca de pneu e alinhamento'),
  expiresInSeconds: number()
    .integer()
    .default(24 * 60 * 60),
});

/** The sample charges that cannot be paid. */
const FIXED_STATES_BY_LOCATION = new Map([
  [`${LOCATION_PREFIX}expired`, { expiresAt: new Date(0) }],
  [`${LOCATION_PREFIX}paid`, { status: 'paid' }],
  [`${LOCATION_PREFIX}cancelled`, { status: 'cancelled' }],
]);

/** Charges by `txid`. Those made through the control API have a `brCode`. */
export const getCharges = (sandbox) => sandbox.store.getCollection('pixCharges');

const deriveTxid = (location) => hash('sha256', location).slice(0, 32);

export const isChargePaid = (sandbox, txid) => getCharges(sandbox).get(txid)?.status === 'paid';

export async function markChargePaid(sandbox, txid) {
  const charge = getCharges(sandbox).get(txid);
  if (charge) await getCharges(sandbox).set(txid, { ...charge, status: 'paid' });
}

export function buildDynamicCode(chargeId) {
  const url = LOCATION_PREFIX + chargeId;
  return generatePixPayload({ url, merchantName: tyreShop.name, merchantCity: 'Rondonopolis' });
}

async function createCharge(sandbox, { location, brCode, options }) {
  const { expiresInSeconds, ...terms } = await chargeSchema.validate(options);
  const expiresAt = dayjs(await sandbox.getCurrentTime()).add(expiresInSeconds, 'second');
  const txid = deriveTxid(location);
  const charge = { ...terms, txid, brCode, status: 'active', expiresAt: expiresAt.toISOString() };
  return getCharges(sandbox).set(txid, charge);
}

export function registerCharges(sandbox) {
  sandbox.control.post('/pix-charges', async (request, response) => {
    const chargeId = randomBytes(8).toString('hex');
    const code = { location: LOCATION_PREFIX + chargeId, brCode: buildDynamicCode(chargeId) };
    response.json(await createCharge(sandbox, { ...code, options: request.body }));
  });

  // The sandbox never fetches a location: an unknown one gets a charge with the default terms.
  sandbox.gateway.post('/pix/charge-lookups', async ({ body: { location } }, response) => {
    const storedCharge = getCharges(sandbox).get(deriveTxid(location));
    response.json({
      ...(storedCharge ?? (await createCharge(sandbox, { location }))),
      ...FIXED_STATES_BY_LOCATION.get(location),
      isWithdrawal: false,
      key: tyreShop.key,
      recipient: buildRecipient(tyreShop),
    });
  });
}
