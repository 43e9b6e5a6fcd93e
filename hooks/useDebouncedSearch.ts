import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 200;

/** The trimmed text, once the user pauses typing. */
export function useDebouncedSearch(text: string): string {
  const [search] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return search;
}
