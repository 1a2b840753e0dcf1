import { screen } from '@testing-library/react-native';

import {
  ARTICLE_IDS,
  type ArticleId,
  getArticleSectionId,
} from '../../../src/content/learn/articles';
import type { Settings } from '../../../src/domain/settings';
import { createLocalization, IMPERIAL_UNITS } from '../../fixtures/localization';
import { press, renderApp } from '../../renderApp';

const { t } = createLocalization();

async function openLearn(settings?: Partial<Settings>) {
  await renderApp({ settings });
  await press('Learn', 'tab');
}

async function openArticle(articleId: ArticleId, settings?: Partial<Settings>) {
  await openLearn(settings);
  await press(new RegExp(`^${t(`learn.sections.${getArticleSectionId(articleId)}.title`)}`));
  await press(new RegExp(`^${t(`articles.${articleId}.title`)}`));
}

describe('Learn', () => {
  it('offers three sections of four articles', async () => {
    await openLearn();

    expect(screen.getAllByRole('button', { name: /4 articles$/ })).toHaveLength(3);
  });

  it('lists the articles of a section', async () => {
    await openLearn();

    await press(/^Roasting/);

    expect(screen.getByRole('button', { name: /^Light, medium and dark/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Blades, burrs and fines/ })).toBeNull();
  });
});

describe('Article', () => {
  it('shows its title and chapter headings', async () => {
    await openArticle('roastStages');

    for (const name of [
      'What heat does to a green bean',
      'Drying and browning',
      'First crack',
      'Development',
    ]) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('ends with a tip', async () => {
    await openArticle('roastStages');

    expect(screen.getByText('In your cup')).toBeOnTheScreen();
    expect(screen.getByText(/^Press a bean against the counter/)).toBeOnTheScreen();
  });

  it('opens the definition of a linked term', async () => {
    await openArticle('roastStages');

    await press('Maillard reaction', 'link');

    expect(screen.getByText(/^Sugars and amino acids react under heat/)).toBeOnTheScreen();
  });

  it('closes a definition', async () => {
    await openArticle('roastStages');
    await press('Maillard reaction', 'link');

    await press('Got it');

    expect(screen.queryByRole('heading', { name: 'Maillard reaction' })).toBeNull();
  });

  it('continues into the next section after the last article of a section', async () => {
    await openArticle('restingAndStorage');

    await press(/^How grind changes taste/);

    expect(screen.getByRole('heading', { name: 'How grind changes taste' })).toBeOnTheScreen();
  });

  it('goes back to the article list after reading on', async () => {
    await openArticle('roastStages');
    await press(/^Light, medium and dark/);

    await press('Back');

    expect(screen.getByRole('button', { name: /^Fresh, but not too fresh/ })).toBeOnTheScreen();
  });

  it('continues to the glossary after the final article', async () => {
    await openArticle('dialingIn');

    await press(/^Glossary/);

    expect(screen.getByLabelText('Search terms')).toBeOnTheScreen();
  });

  it('appears in the chosen language', async () => {
    await renderApp({ settings: { locale: 'de' } });
    await press(createLocalization('de').t('common.tabs.learn'), 'tab');
    await press(/^Rösten/);

    await press(/^Was Hitze mit der grünen Bohne macht/);

    expect(screen.getByRole('heading', { name: 'Trocknen und Bräunen' })).toBeOnTheScreen();
  });
});

describe('units in an article', () => {
  it('converts the weights and temperatures of the text', async () => {
    await openArticle('brewingByRoast', IMPERIAL_UNITS);

    expect(
      screen.getByText(/14\.1 oz of boiling water, which lands near 194 °F/),
    ).toBeOnTheScreen();
  });

  it('converts the temperatures of the figure', async () => {
    await openArticle('brewingByRoast', IMPERIAL_UNITS);

    expect(screen.getByRole('img', { name: 'Light, 199–212 °F' })).toBeOnTheScreen();
  });

  it.each(ARTICLE_IDS)('shows no metric unit, markup or key in %s', async articleId => {
    await openArticle(articleId, IMPERIAL_UNITS);

    expect(screen.getByText(t(`articles.${articleId}.figureTitle`))).toBeOnTheScreen();
    expect(screen.queryByText(/°C|\d g\b|[[\]{}]|(learn|articles)\.\w/)).toBeNull();
  });
});

describe('figures for a screen reader', () => {
  it.each<[ArticleId, string | RegExp]>([
    ['growingRegions', /Ethiopia: 1400 to 2200 meters/],
    ['varieties', 'Catuaí, a cross of Mundo Novo and Caturra'],
    ['varieties', 'Caturra, a mutation of Bourbon'],
    ['processing', 'Natural. Dry the whole cherry. Drying takes 21 to 42 days.'],
    ['roastStages', 'Yellow, 150 °C'],
    ['roastLevels', 'Roasted up to. Light: 210 °C. Medium: 225 °C. Dark: 240 °C'],
    ['restingAndStorage', 'Dark, 2–7 days'],
    ['grindAndTaste', 'Drawdown. Too coarse: Fast. Just right: Steady. Too fine: Slow'],
    ['grindByBrewer', 'Cone dripper, 400–700 µm'],
    ['grinders', /one tall, narrow peak/],
  ])('describes the figure of %s with "%s"', async (articleId, label) => {
    await openArticle(articleId);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});
