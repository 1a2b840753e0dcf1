import type { ActiveBrew } from './activeBrew';
import type { BrewEntry } from './brewEntry';
import { getBrewResult } from './brewProgress';
import { hasMeasuredDrawdown } from './drawdown';
import type { FigureInput, FigureName } from './figureInput';
import { isInRange, TOTAL_TIME_RANGE_SEC, WATER_RANGE_G } from './limits';
import { toLocalDate } from './localDate';
import type { Recipe } from './recipe';

type DraftFigures = Record<FigureName, FigureInput>;

/** The values of the Log Brew form: an entry whose fields may still be empty or invalid. */
export interface BrewDraft extends Omit<BrewEntry, FigureName>, DraftFigures {
  /** A custom tag that is typed but not yet added to `tags`. */
  tagText: string;
}

type DraftSetup = Pick<BrewEntry, 'id' | 'date' | 'brewerId' | 'beanName'>;

export function createManualDraft(setup: DraftSetup, createdAtMs: number): BrewDraft {
  const createdAt = new Date(createdAtMs).toISOString();
  return {
    ...setup,
    createdAt,
    updatedAt: createdAt,
    source: 'manual',
    recipeId: null,
    doseG: null,
    waterG: null,
    isStoppedEarly: false,
    iceG: null,
    tempC: null,
    grindSetting: '',
    totalSec: null,
    isTimeMeasured: false,
    rating: null,
    notes: '',
    tags: [],
    tagText: '',
  };
}

/** `brew` is finished or stopped, and `recipe` is its scaled recipe. */
export function createTimedDraft(brew: ActiveBrew, recipe: Recipe, beanName: string): BrewDraft {
  const { brewedSec, pouredG } = getBrewResult(brew, recipe);
  const date = toLocalDate(brew.startedAt);
  const setup = { id: brew.id, date, brewerId: recipe.brewerId, beanName };
  return {
    ...createManualDraft(setup, brew.startedAt),
    source: 'timer',
    recipeId: recipe.id,
    doseG: recipe.doseG,
    waterG: isInRange(pouredG, WATER_RANGE_G) ? pouredG : null,
    isStoppedEarly: pouredG < recipe.waterG,
    iceG: recipe.iceG ?? null,
    tempC: recipe.tempC,
    grindSetting: brew.parameters.grindSetting,
    totalSec: isInRange(brewedSec, TOTAL_TIME_RANGE_SEC) ? brewedSec : null,
    isTimeMeasured: hasMeasuredDrawdown(brew, recipe),
  };
}

export function createEditDraft(entry: BrewEntry): BrewDraft {
  return { ...entry, tagText: '' };
}
