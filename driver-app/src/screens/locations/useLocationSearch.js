import { useMemo, useState } from 'react';

import { useApiListQuery } from '../../hooks/useApiQuery';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { useOfflineLocations } from './useOfflineLocations';
import { usePosition } from './usePosition';

/**
 * The state of a LocationList: the locations of `kind` (`stations` or `atms`) near the phone or
 * matching the search text. They come from `request(api, params)`, and from the phone's own copy
 * while the app is read-only.
 */
export function useLocationSearch({ kind, request, params }) {
  const [searchText, setSearchText] = useState('');
  const query = useSearchQuery(searchText);
  const geolocation = usePosition();
  const { position } = geolocation;
  const offlineLocations = useOfflineLocations(kind);
  const isReadOnly = useIsReadOnly();
  const hasCriteria = Boolean(position || query);

  const list = useApiListQuery({
    queryKey: [kind, position, query, params],
    enabled: hasCriteria,
    async request(api, cursor) {
      const page = await request(api, { ...position, query, ...params, cursor });
      await offlineLocations.recordResults(page.items, { position, query });
      return page;
    },
  });

  const needsOfflineCopy = hasCriteria && (isReadOnly || list.error !== null);
  const offlineItems = useMemo(
    () => (needsOfflineCopy ? offlineLocations.search({ position, query }) : []),
    [needsOfflineCopy, offlineLocations, position, query],
  );
  const isOfflineCopy = offlineItems.length > 0;
  const offlineList = {
    items: offlineItems,
    updatedAt: Math.min(...offlineItems.map(({ receivedAt }) => receivedAt)),
  };

  return {
    list: isOfflineCopy ? offlineList : list,
    isOfflineCopy,
    hasCriteria,
    geolocation,
    query,
    searchText,
    setSearchText,
  };
}
