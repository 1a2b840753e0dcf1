import type { BrewerId, Recipe } from '../../domain/recipe';
import { CARAFE_RECIPES } from './carafe';
import { CONE_RECIPES } from './cone';
import { FOLDING_RECIPES } from './folding';
import { SWITCH_RECIPES } from './switch';
import { WAVE_RECIPES } from './wave';

const RECIPE_LITERALS = [
  ...CONE_RECIPES,
  ...WAVE_RECIPES,
  ...CARAFE_RECIPES,
  ...FOLDING_RECIPES,
  ...SWITCH_RECIPES,
];

/** A recipe's text is under the translation key `recipes.<RecipeId>`. */
export type RecipeId = (typeof RECIPE_LITERALS)[number]['id'];
export type BundledRecipe = Recipe<RecipeId>;

export const RECIPES: BundledRecipe[] = RECIPE_LITERALS;

/** Home suggests this recipe until the journal has a brew to repeat. */
export const STARTER_RECIPE_ID: RecipeId = 'cone-hoffmann-one-cup';

/** Looks up a stored id, which may be null or unknown to this release. */
export function findRecipe(recipeId: string | null): BundledRecipe | null {
  return RECIPES.find(recipe => recipe.id === recipeId) ?? null;
}

export function getRecipe(recipeId: RecipeId): BundledRecipe {
  const recipe = findRecipe(recipeId);
  if (recipe === null) {
    throw new Error(`Unknown recipeId "${recipeId}"`);
  }
  return recipe;
}

export function listBrewerRecipes(brewerId: BrewerId): BundledRecipe[] {
  return RECIPES.filter(recipe => recipe.brewerId === brewerId);
}
