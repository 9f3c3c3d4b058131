import { APPLICANTS } from './data/applicants.js';
import { DEMO_DRIVER } from './data/logins.js';

const OPENING_DEPOSIT_CENTS = 650_000;

async function openDemoAccount(context) {
  const { control, createClient } = context;
  const driver = await control.createDriver(DEMO_DRIVER);
  context.driver = { ...driver, client: createClient(driver.token) };
  await control.sendIncomingPix({
    cpf: driver.cpf,
    amountCents: OPENING_DEPOSIT_CENTS,
    payerName: driver.name,
    payerDocument: driver.cpf,
  });
}

/** Returns an event that leaves an application in the identity queue, with `flag` if given. */
function createApplicationEvent({ daysAgo, time, flag, ...applicant }) {
  async function submitApplication({ control }) {
    const { cpf } = await control.createDriver({ ...applicant, kycStatus: 'pending_review' });
    if (flag) await control.post('/identity-checks/flag', { cpf, flag });
  }
  return { daysAgo, time, run: submitApplication };
}

function markNotificationsRead({ driver, currentTime }) {
  return driver.client.post('/notifications/read', { readUntil: currentTime });
}

export default [
  { daysAgo: 89, time: '10:20', run: openDemoAccount },
  { daysAgo: 2, time: '21:00', run: markNotificationsRead },
  ...APPLICANTS.map(createApplicationEvent),
];
