import { createHttpClient } from '@trecho/dev';

import { authoriseFuel } from './fuel.js';

/** As a Brazilian Excel saves it. One CNPJ lost its leading zeros, and one is abbreviated. */
export const STATIONS_CSV = Buffer.from(
  [
    'Postos parceiros de janeiro;;;;;;;;',
    '',
    'CNPJ;Razão social;Praça;Rodovia;Km;Latitude;Longitude;Preço do S10;S500',
    '123456000149;Posto Jatobá;Jaciara;BR-364;268;-15,9548;-54,9733;6,19;6,05',
    '11.222.333/0001-81;Posto São Vicente;Cuiabá;BR-163;330;-15,8102;-55,4121;R$ 6,24;6,1',
    '1,23456E+11;Posto do Trevo;Diamantino;BR-163;507;-14,4037;-56,4366;6,31;6,15',
  ].join('\r\n'),
  'latin1',
);

/** Creates a signed-in staff member, an admin by default. `client` calls the API as that member. */
export async function createStaffMember(api, options) {
  const member = await api.control.createStaff(options);
  return { ...member, client: createHttpClient(api.apiUrl, { Cookie: member.cookie }) };
}

export const createAnalyst = (api) =>
  createStaffMember(api, { name: 'Renata Lima Campos', role: 'analyst' });

export const createSecondAdmin = (api) => createStaffMember(api, { name: 'Carlos Eduardo Nunes' });

export async function submitPassword(opsConsole, { email, password }) {
  await opsConsole.fillField('E-mail', email);
  await opsConsole.fillField('Senha', password);
  await opsConsole.page.keyboard.press('Enter');
}

export async function submitCode({ api, opsConsole }, { email }) {
  await opsConsole.fillField('Código de 6 números', await api.control.readVerificationCode(email));
  await opsConsole.page.keyboard.press('Enter');
}

export async function signInStaff({ api, opsConsole }, member) {
  await submitPassword(opsConsole, member);
  await submitCode({ api, opsConsole }, member);
}

/** Opens a ticket about the driver's latest transaction. */
export async function reportProblem(driver, message) {
  const { items } = await driver.client.get('/transactions');
  return driver.client.post('/tickets', { transactionId: items[0].id, message });
}

/** Has `station` report 100 L for R$ 619,00 on a cancelled order, which opens a ticket. */
export async function reportLateFillUp(api, driver, station) {
  const order = await authoriseFuel(driver, station, 80_000);
  await driver.client.post(`/fuel/${order.id}/cancel`);
  await api
    .createClient(station.apiKey)
    .post(`/station/orders/${order.id}/settle`, { litresMilli: 100_000, finalCents: 61_900 })
    .catch((error) => {
      if (error.status !== 409) throw error;
    });
}
