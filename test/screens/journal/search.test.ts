import { screen } from '@testing-library/react-native';

import { getHeading } from '../../brewActions';
import { createEntry } from '../../fixtures/entries';
import { listBrewRowLabels, openBrewRow, renderJournal } from '../../journalActions';
import { advanceTime, press, typeText } from '../../renderApp';

const ENTRIES = [
  createEntry({ date: '2025-06-01', beanName: 'Tarrazú honey', notes: 'Crème brûlée' }),
  createEntry({ date: '2027-01-10', beanName: 'Guji', tags: ['floral', 'Jammy'] }),
  createEntry({ date: '2026-12-24', beanName: 'Nyeri', recipeId: 'cone-kasuya-four-six' }),
];

async function renderSearch(entries = ENTRIES) {
  await renderJournal({ entries });
  await press('Search journal');
}

function typeQuery(query: string) {
  return typeText('Beans, notes, tags, recipes', query);
}

it('lists every brew with its date, newest first, before anything is typed', async () => {
  await renderSearch();

  expect(listBrewRowLabels()).toEqual(
    ['Jan 10, 2027', 'Dec 24, 2026', 'Jun 1, 2025'].map(date => expect.stringContaining(date)),
  );
});

it.each([
  ['its beans, ignoring case and accents', 'TARRAZU', 'Tarrazú'],
  ['its notes', 'brulee', 'Tarrazú'],
  ['a preset tag', 'floral', 'Guji'],
  ['a custom tag', 'jam', 'Guji'],
  ['its recipe name', '4:6', 'Nyeri'],
  ['words from several fields in any order', ' creme  five honey ', 'Tarrazú'],
])('finds a brew by %s', async (_description, query, expectedBeans) => {
  await renderSearch();

  await typeQuery(query);

  expect(listBrewRowLabels()).toEqual([expect.stringContaining(expectedBeans)]);
});

it('shows the matching word of the notes as it was written', async () => {
  await renderSearch();

  await typeQuery('brulee');

  expect(screen.getByText('brûlée')).toBeOnTheScreen();
});

it('says so when no brew has every word', async () => {
  await renderSearch();

  await typeQuery('guji nyeri');

  expect(getHeading('No brew found')).toBeOnTheScreen();
});

it('shows all brews again from the no-result state', async () => {
  await renderSearch();
  await typeQuery('espresso');

  await press('Show all brews');

  expect(listBrewRowLabels()).toHaveLength(3);
});

it('says so when the journal is empty', async () => {
  await renderSearch([]);

  expect(getHeading('Nothing to search yet')).toBeOnTheScreen();
});

it('drops a result that was opened and deleted', async () => {
  await renderSearch();
  await typeQuery('guji');
  await openBrewRow();

  await press('Delete brew');
  await press('Delete');
  await advanceTime(0);

  expect(getHeading('No brew found')).toBeOnTheScreen();
});

it('counts several hundred matches but renders only the first rows', async () => {
  await renderSearch(Array.from({ length: 300 }, () => createEntry({ date: '2026-05-01' })));

  await typeQuery('huila');

  expect(screen.getByText('300 brews')).toBeOnTheScreen();
  expect(listBrewRowLabels().length).toBeLessThan(20);
});

it('finds each brew once when indexing takes several batches', async () => {
  await renderJournal({ entries: ENTRIES });
  let nowMs = Date.now();
  const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 20));
  await press('Search journal');

  await typeQuery('e');
  await advanceTime(10);
  slowClock.mockRestore();

  expect(listBrewRowLabels()).toHaveLength(3);
});
