import { usePrefetchQuery } from '@tanstack/react-query';

import { listPixKeys } from '../../../api/pixKeys';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useServices } from '../../../hooks/useServices';
import { OFFLINE_QUERY_OPTIONS } from '../../../offline/queryCache';

const queryKey = ['pixKeys'];

export function usePixKeys() {
  const query = useApiQuery({ queryKey, request: listPixKeys, isStoredOffline: true });
  return { ...query, keys: query.data?.items };
}

/** Loads the keys if the phone has no copy, so that their first use can be without signal. */
export function usePixKeysPrefetch() {
  const { api } = useServices();
  usePrefetchQuery({ queryKey, queryFn: () => listPixKeys(api), ...OFFLINE_QUERY_OPTIONS });
}
