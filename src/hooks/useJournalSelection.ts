import { useCallback, useState } from 'react';

import { getLastDate, getMonth } from '../domain/calendar';
import type { TabParamList } from '../navigation/routes';
import { selectMonthEntries } from '../store/journal/journalSelectors';
import { useAppSelector } from './storeHooks';
import { useToday } from './useToday';

/** A month that the user paged to, with the date that they chose in it, if any. */
interface Selection {
  month: string;
  date?: string;
}

/** The month and day that Journal shows. Another month opens on its last day with a brew. */
export function useJournalSelection(routeParams: TabParamList['Journal']) {
  const today = useToday();
  // Null stands for today, and so follows it across midnight.
  const [selection, setSelection] = useState<Selection | null>(null);
  const [appliedParams, setAppliedParams] = useState<TabParamList['Journal']>();

  const selectDate = useCallback(
    (date: string) => setSelection(date === today ? null : { month: getMonth(date), date }),
    [today],
  );

  function selectMonth(month: string): void {
    setSelection(month === getMonth(today) ? null : { month });
  }

  // Every navigation passes a new object, so a repeated date is selected again.
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams?.date !== undefined) {
      selectDate(routeParams.date);
    }
  }

  const month = selection?.month ?? getMonth(today);
  const monthEntries = useAppSelector(state => selectMonthEntries(state, month));
  const selectedDate =
    selection === null ? today : (selection.date ?? monthEntries[0]?.date ?? getLastDate(month));

  return { month, monthEntries, selectedDate, selectDate, selectMonth };
}
