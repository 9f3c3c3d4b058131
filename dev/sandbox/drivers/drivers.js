import pWaitFor from 'p-wait-for';
import { number, object, string } from 'yup';

import { createBearerClient } from '../../clients/httpClient.js';
import { decideIdentityCheck } from '../identity/identityChecks.js';
import { sendIncomingPix } from '../pix/incomingTransfers.js';
import { requestAsAdmin } from '../staff/staffMembers.js';
import { generateDriverCpf, generateDriverEmail, generateDriverPhone } from './identifiers.js';
import { submitApplication } from './onboarding.js';

const CARD_ISSUANCE_TIMEOUT_MS = 45_000;
const DEFAULT_ADDRESS = {
  cep: '78700100',
  street: 'Rua das Seriemas',
  number: '418',
  district: 'Centro',
  city: 'Rondonópolis',
  uf: 'MT',
};

const driverSchema = object({
  name: string().default('João Batista Ferreira'),
  cpf: string().default(generateDriverCpf),
  birthDate: string().default('1979-05-23'),
  phone: string().default(generateDriverPhone),
  email: string().default(generateDriverEmail),
  pin: string().default('284617'),
  address: object().default(DEFAULT_ADDRESS),
  kycStatus: string().oneOf(['approved', 'pending_review', 'rejected']).default('approved'),
  rejectionReason: string().default('A foto do documento ficou sem foco. Tire outra com mais luz.'),
  balanceCents: number()
    .integer()
    .min(0)
    .default(0)
    .when('kycStatus', {
      is: 'approved',
      otherwise: (schema) => schema.max(0, 'balanceCents must be 0 unless kycStatus is approved'),
    }),
});

export const getDrivers = (sandbox) => sandbox.store.getCollection('drivers');

async function approveApplication(sandbox, token, cpf) {
  await decideIdentityCheck(sandbox, { cpf, outcome: 'approved' });
  // The server answers the decision after 3 seconds even if the card is not yet issued.
  const client = createBearerClient(sandbox.apiUrl, token);
  await pWaitFor(async () => (await client.get('/cards')).items[0].status === 'active', {
    interval: 250,
    timeout: CARD_ISSUANCE_TIMEOUT_MS,
  });
}

async function rejectApplication(sandbox, token, reason) {
  const { id: accountId } = await createBearerClient(sandbox.apiUrl, token).get('/account');
  await requestAsAdmin(sandbox, async (admin) => {
    const { items: reviews } = await admin.get('/staff/identity-reviews', { accountId });
    await admin.post(`/staff/identity-reviews/${reviews[0].id}/reject`, { reason });
  });
}

/** Takes a new driver through onboarding, the identity decision and a first deposit. */
export async function createDriver(sandbox, options) {
  const application = driverSchema.validateSync(options);
  const { name, cpf, phone, email, pin, kycStatus, balanceCents } = application;

  const token = await submitApplication(sandbox, application);
  if (kycStatus === 'approved') await approveApplication(sandbox, token, cpf);
  if (kycStatus === 'rejected')
    await rejectApplication(sandbox, token, application.rejectionReason);
  if (balanceCents > 0) await sendIncomingPix(sandbox, { cpf, amountCents: balanceCents });

  const driver = await getDrivers(sandbox).set(cpf, { name, cpf, phone, email, pin });
  return { ...driver, token };
}
