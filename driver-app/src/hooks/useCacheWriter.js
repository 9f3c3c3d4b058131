import { useServices } from './useServices';

/** Returns a function that caches a record under `getQueryKey(id)`, so it shows with no request. */
export function useCacheWriter(getQueryKey) {
  const { queryClient } = useServices();
  return (record) => queryClient.setQueryData(getQueryKey(record.id), record);
}
