import { getRecentPeriod } from '../utils/dates';
import { useUrlFilters } from './useUrlFilters';

const DEFAULT_DAY_COUNT = 30;

/** Returns the URL's `{from, to}` calendar dates and a function that changes them. */
export function usePeriod() {
  const [filters, changeFilters] = useUrlFilters();
  const { from, to } = { ...getRecentPeriod(DEFAULT_DAY_COUNT), ...filters };
  return [{ from, to }, changeFilters];
}
