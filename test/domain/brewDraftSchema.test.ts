import * as v from 'valibot';

import { createEditDraft } from '../../src/domain/brewDraft';
import { buildEntry, createDraftSchema } from '../../src/domain/brewDraftSchema';
import { createDraftMessages } from '../../src/i18n/draftMessages';
import { LAUNCH_TIME_MS, TODAY } from '../fixtures/clock';
import { createEntry } from '../fixtures/entries';
import { createLocalization, normalizeSpaces } from '../fixtures/localization';

const LOCALIZATIONS = {
  metric: createLocalization('en', 'g', 'C'),
  imperial: createLocalization('en', 'oz', 'F'),
};

/** Applies `edits` to the draft of `storedEntry`. `entry` is null where the result is invalid. */
function submitDraft(edits, unitSystem = 'metric', storedEntry = createEntry()) {
  const { t, formatters } = LOCALIZATIONS[unitSystem];
  const initialDraft = createEditDraft(storedEntry);
  const draft = { ...initialDraft, ...edits };
  const messages = createDraftMessages(t, formatters);
  const schema = createDraftSchema({ initialDraft, today: TODAY, units: formatters, messages });
  const { success, output, issues = [] } = v.safeParse(schema, draft);
  return {
    entry: success ? buildEntry(draft, output, LAUNCH_TIME_MS) : null,
    messages: issues.map(issue => normalizeSpaces(issue.message)),
  };
}

describe('figure limits', () => {
  it.each([
    ['metric', 'doseG', '5', 5],
    ['metric', 'doseG', '40', 40],
    ['metric', 'waterG', '50', 50],
    ['metric', 'waterG', '1000', 1000],
    ['metric', 'iceG', '1', 1],
    ['metric', 'iceG', '1000', 1000],
    ['metric', 'tempC', '70', 70],
    ['metric', 'tempC', '100', 100],
    ['metric', 'totalSec', '0:01', 1],
    ['metric', 'totalSec', '59:59', 3599],
    ['imperial', 'doseG', '0.2', 5.7],
    ['imperial', 'doseG', '1.4', 39.7],
    ['imperial', 'waterG', '1.8', 51],
    ['imperial', 'waterG', '35.2', 997.9],
    ['imperial', 'iceG', '0.1', 2.8],
    ['imperial', 'iceG', '35.2', 997.9],
    ['imperial', 'tempC', '158', 70],
    ['imperial', 'tempC', '212', 100],
  ])('stores the %s %s bound %s as %d', (unitSystem, name, text, expectedValue) => {
    expect(submitDraft({ [name]: text }, unitSystem).entry[name]).toBe(expectedValue);
  });

  describe.each([
    ['metric', 'doseG', ['4.9', '40.1'], 'a dose from 5 to 40 g'],
    ['metric', 'waterG', ['49.9', '1000.1'], 'water from 50 to 1000 g'],
    ['metric', 'iceG', ['0', '1000.1'], 'ice from 1 to 1000 g, or leave it empty'],
    ['metric', 'tempC', ['69.9', '100.1'], 'a temperature from 70 to 100 °C'],
    ['metric', 'totalSec', ['0', '60:00'], 'a time from 0:01 to 59:59'],
    ['imperial', 'doseG', ['0.1', '1.5'], 'a dose from 0.2 to 1.4 oz'],
    ['imperial', 'waterG', ['1.7', '35.3'], 'water from 1.8 to 35.2 oz'],
    ['imperial', 'iceG', ['0', '35.3'], 'ice from 0.1 to 35.2 oz, or leave it empty'],
    ['imperial', 'tempC', ['157', '213'], 'a temperature from 158 to 212 °F'],
  ])('%s %s', (unitSystem, name, texts, expectedRange) => {
    it.each(texts)('rejects %s with the range', text => {
      expect(submitDraft({ [name]: text }, unitSystem).messages).toEqual([
        `Enter ${expectedRange}`,
      ]);
    });
  });
});

describe('figure text', () => {
  it.each(['15.5', '15,5', ' 15,50 '])('reads a dose of %j', text => {
    expect(submitDraft({ doseG: text }).entry.doseG).toBe(15.5);
  });

  it.each([
    ['1,000', 'comma'],
    ['1.000', 'period'],
  ])('names the separator of %s', (text, separatorName) => {
    expect(submitDraft({ waterG: text }).messages).toEqual([
      expect.stringContaining(separatorName),
    ]);
  });

  it.each(['doseG', 'waterG'])('requires %s', name => {
    expect(submitDraft({ [name]: '' }).messages).toHaveLength(1);
  });

  it.each(['iceG', 'tempC', 'totalSec'])('stores a blank %s as null', name => {
    expect(submitDraft({ [name]: ' ' }).entry[name]).toBeNull();
  });

  it.each(['iceG', 'tempC', 'totalSec'])('rejects an unreadable %s', name => {
    expect(submitDraft({ [name]: 'abc' }).messages).toHaveLength(1);
  });
});

describe.each([
  ['beanName', 60],
  ['grindSetting', 60],
  ['notes', 1000],
  ['tagText', 24],
])('the length of %s', (name, maxLength) => {
  it(`may be ${maxLength} without the surrounding spaces`, () => {
    expect(submitDraft({ [name]: ` ${'a'.repeat(maxLength)} ` }).messages).toEqual([]);
  });

  it('gets a message one past the limit', () => {
    expect(submitDraft({ [name]: 'a'.repeat(maxLength + 1) }).messages).toEqual([
      `Use at most ${maxLength} characters`,
    ]);
  });
});

describe('notes', () => {
  it('normalizes the line ends of edited text', () => {
    expect(submitDraft({ notes: 'Peach\r\nPlum\r\n' }).entry.notes).toBe('Peach\nPlum');
  });

  it('keeps unedited text exactly', () => {
    const storedEntry = createEntry({ notes: ' Peach\r\n' });

    expect(submitDraft({}, 'metric', storedEntry).entry.notes).toBe(' Peach\r\n');
  });
});

describe('the date', () => {
  it('stays valid when it is unedited and later than today', () => {
    const storedEntry = createEntry({ date: '2027-01-24' });

    expect(submitDraft({}, 'metric', storedEntry).messages).toEqual([]);
  });
});

describe('isTimeMeasured', () => {
  it('is true for a typed time', () => {
    expect(submitDraft({ totalSec: '312' }).entry.isTimeMeasured).toBe(true);
  });

  it('is false for a cleared time', () => {
    const storedEntry = createEntry({ isTimeMeasured: true });

    expect(submitDraft({ totalSec: '' }, 'metric', storedEntry).entry.isTimeMeasured).toBe(false);
  });

  it.each([true, false])('stays %s for an unedited time', isTimeMeasured => {
    const storedEntry = createEntry({ isTimeMeasured });

    expect(submitDraft({}, 'metric', storedEntry).entry.isTimeMeasured).toBe(isTimeMeasured);
  });
});
