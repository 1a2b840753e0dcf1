import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { v7 as createUuid } from 'uuid';

import { getRecipe, type RecipeId, RECIPES } from '../src/content/recipes';
import type { BrewEntry } from '../src/domain/brewEntry';
import { parseLocalDate, toLocalDate } from '../src/domain/localDate';
import { writeEntry } from '../src/services/journal/journalRepository';
import type { KeyValueStorage } from '../src/services/types';
import { BEAN_NAMES, GRIND_CLICKS, TASTINGS } from './sampleTastings';

const PREVIEW_ENTRY_COUNT = 140;
/** Its newest entry is the starter recipe with a fault tag, so that advice shows. */
const DEFAULT_SEED = 6137;
const SEEDED_KEY = 'preview:isJournalSeeded';
const ENTRIES_PER_BEAN = 12;
const BREW_HOURS = [7, 10, 14];
const DAILY_BREW_COUNTS = [0, 0, 1, 1, 1, 1, 2, 2, 2, 3];
const END_DATE_BREW_COUNT = 2;
const FAVORITE_RECIPE_IDS: RecipeId[] = [
  'cone-hoffmann-one-cup',
  'switch-hoffmann-immersion',
  'cone-kasuya-four-six',
];

type Random = ReturnType<typeof createRandom>;

/** The Park-Miller generator. `seed` is an integer from 1 to 2^31 - 2. */
function createRandom(seed: number) {
  let state = seed;
  function getInteger(limit: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  }
  return {
    getInteger,
    getBoolean: (truePercentage: number) => getInteger(100) < truePercentage,
    pickItem: <Item>(items: Item[]) => getCyclicItem(items, getInteger(items.length)),
  };
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

function generateEntry(startTime: Date, beanName: string, random: Random): BrewEntry {
  const recipe = random.getBoolean(50)
    ? getRecipe(random.pickItem(FAVORITE_RECIPE_IDS))
    : random.pickItem(RECIPES);
  const isTimed = random.getBoolean(85);
  const isTimeMeasured = !isTimed || random.getBoolean(60);
  return {
    id: createUuid({
      msecs: startTime.getTime(),
      random: Uint8Array.from({ length: 16 }, () => random.getInteger(256)),
    }),
    date: toLocalDate(startTime),
    createdAt: startTime.toISOString(),
    updatedAt: startTime.toISOString(),
    source: isTimed ? 'timer' : 'manual',
    brewerId: recipe.brewerId,
    recipeId: isTimed || random.getBoolean(50) ? recipe.id : null,
    beanName,
    doseG: recipe.doseG,
    waterG: recipe.waterG,
    iceG: recipe.iceG ?? null,
    tempC: recipe.tempC,
    grindSetting: `${GRIND_CLICKS[recipe.grind] + random.getInteger(3)} clicks`,
    totalSec: recipe.totalSec + (isTimeMeasured ? random.getInteger(40) - 15 : 0),
    isTimeMeasured,
    isStoppedEarly: false,
    ...random.pickItem(TASTINGS),
  };
}

/**
 * `entryCount` valid entries that end on `endDate` (YYYY-MM-DD), newest first, with notes of about
 * 100 characters. The same arguments give the same entries and ids in the same time zone.
 */
export function generateJournal(
  entryCount: number,
  endDate: string,
  seed = DEFAULT_SEED,
): BrewEntry[] {
  const random = createRandom(seed);
  const entries: BrewEntry[] = [];
  for (let dayOffset = 0; entries.length < entryCount; dayOffset += 1) {
    const day = subDays(parseLocalDate(endDate), dayOffset);
    const brewCount = dayOffset === 0 ? END_DATE_BREW_COUNT : random.pickItem(DAILY_BREW_COUNTS);
    for (const hours of BREW_HOURS.slice(0, brewCount).reverse()) {
      const startTime = set(day, { hours, minutes: random.getInteger(40) });
      const beanName = getCyclicItem(BEAN_NAMES, Math.floor(entries.length / ENTRIES_PER_BEAN));
      entries.push(generateEntry(startTime, beanName, random));
    }
  }
  return entries.slice(0, entryCount);
}

/** Runs once per `storage`, so that a reload keeps later edits and deletions. */
export async function seedSampleJournal(storage: KeyValueStorage): Promise<void> {
  if ((await storage.getItem(SEEDED_KEY)) !== null) {
    return;
  }
  const entries = generateJournal(PREVIEW_ENTRY_COUNT, toLocalDate(Date.now()));
  await Promise.all(entries.map(entry => writeEntry(storage, entry)));
  await storage.setItem(SEEDED_KEY, 'true');
}
