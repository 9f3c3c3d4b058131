import { getApplicationStatus } from '../../api/onboarding';

export function openNewAccount({ device, session }, token) {
  device.haptics.playSuccess();
  return session.signIn(token, { entryRoute: { name: 'AccountStatus' } });
}

/**
 * Opens the account if an earlier submission created it although its response was lost, and
 * returns whether it did. The server accepts the session's token here only after a submission.
 */
export async function resumeSubmittedApplication(services) {
  const { api, stores } = services;
  const { token, nextStep } = stores.session.getState();
  if (nextStep !== 'onboarding' || !stores.onboardingDraft.getState().wasSubmitted) {
    return false;
  }
  try {
    await getApplicationStatus(api);
  } catch {
    // Whatever the cause, submitting again is safe: the server replays within a session.
    return false;
  }
  await openNewAccount(services, token);
  return true;
}
