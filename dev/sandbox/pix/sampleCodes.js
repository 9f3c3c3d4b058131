import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';

import { formatCents } from '../page/format.js';
import { buildDynamicCode, getCharges } from './charges.js';
import { NAMED_RECIPIENTS } from './recipients.js';

const MAX_LISTED_CHARGES = 2;
const WITHDRAWAL_CODE =
  '00020126700014br.gov.bcb.pix013627c9d63d-a5aa-459f-a811-bf5937a6c955030800834945520400005303' +
  '9865802BR5919POSTO EXEMPLO NORTE6009RIO VERDE62070503***63044A92';
const RECURRENCE_CODE =
  '00020126180014br.gov.bcb.pix5204000053039865802BR5919POSTO EXEMPLO NORTE6009RIO VERDE62070503' +
  '***80760014br.gov.bcb.pix2554qr.psp.example/v2/rec/faec6e2a3ba0d1c8e11bdee3d08ab76f63041ED9';

function buildStaticCode({ key, name }, terms) {
  return generatePixPayload({ key, merchantName: name, merchantCity: 'Rondonopolis', ...terms });
}

const SAMPLE_CODES = Object.entries({
  'Static, R$ 180,00': buildStaticCode(NAMED_RECIPIENTS.tyreShop, {
    amount: 180,
    txid: 'OS2291',
    description: 'Conserto de pneu',
  }),
  'Static, any amount': buildStaticCode(NAMED_RECIPIENTS.restaurant),
  Dynamic: buildDynamicCode('sample'),
  Expired: buildDynamicCode('expired'),
  'Already paid': buildDynamicCode('paid'),
  Cancelled: buildDynamicCode('cancelled'),
  'Recurrence only': RECURRENCE_CODE,
  Withdrawal: WITHDRAWAL_CODE,
}).map(([label, value]) => ({ label, value }));

/** Returns `{label, value}` for the newest unpaid charges and for each sample code. */
export function listCodes(sandbox) {
  const chargeCodes = getCharges(sandbox)
    .list()
    .filter(({ brCode, status }) => brCode && status === 'active')
    .slice(-MAX_LISTED_CHARGES)
    .map(({ amountCents, brCode }) => ({
      label: `Dynamic, ${formatCents(amountCents)}`,
      value: brCode,
    }));
  return [...chargeCodes.reverse(), ...SAMPLE_CODES];
}
