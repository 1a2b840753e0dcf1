import { BREWER_IDS } from '../../src/domain/recipe';
import { createFinishedBrew } from '../../test/fixtures/brews';
import { IMPERIAL_UNITS } from '../../test/fixtures/localization';
import { CONE_RECIPE_ID, ICED_RECIPE_ID, SAMPLE_ENTRIES, SWITCH_RECIPE_ID } from './sceneData';
import { test } from './sceneTest';

test('recipe lists', async ({ app, t }) => {
  await app.launch();
  for (const brewerId of BREWER_IDS) {
    await app.pressCard(t(`brewers.${brewerId}.name`));
    await app.captureFullHeight(`recipe-list-${brewerId}`);
    await app.pressControl(t('common.back'));
  }
});

test('recipe with advice and adjustments', async ({ app, t }) => {
  await app.launch({ entries: SAMPLE_ENTRIES });
  await app.openRecipe(CONE_RECIPE_ID);
  await app.captureScreen('recipe-detail');
  await app.pressCard(t('recipeDetail.adjust.summary'));
  await app.pressControl(t('recipeDetail.decrease', { field: t('common.fields.ratio') }));
  await app.fillField(t('common.fields.grindSetting'), '20');
  await app.captureScreen('recipe-fine-tune');
});

test('dose messages', async ({ app, t }) => {
  await app.launch();
  await app.openRecipe(CONE_RECIPE_ID);
  await app.fillField(t('common.fields.dose'), '38');
  await app.captureScreen('recipe-dose-overflow');
  await app.fillField(t('common.fields.dose'), '55');
  await app.captureScreen('recipe-dose-invalid');
});

test('switch recipe', async ({ app }) => {
  await app.launch();
  await app.openRecipe(SWITCH_RECIPE_ID);
  await app.captureFullHeight('recipe-switch');
});

test('iced recipe', async ({ app }) => {
  await app.launch();
  await app.openRecipe(ICED_RECIPE_ID);
  await app.captureFullHeight('recipe-iced');
});

test('ounces and Fahrenheit', async ({ app }) => {
  await app.launch({ settings: IMPERIAL_UNITS });
  await app.openRecipe('carafe-stumptown-three-pour');
  await app.captureScreen('recipe-ounces');
});

test('start during another brew', async ({ app, t }) => {
  await app.launch();
  await app.startBrew(CONE_RECIPE_ID);
  await app.advanceBrewTo(51);
  await app.pressControl(t('timer.controls.minimize'));
  await app.openRecipe(ICED_RECIPE_ID);
  await app.pressControl(t('recipeDetail.start'));
  await app.captureScreen('recipe-conflict-running');
});

test('start with an unlogged brew', async ({ app, t }) => {
  await app.launch({ brew: createFinishedBrew() });
  await app.openRecipe(ICED_RECIPE_ID);
  await app.pressControl(t('recipeDetail.start'));
  await app.waitForText(t('timer.stop.title'));
  await app.captureScreen('recipe-conflict-unlogged');
});
