import { createContext, use } from 'react';

export const SessionContext = createContext(null);

/** Returns `{member, isAdmin, endSession}`. */
export function useSession() {
  return use(SessionContext);
}
