const CARD_PIN = '3058';

const PURCHASES = [
  [86, '21:15', 'virtual', 'Recarga Fala Estrada', 'São Paulo', 5000],
  [77, '12:34', 'physical', 'Churrascaria Boi na Brasa', 'Sorriso', 6490],
  [68, '18:52', 'physical', 'Farmácia Santa Luzia', 'Dourados', 8735],
  [56, '21:40', 'virtual', 'Recarga Fala Estrada', 'São Paulo', 5000],
  [47, '10:18', 'physical', 'Auto Elétrica Faísca', 'Nova Mutum', 23_000],
  [35, '17:26', 'physical', 'Mercado Bom Caminho', 'Rondonópolis', 18_742],
  [26, '20:05', 'virtual', 'Recarga Fala Estrada', 'São Paulo', 5000],
  [14, '12:47', 'physical', 'Restaurante Piracema', 'Coxim', 5280],
  [5, '07:22', 'physical', 'Padaria Pão da Serra', 'Jaciara', 2350],
  [2, '18:31', 'physical', 'Mercado Bom Caminho', 'Rondonópolis', 14_318],
];
const WITHDRAWALS = [
  [74, '08:40', 'physical', 'Caixa 24h Posto Serra Azul', 'Rondonópolis', 20_000],
  [38, '13:05', 'physical', 'Caixa 24h Restaurante Piracema', 'Coxim', 30_000],
  [8, '09:14', 'physical', 'Caixa 24h Posto Tuiuiú', 'Pedra Preta', 20_000],
];

async function getCardId({ client }, kind) {
  const { items } = await client.get('/cards');
  return items.find((card) => card.kind === kind).id;
}

async function requestPhysicalCard({ driver }) {
  const { address } = await driver.client.get('/profile');
  await driver.client.post('/card/request', { address });
}

async function reportShipment({ control, driver }, status) {
  return control.post('/card-shipments', { cardId: await getCardId(driver, 'physical'), status });
}

async function activateDeliveredCard(context) {
  const { client, pin } = context.driver;
  const { id: cardId, last4 } = await reportShipment(context, 'delivered');
  await client.post('/card/activate', { cardId, last4, cardPin: CARD_PIN, pin });
}

/** The first attempt has an incorrect security code. */
async function retryDeclinedPurchase({ control, driver }) {
  const purchase = {
    cardId: await getCardId(driver, 'virtual'),
    merchantName: 'Boleia Acessórios',
    merchantCity: 'Curitiba',
    amountCents: 15_990,
  };
  await control.post('/card-purchases', { ...purchase, failedCheck: 'card_details' });
  await control.advanceClock(120);
  await control.post('/card-purchases', purchase);
}

function createOperationEvents(path, rows) {
  return rows.map(([daysAgo, time, kind, merchantName, merchantCity, amountCents]) => ({
    daysAgo,
    time,
    async run({ control, driver }) {
      const cardId = await getCardId(driver, kind);
      await control.post(path, { cardId, merchantName, merchantCity, amountCents });
    },
  }));
}

export default [
  { daysAgo: 89, time: '18:40', run: requestPhysicalCard },
  { daysAgo: 87, time: '15:10', run: (context) => reportShipment(context, 'shipped') },
  { daysAgo: 81, time: '16:45', run: activateDeliveredCard },
  { daysAgo: 3, time: '21:12', run: retryDeclinedPurchase },
  ...createOperationEvents('/card-purchases', PURCHASES),
  ...createOperationEvents('/card-withdrawals', WITHDRAWALS),
];
