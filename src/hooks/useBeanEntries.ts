import { useMemo } from 'react';

import type { BrewEntry } from '../domain/brewEntry';
import { filterByBeanName } from '../domain/journalSearch';
import { selectEntries } from '../store/journal/journalSelectors';
import { useAppSelector } from './storeHooks';

/** Every brew of `beanName`, newest first. */
export function useBeanEntries(beanName: string): BrewEntry[] {
  const entries = useAppSelector(selectEntries);
  return useMemo(() => filterByBeanName(entries, beanName), [entries, beanName]);
}
