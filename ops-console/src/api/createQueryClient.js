import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const POLL_INTERVAL_MS = 20_000;
const REFRESH_TIMEOUT_MS = 1500;

/** A form closes on fresh data, but a slow query does not hold back its result. */
function refreshPage(queryClient) {
  const timeout = new Promise((resolve) => setTimeout(resolve, REFRESH_TIMEOUT_MS));
  return Promise.race([queryClient.invalidateQueries(), timeout]);
}

/** Returns a client whose successful mutations refresh every query on the page. */
export function createQueryClient({ onUnauthorised } = {}) {
  function reportError(error) {
    if (error.status === 401) onUnauthorised?.();
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({
      onError: reportError,
      onSuccess: () => refreshPage(queryClient),
    }),
    defaultOptions: {
      // A page that is hidden behind the sign-in keeps its forms only while its data is cached.
      queries: { gcTime: Infinity, networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
