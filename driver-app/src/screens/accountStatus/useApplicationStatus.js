import { getApplicationStatus } from '../../api/onboarding';
import { useApiQuery } from '../../hooks/useApiQuery';

export function useApplicationStatus() {
  return useApiQuery({
    queryKey: ['applicationStatus'],
    request: getApplicationStatus,
    isStoredOffline: true,
  });
}
