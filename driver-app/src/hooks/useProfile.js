import { getProfile } from '../api/profile';
import { useApiQuery } from './useApiQuery';

export function useProfile() {
  return useApiQuery({ queryKey: ['profile'], request: getProfile, isStoredOffline: true });
}
