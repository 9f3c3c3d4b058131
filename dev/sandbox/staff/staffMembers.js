import pMemoize from 'p-memoize';

import { createHttpClient } from '../../clients/httpClient.js';
import { readVerificationCode } from '../messages/inbox.js';

export const STAFF_PASSWORD = 'estrada-segura-163';

// The sandbox has a login of its own, so that it never ends a person's console session.
const SANDBOX_ADMIN = {
  name: 'Integração Sandbox',
  email: 'sandbox@trecho.example',
  role: 'admin',
};

const adminClients = new WeakMap();

export const getStaffMembers = (sandbox) => sandbox.store.getCollection('staff');

/** The sandbox's own sign-in codes are hidden, because a person would mistake them for theirs. */
export const isVisibleMessage = ({ recipient }) => recipient !== SANDBOX_ADMIN.email;

const readCookie = ({ headers }) => headers.getSetCookie()[0].split(';')[0];

/** Creates or resets a staff member, signs in, and returns the `Cookie` header's value. */
export async function createStaffSession(sandbox, { name, email, role }) {
  const { runServerCommand, server } = sandbox;
  await runServerCommand(
    ['create-staff', `--name=${name}`, `--email=${email}`, `--role=${role}`, '--replace'],
    { STAFF_PASSWORD },
  );
  const passwordResponse = await server.sendRequest('POST', '/staff/auth/password', {
    body: { email, password: STAFF_PASSWORD },
  });
  const verifyResponse = await server.sendRequest('POST', '/staff/auth/verify', {
    headers: { Cookie: readCookie(passwordResponse) },
    body: { verificationCode: await readVerificationCode(sandbox, email) },
  });
  return readCookie(verifyResponse);
}

async function createAdminClient(sandbox) {
  const cookie = await createStaffSession(sandbox, SANDBOX_ADMIN);
  return createHttpClient(sandbox.apiUrl, { Cookie: cookie });
}

const getAdminClient = pMemoize(createAdminClient, { cache: adminClients });

/** Calls `sendRequest` with an admin's client, and once more if that session had timed out. */
export async function requestAsAdmin(sandbox, sendRequest) {
  const client = await getAdminClient(sandbox);
  try {
    return await sendRequest(client);
  } catch (error) {
    if (error.status !== 401) throw error;
    if (adminClients.get(sandbox) === client) adminClients.delete(sandbox);
    return sendRequest(await getAdminClient(sandbox));
  }
}
