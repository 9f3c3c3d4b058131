import { useStore } from 'zustand';

import { deleteSession } from '../api/auth';
import { selectUnknownAttempts } from '../stores/paymentStore';
import { useServices } from './useServices';

/** `signOut` wipes the phone at once, offline too. Ending the session on the server may fail. */
export function useSignOut() {
  const { api, session, stores } = useServices();
  const hasUnknownPayment = useStore(
    stores.payments,
    (state) => selectUnknownAttempts(state).length > 0,
  );

  async function signOut() {
    const { token } = stores.session.getState();
    await Promise.allSettled([session.clear(), deleteSession(api, token)]);
  }

  return { signOut, hasUnknownPayment };
}
