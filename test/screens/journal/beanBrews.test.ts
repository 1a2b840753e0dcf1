import { screen } from '@testing-library/react-native';

import type { BrewEntry } from '../../../src/domain/brewEntry';
import { getHeading } from '../../brewActions';
import { createEntry } from '../../fixtures/entries';
import { listBrewRowLabels, openBrewRow, renderEntry } from '../../journalActions';
import { press } from '../../renderApp';

/** Opens the list from today's four-star brew of "Huila washed". */
async function renderBeanBrews(olderEntries: BrewEntry[] = []) {
  await renderEntry({}, { entries: olderEntries });
  await press(/^Beans, Huila washed,/);
}

it('lists the brews of the same beans, however they were capitalized', async () => {
  await renderBeanBrews([
    createEntry({ date: '2026-12-30', beanName: 'huila  WASHED' }),
    createEntry({ date: '2027-01-02', beanName: 'Huila washed decaf' }),
  ]);

  expect(listBrewRowLabels()).toEqual([
    expect.stringContaining('Jan 23, 2027'),
    expect.stringContaining('Dec 30, 2026'),
  ]);
});

it('names the dates of the first and last brew', async () => {
  await renderBeanBrews([createEntry({ date: '2026-12-30' })]);

  expect(screen.getByText('Dec 30, 2026 – Jan 23, 2027')).toBeOnTheScreen();
});

it('puts the best cup first', async () => {
  await renderBeanBrews([createEntry({ date: '2026-12-30', rating: 5 })]);

  expect(getHeading('Best cup')).toBeOnTheScreen();
  expect(listBrewRowLabels()[0]).toContain('Rated 5 out of 5');
});

it('totals several hundred brews but renders only the first rows', async () => {
  await renderBeanBrews(Array.from({ length: 299 }, () => createEntry({ date: '2026-05-01' })));

  expect(screen.getByLabelText('Coffee used, 4500 g')).toBeOnTheScreen();
  expect(listBrewRowLabels().length).toBeLessThan(20);
});

describe('after the only brew is opened from the list and deleted', () => {
  beforeEach(async () => {
    await renderBeanBrews();
    await openBrewRow();
    await press('Delete brew');
    await press('Delete');
  });

  it('says that the beans have no brews', () => {
    expect(getHeading('No brews of these beans')).toBeOnTheScreen();
  });

  it('says on the previous screen that the brew was deleted', async () => {
    await press('Back');

    expect(getHeading('This brew was deleted')).toBeOnTheScreen();
  });
});
