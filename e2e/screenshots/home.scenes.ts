import { createFinishedBrew } from '../../test/fixtures/brews';
import { createEntry } from '../../test/fixtures/entries';
import { injectStorageFault } from './previewStorage';
import { CONE_RECIPE_ID, SAMPLE_ENTRIES, SWITCH_RECIPE_ID } from './sceneData';
import { test } from './sceneTest';

test('first launch', async ({ app, t }) => {
  await app.launch();
  await app.waitForText(t('home.hero.starter'));
  await app.captureFullHeight('home-first-brew');
});

test('brew again', async ({ app, t }) => {
  await app.launch({ entries: SAMPLE_ENTRIES });
  await app.waitForText(t('home.hero.again'));
  await app.captureScreen('home-brew-again');
});

test('unrated brew that needs cool water', async ({ app, t }) => {
  const entry = createEntry({ brewerId: 'switch', recipeId: SWITCH_RECIPE_ID, rating: null });
  await app.launch({ entries: [entry] });
  await app.waitForText(t('home.hero.rate'));
  await app.captureScreen('home-unrated');
});

test('brew in progress', async ({ app, t }) => {
  await app.launch();
  await app.startBrew(CONE_RECIPE_ID);
  await app.pressControl(t('timer.controls.minimize'));
  await app.advanceBrewTo(51);
  await app.captureScreen('home-brewing');
});

test('unlogged brew', async ({ app, t }) => {
  await app.launch({ brew: createFinishedBrew() });
  await app.waitForText(t('home.hero.unlogged'));
  await app.captureScreen('home-unlogged');
});

test('loading', async ({ app, page }) => {
  await injectStorageFault(page, 'getAllKeys', 'hang');
  await app.launch();
  await app.captureScreen('home-loading');
});

test('launch error', async ({ app, page }) => {
  await injectStorageFault(page, 'get', 'throw');
  await app.launch();
  await app.captureScreen('app-launch-error');
});

test('render error', async ({ app, page, t }) => {
  await app.launch();
  // The calendar calls `getDate` while it renders.
  await page.evaluate(() => Reflect.set(Date.prototype, 'getDate', undefined));
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.waitForText(t('common.crash.title'));
  await app.captureScreen('app-render-error');
});
