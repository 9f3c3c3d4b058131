import path from 'node:path';

import dayjs from 'dayjs';

import { createHttpClient } from '../clients/httpClient.js';
import { REPOSITORY_ROOT } from '../instance/settings.js';

const PIX_KEY = 'completed@pix.example';
const STATIC_BR_CODE =
  '00020126580014br.gov.bcb.pix01360172afe3-4eba-49de-acb9-0be8d1da9e525204000053039865802BR5919POSTO EXEMPLO NORTE6009RIO VERDE62070503***6304A65D';

const FILE_PATHS = {
  document: path.join(REPOSITORY_ROOT, 'dev/sandbox/drivers/thumbnails/document.png'),
  file: path.join(REPOSITORY_ROOT, 'dev/seed/data/atms.csv'),
  selfie: path.join(REPOSITORY_ROOT, 'dev/sandbox/drivers/thumbnails/selfie.png'),
};

const CONSTANT_FIELD_VALUES = {
  accountNumber: ['12345-6'],
  amountCents: [1, 20_000],
  birthDate: ['1984-03-14'],
  brCode: [STATIC_BR_CODE],
  branch: ['0001'],
  cardPin: ['8352'],
  cashbackCentsPerLitre: [0, 10],
  cep: ['78700-100'],
  city: ['Sinop'],
  cnpj: ['12.ABC.345/01DE-35'],
  contact: ['(65) 99942-5847', 'jonas@example.com'],
  cpf: ['020.596.505-93'],
  // The first page, and the position of the earliest possible row.
  cursor: [null, 'A'.repeat(32)],
  dieselS10Cents: [619],
  dieselS500Cents: [605],
  document: ['020.596.505-93'],
  email: ['jonas@example.com'],
  finalCents: [61_900],
  ispb: ['00000000'],
  key: [PIX_KEY],
  lat: [-16.4673],
  limitCents: [500_000],
  litresMilli: [100_000],
  lng: [-54.6372],
  maxCents: [80_000],
  message: ['Frete de soja'],
  name: ['Jonas Pereira Lima'],
  // A house number, and a pump number.
  number: ['418', 5],
  odometerKm: [412_000],
  pumpCount: [4],
  reason: ['Conferido por telefone'],
  shownPriceCents: [619],
  street: ['Rua das Seriemas'],
  tankLitres: [600],
  uf: ['MT'],
  waitSeconds: [0],
};

const listIds = (records) => records.map((record) => record.id);

async function createFuelRecords({ control }, client, { pin }) {
  const station = await control.createStation();
  const hold = { fuelType: 'diesel_s10', maxCents: 80_000, pin };
  const orders = [];
  for (const pumpCode of station.pumpCodes) {
    const order = await client.post('/fuel/authorise', { ...hold, pumpCode });
    await control.startFuelOrder(order.id);
    orders.push(order);
  }
  await control.settleFuelOrder(orders[0].id, { litresMilli: 100_000 });
  return { station, orders, reservation: await client.post('/fuel/reservations', hold) };
}

async function createPixRecords(client, { pin }) {
  const lookUpKey = () => client.get('/pix/keys/lookup', { key: PIX_KEY });
  const { lookupId } = await lookUpKey();
  return {
    transfer: await client.post('/pix/send', { lookupId, amountCents: 50_000, pin }),
    lookup: await lookUpKey(),
    key: await client.post('/pix/keys', { keyType: 'random' }),
  };
}

async function createBillRecords({ control }, client, { pin }) {
  const { digitableLine } = await control.post('/bills', { kind: 'open_amount' });
  const lookup = await client.get('/bills/lookup', { boletoCode: digitableLine });
  const scheduledFor = dayjs().add(3, 'day').format('YYYY-MM-DD');
  const payment = { lookupId: lookup.lookupId, amountCents: 50_000, scheduledFor, pin };
  return { digitableLine, lookup, schedule: await client.post('/bills/pay', payment) };
}

/**
 * Creates a driver, a station, an admin and their records. `fieldValues` maps a field's name to
 * valid values, and `pathValues` does so for the parameter that follows a path prefix.
 */
export async function createFixtures(api) {
  const { control } = api;
  const driver = await control.createDriver({ balanceCents: 100_000_000 });
  const admin = await control.createStaff();
  const client = api.createClient(driver.token);
  const adminClient = createHttpClient(api.apiUrl, { Cookie: admin.cookie });
  const fetchIds = async (caller, listPath) => listIds((await caller.get(listPath)).items);

  const { station, orders, reservation } = await createFuelRecords(api, client, driver);
  const pix = await createPixRecords(client, driver);
  const bill = await createBillRecords(api, client, driver);
  const account = await client.get('/account');
  const receipt = await client.get(`/transactions/${pix.transfer.id}`);
  const transactionIds = await fetchIds(client, '/transactions');
  const report = { transactionId: pix.transfer.id, message: 'O Pix não chegou.' };
  const ticket = await client.post('/tickets', report);
  await client.post('/card/request', { address: (await client.get('/profile')).address });
  await control.createDriver({ kycStatus: 'pending_review' });
  const analyst = { name: 'Renata Alves', email: 'renata@trecho.example', role: 'analyst' };
  const { member } = await adminClient.post('/staff/members', analyst);
  const adjustment = await adminClient.post('/staff/adjustments', {
    accountId: account.id,
    amountCents: 1_000,
    description: 'Estorno de tarifa',
    direction: 'in',
    reason: 'Conferido por telefone',
  });

  const fieldValues = {
    ...CONSTANT_FIELD_VALUES,
    accountId: [account.id],
    boletoCode: [bill.digitableLine],
    cardId: await fetchIds(client, '/cards'),
    checkId: await fetchIds(adminClient, '/staff/identity-reviews'),
    fuelCode: [reservation.fuelCode],
    lookupId: [pix.lookup.lookupId, bill.lookup.lookupId],
    originalEndToEndId: [pix.transfer.endToEndId],
    paymentId: [pix.transfer.id],
    pin: [driver.pin],
    pumpCode: station.pumpCodes,
    recipientCpf: [driver.cpf],
    scheduledFor: [null, bill.schedule.scheduledFor],
    termsVersion: [(await client.get('/terms')).version],
    ticketId: [ticket.id],
    transactionId: transactionIds,
  };
  const pathValues = {
    '/addresses': fieldValues.cep,
    '/bills': [bill.schedule.id],
    '/fuel': listIds(orders),
    '/fuel/pumps': station.pumpCodes,
    '/fuel/reservations': [reservation.id],
    '/pix/keys': [pix.key.id],
    '/pix/recipients': await fetchIds(client, '/pix/recipients'),
    '/r': [path.basename(receipt.verificationUrl)],
    '/staff/adjustments': [adjustment.id],
    '/staff/atms': [(await control.createAtm()).id],
    '/staff/drivers': [account.id],
    '/staff/fuel-orders': listIds(orders),
    '/staff/identity-reviews': fieldValues.checkId,
    '/staff/members': [member.id],
    '/staff/stations': [station.id],
    '/staff/stations/{id}/pumps': station.pumpCodes,
    '/staff/tickets': [ticket.id],
    '/station/orders': listIds(orders),
    '/tickets': [ticket.id],
    '/transactions': transactionIds,
  };
  return { driver, station, admin, fieldValues, pathValues, filePaths: FILE_PATHS };
}
