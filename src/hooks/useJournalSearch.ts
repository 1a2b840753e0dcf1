import { useDeferredValue, useMemo } from 'react';

import { parseSearchTerms, searchEntries } from '../domain/journalSearch';
import { selectEntries } from '../store/journal/journalSelectors';
import { useAppSelector } from './storeHooks';
import { useSearchIndex } from './useSearchIndex';

/**
 * The terms of `query` and the entries that match them, newest first, or null until they are known.
 * A blank query matches every entry. The result is deferred, so that typing interrupts its render.
 */
export function useJournalSearch(query: string) {
  const entries = useAppSelector(selectEntries);
  const isLoaded = useAppSelector(state => state.journal.status === 'loaded');
  const index = useSearchIndex(entries);

  const result = useMemo(() => {
    const terms = parseSearchTerms(query);
    const matches = terms.length === 0 ? entries : index && searchEntries(index, terms);
    return isLoaded && matches !== null ? { terms, matches } : null;
  }, [entries, index, isLoaded, query]);

  return useDeferredValue(result, null);
}
