import { getRecipe } from '../../src/content/recipes';
import { IMPERIAL_UNITS } from '../../test/fixtures/localization';
import { CONE_RECIPE_ID, ICED_RECIPE_ID, SWITCH_RECIPE_ID } from './sceneData';
import { test } from './sceneTest';

test('cone brew', async ({ app }) => {
  const elapsedSecByState = { bloom: 4, swirl: 12, pour: 51, wait: 83, drawdown: 150, done: 180 };
  await app.launch();
  await app.startBrew(CONE_RECIPE_ID);
  await app.captureScreen('timer-count-in');
  for (const [state, elapsedSec] of Object.entries(elapsedSecByState)) {
    await app.advanceBrewTo(elapsedSec);
    await app.captureScreen(`timer-${state}`);
  }
});

test('switch brew with a temperature change', async ({ app }) => {
  const elapsedSecByState = {
    steep: 20,
    open: 37,
    'cool-kettle': 110,
    close: 127,
    'cool-pour': 134,
  };
  await app.launch();
  await app.startBrew(SWITCH_RECIPE_ID);
  for (const [state, elapsedSec] of Object.entries(elapsedSecByState)) {
    await app.advanceBrewTo(elapsedSec);
    await app.captureScreen(`timer-switch-${state}`);
  }
});

test('iced brew', async ({ app }) => {
  await app.launch();
  await app.startBrew(ICED_RECIPE_ID);
  await app.advanceBrewTo(getRecipe(ICED_RECIPE_ID).totalSec - 3);
  await app.captureScreen('timer-iced');
});

test('ounces with alerts denied', async ({ app, t }) => {
  await app.launch({ settings: IMPERIAL_UNITS, areAlertsDenied: true });
  await app.startBrew(SWITCH_RECIPE_ID);
  await app.advanceBrewTo(110);
  await app.captureScreen('timer-alerts-denied');
  await app.advanceBrewTo(134);
  await app.captureScreen('timer-ounces');
  await app.pressControl(t('timer.controls.pause'));
  await app.captureScreen('timer-paused');
});

test('sheets', async ({ app, t }) => {
  await app.launch();
  await app.startBrew(CONE_RECIPE_ID);
  await app.advanceBrewTo(83);
  await app.pressControl(t('timer.controls.stop'));
  await app.captureScreen('timer-stop-sheet');
  await app.pressControl(t('timer.stop.keep'));
  await app.pressControl(t('timer.sound.control', { sound: t('timer.sound.chime.name') }));
  await app.captureScreen('timer-sound-sheet');
});
