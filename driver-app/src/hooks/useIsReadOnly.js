import { useReadOnlyCause } from './useReadOnlyCause';

export function useIsReadOnly() {
  return useReadOnlyCause() !== null;
}
