import { useQuery } from '@tanstack/react-query';

import { POLL_INTERVAL_MS } from '../api/createQueryClient';
import { buildQueueCountsQuery } from '../api/session';

/** The poll also detects the idle timeout, so it continues in a background tab. */
export function useQueueCounts() {
  const { data } = useQuery({
    ...buildQueueCountsQuery(),
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
  return data ?? {};
}
