import { useMutation } from '@tanstack/react-query';

import { useServices } from './useServices';

/**
 * `useMutation` for a call that needs no PIN: `mutate(variables)` runs `request(api, variables)`.
 * With `refreshesData` it stays pending until the account and the queries show the change.
 */
export function useApiMutation({ request, refreshesData = false, ...options }) {
  const { api, sync } = useServices();
  return useMutation({
    async mutationFn(variables) {
      const response = await request(api, variables);
      if (refreshesData) {
        await sync.refreshData();
      }
      return response;
    },
    ...options,
  });
}
