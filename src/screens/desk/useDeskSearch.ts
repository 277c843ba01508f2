import { useCallback, useRef, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 400;

/** The search text, with stable callbacks for the memoized rows. */
export function useDeskSearch() {
  const [query, setQuery] = useState('');
  const searchRef = useRef({ query, clearedAt: 0 });

  const changeQuery = useCallback((nextQuery: string) => {
    searchRef.current = { query: nextQuery, clearedAt: 0 };
    setQuery(nextQuery);
  }, []);

  const clearAfterCheckIn = useCallback(() => {
    if (searchRef.current.query) {
      searchRef.current = { query: '', clearedAt: Date.now() };
      setQuery('');
    }
  }, []);

  /** Clearing the search puts another student under the finger, whom a double tap would hit. */
  const isDoubleTap = useCallback(
    () =>
      Math.abs(Date.now() - searchRef.current.clearedAt) < DOUBLE_TAP_WINDOW_MS,
    [],
  );

  return { query, changeQuery, clearAfterCheckIn, isDoubleTap };
}
