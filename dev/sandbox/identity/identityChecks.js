import pWaitFor from 'p-wait-for';

import { SandboxError } from '../errors.js';

const ARRIVAL_TIMEOUT_MS = 10_000;

export const getIdentityChecks = (sandbox) => sandbox.store.getCollection('identityChecks');

/** Sends `outcome` (`approved` or `flagged`) for the newest undecided check of `cpf`. */
export async function decideIdentityCheck(sandbox, { cpf, outcome, flags = [] }) {
  const checks = getIdentityChecks(sandbox);
  const cpfDigits = cpf.replace(/\D/g, '');
  const findCheck = () =>
    checks.list().findLast((check) => check.cpf === cpfDigits && check.outcome === 'pending');
  await pWaitFor(() => findCheck() !== undefined, {
    timeout: {
      milliseconds: ARRIVAL_TIMEOUT_MS,
      message: new SandboxError(404, 'not_found', `no pending identity check for cpf ${cpf}`),
    },
  });
  const check = findCheck();
  await sandbox.sendWebhook('identity-checks', { checkId: check.checkId, outcome, flags });
  return checks.set(check.checkId, { ...check, outcome, flags });
}
