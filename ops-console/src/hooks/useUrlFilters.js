import { useNavigate, useSearchParams } from 'react-router';

/**
 * Returns the URL's query parameters and a function that changes some of them. A change removes
 * empty values and returns to the first page, at `pathname` if that is given.
 */
export function useUrlFilters(pathname) {
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const { cursor, offset, ...filters } = Object.fromEntries(searchParams);

  function changeFilters(changes) {
    const entries = Object.entries({ ...filters, ...changes }).filter(([, value]) => value);
    const search = `?${new URLSearchParams(entries)}`;
    navigate({ pathname, search }, { replace: true, preventScrollReset: true });
  }

  return [filters, changeFilters];
}
