import { getTerms } from '../api/onboarding';
import { useApiQuery } from './useApiQuery';

const STALE_TIME_MS = 60 * 60 * 1000;

/** Loads the terms, the privacy notice and the support contacts. */
export function useTerms() {
  return useApiQuery({
    queryKey: ['terms'],
    request: getTerms,
    isStoredOffline: true,
    staleTime: STALE_TIME_MS,
  });
}
