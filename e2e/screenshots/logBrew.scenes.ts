import { injectStorageFault } from './previewStorage';
import { CONE_RECIPE_ID, SAMPLE_ENTRIES } from './sceneData';
import { test } from './sceneTest';

test.beforeEach(async ({ app }) => {
  await app.launch({ entries: SAMPLE_ENTRIES });
});

test('timed brew', async ({ app, t }) => {
  await app.startBrew(CONE_RECIPE_ID);
  await app.advanceBrewTo(180);
  await app.waitForText(t('timer.done.hint'));
  await app.advanceBrewTo(192);
  await app.pressControl(t('common.rating.stars', { count: 4 }), 'radio');
  await app.pressControl(t('common.tags.fruity'), 'checkbox');
  await app.captureScreen('log-timed');
  await app.pressControl(t('logBrew.draining.prompt'));
  await app.pressControl(t('logBrew.tags.moreLabel'));
  await app.fillField(t('logBrew.beans.label'), '');
  await app.captureFullHeight('log-expanded');
  await app.pressControl(t('common.close'));
  await app.captureScreen('log-leave-timed');
});

test('edit', async ({ app, t }) => {
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.pressCard(t(`recipes.${CONE_RECIPE_ID}.name`));
  await app.pressControl(t('journal.detail.edit'));
  await app.pressControl(t('common.rating.stars', { count: 1 }), 'radio');
  await app.pressControl(t('common.close'));
  await app.captureScreen('log-leave-edit');
});

test.describe('backfill', () => {
  test.beforeEach(async ({ app, t }) => {
    await app.pressControl(t('common.tabs.journal'), 'tab');
    await app.pressControl(t('journal.add'));
  });

  test('pickers', async ({ app, t }) => {
    await app.captureScreen('log-backfill');
    await app.pressCard(t('logBrew.recipe.choose'));
    await app.captureScreen('log-recipe-sheet');
  });

  test('invalid fields', async ({ app, page, t }) => {
    await app.pressControl(t('logBrew.date.control', { date: t('common.today') }));
    await page.locator('input[type=date]').fill('2027-02-14');
    await app.pressControl(t('logBrew.date.confirm'));
    await app.fillField(t('common.fields.dose'), '55');
    await app.fillField(t('logBrew.time.label'), '375');
    await app.pressControl(t('logBrew.save'));
    await app.captureFullHeight('log-invalid');
    await app.pressControl(t('common.close'));
    await app.captureScreen('log-leave-backfill');
  });

  test('save error', async ({ app, page, t }) => {
    await app.fillField(t('common.fields.dose'), '15');
    await app.fillField(t('common.fields.water'), '250');
    await injectStorageFault(page, 'put', 'throw');
    await app.pressControl(t('logBrew.save'));
    await app.waitForText(t('logBrew.saveError'));
    await app.captureScreen('log-save-error');
  });
});
