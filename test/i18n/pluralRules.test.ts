import type { i18n as I18n } from 'i18next';

const { PluralRules } = Intl;

/** Initializes a new copy of the app's i18n module on an engine like Hermes. */
function loadI18nWithoutPluralRules(): I18n {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();
  return jest.requireActual('../../src/i18n/i18n').i18n;
}

afterEach(() => {
  Object.assign(Intl, { PluralRules });
});

describe('plurals on an engine without Intl.PluralRules', () => {
  it('uses the singular for 0 in French', () => {
    const t = loadI18nWithoutPluralRules().getFixedT('fr');

    expect(t('home.recipeCount', { count: 0 })).toBe('0 recette');
  });

  it('uses the singular for a fraction below 2 in French', () => {
    const t = loadI18nWithoutPluralRules().getFixedT('fr');

    expect(t('common.units.spoken.oz', { count: 1.8, amount: '1,8' })).toBe('1,8 once');
  });

  it('uses the plural for 2 in French', () => {
    const t = loadI18nWithoutPluralRules().getFixedT('fr');

    expect(t('home.recipeCount', { count: 2 })).toBe('2 recettes');
  });

  it('uses the plural for 0 in German', () => {
    const t = loadI18nWithoutPluralRules().getFixedT('de');

    expect(t('home.recipeCount', { count: 0 })).toBe('0 Rezepte');
  });
});
