import { useMemo } from 'react';

import { parseSearchTerms, searchEntries } from '../domain/journalSearch';
import { selectEntries } from '../store/journal/journalSelectors';
import { useAppSelector } from './storeHooks';
import { useSearchIndex } from './useSearchIndex';

/**
 * The terms of `query` and the entries that match them, newest first. A blank query matches every
 * entry; for any other, `matches` is null until the index is built.
 */
export function useJournalSearch(query: string) {
  const entries = useAppSelector(selectEntries);
  const index = useSearchIndex(entries);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const matches = useMemo(
    () => (terms.length === 0 ? entries : index && searchEntries(index, terms)),
    [entries, index, terms],
  );
  return { terms, matches };
}
