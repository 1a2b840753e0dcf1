import { startTransition, useEffect, useState } from 'react';

import type { BrewEntry } from '../domain/brewEntry';
import type { SearchDocument } from '../domain/journalSearch';
import { selectSearchTextGetter } from '../store/journal/searchSelectors';
import { useAppSelector } from './storeHooks';

const BATCH_DURATION_MS = 12;

/**
 * Indexes `entries` in short batches, so that a large journal never blocks input. Returns null
 * until the first index is complete, and the previous index while another is being built.
 */
export function useSearchIndex(entries: BrewEntry[]): SearchDocument[] | null {
  const getSearchText = useAppSelector(selectSearchTextGetter);
  const [index, setIndex] = useState<SearchDocument[] | null>(null);

  useEffect(() => {
    const documents: SearchDocument[] = [];
    let timeoutId = setTimeout(indexBatch, 0);

    function indexBatch(): void {
      const deadlineMs = Date.now() + BATCH_DURATION_MS;
      for (const entry of entries.slice(documents.length)) {
        documents.push({ entry, text: getSearchText(entry) });
        if (Date.now() >= deadlineMs) {
          timeoutId = setTimeout(indexBatch, 0);
          return;
        }
      }
      // A transition, so that React renders the results in slices too.
      startTransition(() => setIndex(documents));
    }

    return () => clearTimeout(timeoutId);
  }, [entries, getSearchText]);

  return index;
}
