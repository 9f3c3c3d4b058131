import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 350;

/** Returns the trimmed `text` once typing pauses, and undefined at once when it is cleared. */
export function useSearchQuery(text) {
  const query = text.trim() || undefined;
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  return query && debouncedQuery;
}
