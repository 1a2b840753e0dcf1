import { DEFAULT_SETTINGS, type Language } from '../../../src/domain/settings';
import { deviceSlice } from '../../../src/store/deviceSlice';
import { selectSearchTextGetter } from '../../../src/store/journal/searchSelectors';
import type { RootState } from '../../../src/store/types';
import { createEntry } from '../../fixtures/entries';

const ENTRY = createEntry({ tags: ['fruity'] });

function getSearchText(locale: Language) {
  const state = {
    settings: { ...DEFAULT_SETTINGS, locale },
    device: deviceSlice.getInitialState(),
  } as RootState;
  return selectSearchTextGetter(state)(ENTRY);
}

afterEach(() => jest.restoreAllMocks());

it('joins the recipe name, beans and tags in normalized form', () => {
  expect(getSearchText('en')).toBe('one-cup five pours huila washed fruity');
});

it('translates the tags again after a change of language', () => {
  getSearchText('en');

  expect(getSearchText('de')).toContain('fruchtig');
});

it('normalizes an entry only once per language', () => {
  getSearchText('en');
  const normalize = jest.spyOn(String.prototype, 'normalize');

  getSearchText('en');

  expect(normalize).not.toHaveBeenCalled();
});
