import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getHeading } from '../../brewActions';
import { createEntry } from '../../fixtures/entries';
import { getDayCell, getShadeLevel, renderJournal } from '../../journalActions';
import { advanceTime, press } from '../../renderApp';

describe('heatmap', () => {
  it.each([
    [1, 1],
    [2, 2],
    [3, 3],
    [4, 3],
  ])('shades a day with %i brews at level %i', async (brewCount, expectedLevel) => {
    await renderJournal({ entries: Array.from({ length: brewCount }, () => createEntry()) });

    expect(getShadeLevel('January 23')).toBe(expectedLevel);
  });

  it('labels a cell with its date and count', async () => {
    await renderJournal({ entries: [createEntry()] });

    expect(
      screen.getByRole('button', { name: 'Saturday, January 23, 2027, 1 brew' }),
    ).toBeOnTheScreen();
  });

  it('disables future days', async () => {
    await renderJournal();

    expect(getDayCell('January 24')).toBeDisabled();
  });
});

describe.each([
  { regionCode: 'US', expectedColumn: 1, expectedLabels: 'SMTWTFS' },
  { regionCode: 'DE', expectedColumn: 7, expectedLabels: 'MTWTFSS' },
])('February 2026 in region $regionCode', ({ regionCode, expectedColumn, expectedLabels }) => {
  beforeEach(async () => {
    const locale = { languageTags: ['en-US'], regionCode, uses24HourClock: false };
    await renderJournal({
      nowMs: new Date(2026, 1, 10).getTime(),
      configureServices: ({ deviceInfo }) => deviceInfo.getLocale.mockReturnValue(locale),
    });
  });

  it(`has Sunday, February 1 in column ${expectedColumn}`, () => {
    const [firstWeek] = screen.getAllByTestId('calendar-week');

    expect(within(firstWeek.children[expectedColumn - 1]).getByRole('button')).toHaveAccessibleName(
      /^Sunday, February 1,/,
    );
  });

  it(`labels the columns ${expectedLabels}`, () => {
    const labels = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

    expect(labels.map(label => label.props.children).join('')).toBe(expectedLabels);
  });
});

describe('arrows', () => {
  it('opens the previous month on its last day with a brew', async () => {
    await renderJournal({
      entries: ['2026-12-03', '2026-12-18'].map(date => createEntry({ date })),
    });

    await press('Previous month');

    expect(getDayCell('December 18')).toBeSelected();
  });

  it('opens the current month on today', async () => {
    await renderJournal();
    await press('Previous month');

    await press('Next month');

    expect(getDayCell('January 23')).toBeSelected();
  });

  it('does not page past the current month', async () => {
    await renderJournal();

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('returns to today from an earlier month', async () => {
    await renderJournal();
    await press('Previous month');
    await press('Previous month');

    await press('Back to today');

    expect(getDayCell('January 23')).toBeSelected();
  });
});

describe('swipe', () => {
  async function swipeCalendar({ translationX = 0, velocityX = 0, state = State.END }) {
    await act(async () =>
      fireGestureHandler(getByGestureTestId('month-swipe'), [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX: translationX / 2 },
        { state: State.ACTIVE, translationX },
        { state, translationX, velocityX },
      ]),
    );
    await advanceTime(0);
  }

  beforeEach(async () => {
    await renderJournal();
    fireEvent(getDayCell('January 1'), 'layout', { nativeEvent: { layout: { width: 350 } } });
  });

  it('shows the previous month after a swipe to the right', async () => {
    await swipeCalendar({ translationX: 200 });

    expect(getHeading('December 2026')).toBeOnTheScreen();
  });

  it('shows the next month after a swipe to the left', async () => {
    await press('Previous month');

    await swipeCalendar({ translationX: -200 });

    expect(getHeading('January 2027')).toBeOnTheScreen();
  });

  it('pages after a short flick', async () => {
    await swipeCalendar({ translationX: 20, velocityX: 900 });

    expect(getHeading('December 2026')).toBeOnTheScreen();
  });

  it.each([
    ['a short, slow drag', { translationX: 20 }],
    ['a canceled swipe', { translationX: 200, state: State.CANCELLED }],
    ['a swipe toward the future', { translationX: -200 }],
  ])('keeps the month after %s', async (_description, gesture) => {
    await swipeCalendar(gesture);

    expect(getHeading('January 2027')).toBeOnTheScreen();
  });

  it('hides the adjacent months from screen readers', () => {
    const label = /December 31, 2026/;

    expect(screen.getByLabelText(label, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByLabelText(label)).toBeNull();
  });
});
