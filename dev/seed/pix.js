import { NAMED_RECIPIENTS } from '../sandbox/pix/recipients.js';

const { tyreShop, restaurant, son, mechanic } = NAMED_RECIPIENTS;

const TRANSFERS = [
  [84, '12:41', restaurant, 4890, 'Almoço'],
  [80, '09:05', son, 65_000, 'Mensalidade do curso'],
  [71, '16:22', tyreShop, 18_000, 'Conserto de pneu'],
  [57, '20:14', restaurant, 6250, 'Jantar e banho'],
  [50, '08:47', son, 65_000, 'Mensalidade do curso'],
  [43, '15:36', mechanic, 128_000, 'Troca das lonas de freio'],
  [29, '12:58', restaurant, 5140, 'Almoço'],
  [20, '09:12', son, 65_000, 'Mensalidade do curso'],
  [6, '19:33', restaurant, 5780, 'Jantar'],
  [1, '17:08', tyreShop, 18_000, 'Conserto de pneu'],
];

async function sendPix({ client, pin }, { recipient, amountCents, message }) {
  const { lookupId } = await client.get('/pix/keys/lookup', { key: recipient.key });
  return client.post('/pix/send', { lookupId, amountCents, message, pin });
}

async function registerKeys({ driver }) {
  for (const keyType of ['phone', 'cpf']) await driver.client.post('/pix/keys', { keyType });
}

async function sendPartlyRefundedPix({ control, driver }) {
  const transfer = { recipient: mechanic, amountCents: 74_000, message: 'Óleo e filtros' };
  const { endToEndId: originalEndToEndId } = await sendPix(driver, transfer);
  await control.advanceClock(25 * 60);
  await control.post('/pix-refunds', {
    originalEndToEndId,
    amountCents: 9000,
    message: 'Sobrou um filtro',
  });
}

export default [
  { daysAgo: 88, time: '07:10', run: registerKeys },
  { daysAgo: 11, time: '14:02', run: sendPartlyRefundedPix },
  ...TRANSFERS.map(([daysAgo, time, recipient, amountCents, message]) => ({
    daysAgo,
    time,
    run: ({ driver }) => sendPix(driver, { recipient, amountCents, message }),
  })),
];
