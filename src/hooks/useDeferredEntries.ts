import { useDeferredValue } from 'react';

import type { BrewEntry } from '../domain/brewEntry';
import { selectEntries } from '../store/journal/journalSelectors';
import { useAppSelector } from './storeHooks';

/**
 * Every entry, newest first. A change arrives in a background render, so a form that closes after
 * its save never sorts the journal or derives its suggestions again.
 */
export function useDeferredEntries(): BrewEntry[] {
  const journal = useDeferredValue(useAppSelector(state => state.journal));
  return selectEntries({ journal });
}
