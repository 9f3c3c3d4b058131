import { listStations } from '../../api/locations';
import { getNetPriceCents } from '../fuel/pricing';
import { useLocationSearch } from '../locations/useLocationSearch';

/** `useLocationSearch` for stations. It also applies `sort` to the offline copy. */
export function useStationSearch({ sort, fuelType }) {
  const search = useLocationSearch({
    kind: 'stations',
    request: listStations,
    params: { sort, fuelType },
  });
  if (!search.isOfflineCopy || sort === 'distance') {
    return search;
  }
  const items = [...search.list.items].sort(
    (first, second) => getNetPriceCents(first, fuelType) - getNetPriceCents(second, fuelType),
  );
  return { ...search, list: { ...search.list, items } };
}
