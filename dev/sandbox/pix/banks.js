import { getBanks } from '@brazilian-utils/brazilian-utils/get-banks';

import { SandboxError } from '../errors.js';

// The Central Bank lists legal names, which nobody searches for.
const TRADE_NAMES_BY_CODE = new Map([
  ['260', 'Nubank'],
  ['104', 'Caixa'],
  ['001', 'Banco do Brasil'],
  ['237', 'Bradesco'],
  ['341', 'Itaú'],
  ['033', 'Santander'],
  ['748', 'Sicredi'],
  ['756', 'Sicoob'],
  ['077', 'Inter'],
  ['323', 'Mercado Pago'],
]);

const registeredBanks = getBanks().filter(({ ispb }) => ispb);

export const POPULAR_BANKS = Array.from(TRADE_NAMES_BY_CODE, ([code, name]) => ({
  ...registeredBanks.find((bank) => bank.code === code),
  name,
}));

export function registerBanks({ gateway, settings }) {
  const trecho = { ispb: settings.INSTITUTION_ISPB, name: 'Trecho' };
  const banksByIspb = new Map();
  for (const bank of [trecho, ...POPULAR_BANKS, ...registeredBanks]) {
    if (!banksByIspb.has(bank.ispb)) banksByIspb.set(bank.ispb, bank);
  }

  gateway.get('/pix/banks', (_request, response) => response.json([...banksByIspb.values()]));

  gateway.get('/pix/banks/:ispb', ({ params: { ispb } }, response) => {
    if (!banksByIspb.has(ispb))
      throw new SandboxError(404, 'not_found', `no bank has ISPB ${ispb}`);
    response.json(banksByIspb.get(ispb));
  });
}
