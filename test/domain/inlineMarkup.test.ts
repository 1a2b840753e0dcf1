import fc from 'fast-check';

import { parseInlineMarkup } from '../../src/domain/inlineMarkup';
import { createLocalization } from '../fixtures/localization';

const { formatters: metricFormatters } = createLocalization('en', 'g', 'C');
const { formatters: imperialFormatters } = createLocalization('en', 'oz', 'F');

describe('parseInlineMarkup', () => {
  it('returns text without markup as one span', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[^[{]+$/), text => {
        expect(parseInlineMarkup(text, metricFormatters)).toEqual([{ text }]);
      }),
    );
  });

  it('returns no span for empty text', () => {
    expect(parseInlineMarkup('', metricFormatters)).toEqual([]);
  });

  it('separates a link from the text around it', () => {
    expect(parseInlineMarkup('Stop at [first crack](firstCrack).', metricFormatters)).toEqual([
      { text: 'Stop at ' },
      { text: 'first crack', termId: 'firstCrack' },
      { text: '.' },
    ]);
  });

  it('keeps adjacent links apart', () => {
    expect(parseInlineMarkup('[Säure](acidity)[Süße](sweetness)', metricFormatters)).toEqual([
      { text: 'Säure', termId: 'acidity' },
      { text: 'Süße', termId: 'sweetness' },
    ]);
  });

  it.each([
    ['{weight:15.5}', '15.5\u00a0g'],
    ['{temp:93}', '93\u00a0°C'],
    ['{tempDifference:5}', '5\u00a0°C'],
  ])('formats %s in metric units', (markup, text) => {
    expect(parseInlineMarkup(markup, metricFormatters)).toEqual([{ text }]);
  });

  it.each([
    ['{weight:50}', '1.8\u00a0oz'],
    ['{temp:93}', '199\u00a0°F'],
    ['{tempDifference:5}', '9\u00a0°F'],
  ])('converts %s to imperial units', (markup, text) => {
    expect(parseInlineMarkup(markup, imperialFormatters)).toEqual([{ text }]);
  });

  it('formats every quantity of a sentence', () => {
    expect(parseInlineMarkup('From {temp:90} to {temp:96}', metricFormatters)).toEqual([
      { text: 'From 90\u00a0°C to 96\u00a0°C' },
    ]);
  });

  it.each(['[no target]', '[spaced] (bloom)', '{volume:3}', '{weight:many}'])(
    'leaves %s as literal text',
    text => {
      expect(parseInlineMarkup(text, metricFormatters)).toEqual([{ text }]);
    },
  );
});
