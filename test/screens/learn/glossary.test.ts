import { screen } from '@testing-library/react-native';

import type { Language, Settings } from '../../../src/domain/settings';
import { createLocalization } from '../../fixtures/localization';
import { press, renderApp, typeText } from '../../renderApp';

async function openGlossary(language: Language = 'en', settings: Partial<Settings> = {}) {
  const { t } = createLocalization(language);
  await renderApp({ settings: { ...settings, locale: language } });
  await press(t('common.tabs.learn'), 'tab');
  await press(new RegExp(`^${t('learn.glossary.title')}`));
}

/** A row's label is its term, a period and its summary. */
function listRenderedTerms() {
  return screen
    .getAllByRole('button', { name: /\. / })
    .map(row => row.props.accessibilityLabel.split('. ')[0]);
}

describe('Glossary', () => {
  it('lists the terms from A', async () => {
    await openGlossary();

    expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
    expect(listRenderedTerms().slice(0, 3)).toEqual(['Acidity', 'Aftertaste', 'Agitation']);
  });

  it('orders the terms by their names in the current language', async () => {
    await openGlossary('de');

    expect(listRenderedTerms().slice(0, 3)).toEqual(['Adstringenz', 'Agitation', 'Alkalinität']);
  });

  it('does not render the end of the list at first', async () => {
    await openGlossary();

    expect(listRenderedTerms()).not.toContain('Wet-hulled');
  });
});

describe('glossary search', () => {
  it('ranks the matching term above definitions that mention it', async () => {
    await openGlossary();

    await typeText('Search terms', 'fines');

    expect(listRenderedTerms().slice(0, 2)).toEqual(['Fines', 'Agitation']);
  });

  it('lists the terms whose definition mentions the query', async () => {
    await openGlossary();

    await typeText('Search terms', 'geisha');

    expect(screen.getByRole('heading', { name: 'Mentioned in' })).toBeOnTheScreen();
    expect(listRenderedTerms()).toEqual(['Gesha']);
  });

  it('ignores letter case and accents', async () => {
    await openGlossary('fr');

    await typeText('Rechercher un terme', 'ECOULEMENT');

    expect(listRenderedTerms()[0]).toBe('Écoulement');
  });

  it('keeps the A to Z list for a query of spaces', async () => {
    await openGlossary();

    await typeText('Search terms', '  ');

    expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
  });

  it('says when no term matches', async () => {
    await openGlossary();

    await typeText('Search terms', 'frappuccino');

    expect(screen.getByRole('heading', { name: 'No term found' })).toBeOnTheScreen();
  });

  it('returns from no result to the whole list', async () => {
    await openGlossary();
    await typeText('Search terms', 'frappuccino');

    await press('Show all terms');

    expect(listRenderedTerms()[0]).toBe('Acidity');
  });
});

describe('definition', () => {
  it('opens from a row', async () => {
    await openGlossary();

    await press(/^Acidity/);

    expect(screen.getByText(/^The liveliness that recalls citrus/)).toBeOnTheScreen();
  });

  it('is replaced by a related term', async () => {
    await openGlossary();
    await press(/^Acidity/);

    await press('Sweetness');

    expect(screen.getByRole('heading', { name: 'Sweetness' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Acidity' })).toBeNull();
  });

  it('follows the weight unit', async () => {
    await openGlossary('en', { weightUnit: 'oz' });
    await typeText('Search terms', 'ratio');

    await press(/^Ratio/);

    expect(screen.getByText(/0\.7 oz of coffee takes 11\.3 oz of water/)).toBeOnTheScreen();
  });

  it('keeps the search when it closes', async () => {
    await openGlossary();
    await typeText('Search terms', 'ratio');
    await press(/^Ratio/);

    await press('Got it');

    expect(screen.getByLabelText('Search terms')).toHaveDisplayValue('ratio');
  });
});
