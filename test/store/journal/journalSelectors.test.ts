import {
  selectEntries,
  selectLastBeanName,
  selectLastRecipeEntry,
  selectMonthEntries,
  selectNewestEntry,
  selectRepeatableEntry,
} from '../../../src/store/journal/journalSelectors';
import { completeLoad, journalSlice } from '../../../src/store/journal/journalSlice';
import type { RootState } from '../../../src/store/types';
import { createEntry } from '../../fixtures/entries';

const NOVEMBER = createEntry({ date: '2026-11-30', recipeId: 'cone-rao-spin' });
const DECEMBER_EARLY = createEntry({ date: '2026-12-05', createdAt: '2026-12-05T07:00:00.000Z' });
const DECEMBER_LATE = createEntry({
  date: '2026-12-05',
  createdAt: '2026-12-05T15:00:00.000Z',
  beanName: 'Guji',
});
const JANUARY = createEntry({ date: '2027-01-02', recipeId: null, beanName: '' });

const entries = [DECEMBER_EARLY, JANUARY, NOVEMBER, DECEMBER_LATE];
const state = {
  journal: journalSlice.reducer(undefined, completeLoad({ entries, unreadableCount: 0 })),
} as RootState;

it('orders every entry by date and then by time, newest first', () => {
  expect(selectEntries(state)).toEqual([JANUARY, DECEMBER_LATE, DECEMBER_EARLY, NOVEMBER]);
});

it('selects the entries of one month, newest first', () => {
  expect(selectMonthEntries(state, '2026-12')).toEqual([DECEMBER_LATE, DECEMBER_EARLY]);
});

it('selects the entry with the latest date as the newest', () => {
  expect(selectNewestEntry(state)).toEqual(JANUARY);
});

it('repeats the newest entry that has a bundled recipe', () => {
  expect(selectRepeatableEntry(state)).toEqual(DECEMBER_LATE);
});

it("finds a recipe's last entry in an earlier month", () => {
  expect(selectLastRecipeEntry(state, 'cone-rao-spin')).toEqual(NOVEMBER);
});

it('has no last entry for a recipe that was never brewed', () => {
  expect(selectLastRecipeEntry(state, 'wave-onyx-six-pour')).toBeNull();
});

it('takes the last beans from the newest entry that names any', () => {
  expect(selectLastBeanName(state)).toBe('Guji');
});
