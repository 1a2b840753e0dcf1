import type { TFunction } from 'i18next';

import { findRecipe } from '../content/recipes';
import type { BrewChange } from '../domain/advice';
import type { BrewEntry } from '../domain/brewEntry';
import { isPresetTag } from '../domain/tags';
import type { Formatters } from './formatters';

/** The name of the entry's recipe, or of its brewer where it has none. */
export function getEntryTitle(
  entry: Pick<BrewEntry, 'recipeId' | 'brewerId'>,
  t: TFunction,
): string {
  const recipe = findRecipe(entry.recipeId);
  return recipe === null ? t(`brewers.${entry.brewerId}.name`) : t(`recipes.${recipe.id}.name`);
}

export function getTagLabel(tag: string, t: TFunction): string {
  return isPresetTag(tag) ? t(`common.tags.${tag}`) : tag;
}

export function describeChange(change: BrewChange, t: TFunction, formatters: Formatters): string {
  if (change.kind === 'changeRatio') {
    return t('advice.change.changeRatio', { ratio: formatters.formatRatio(change.ratio) });
  }
  if (change.kind === 'lowerTemp' && change.tempC !== null) {
    return t('advice.change.lowerTempTo', { temp: formatters.formatTemp(change.tempC) });
  }
  return t(`advice.change.${change.kind}`);
}

/** Keeps a setting such as "22 clicks" on one line with a no-break space. */
export function formatGrindSetting(grindSetting: string): string {
  return grindSetting.replace(/(\d) /, '$1\u00a0');
}
