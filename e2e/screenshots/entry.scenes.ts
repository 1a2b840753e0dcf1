import { createEntry } from '../../test/fixtures/entries';
import { IMPERIAL_UNITS } from '../../test/fixtures/localization';
import { injectStorageFault } from './previewStorage';
import { CONE_RECIPE_ID, SAMPLE_ENTRIES } from './sceneData';
import { test } from './sceneTest';

test('manual iced entry in ounces', async ({ app, t }) => {
  const entry = createEntry({
    source: 'manual',
    brewerId: 'carafe',
    recipeId: null,
    doseG: 40,
    waterG: 630,
    iceG: 200,
    rating: null,
  });
  await app.launch({ entries: [entry], settings: IMPERIAL_UNITS });
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.pressCard(entry.beanName);
  await app.captureFullHeight('entry-manual');
});

test.describe('timed entry', () => {
  test.beforeEach(async ({ app, t }) => {
    await app.launch({ entries: SAMPLE_ENTRIES });
    await app.pressControl(t('common.tabs.journal'), 'tab');
    await app.pressCard(t(`recipes.${CONE_RECIPE_ID}.name`));
  });

  test('details and beans', async ({ app, t }) => {
    await app.captureFullHeight('entry-timed');
    await app.pressCard(t('journal.beans.title'));
    await app.captureScreen('entry-beans');
  });

  test('delete error', async ({ app, page, t }) => {
    await app.pressControl(t('journal.detail.delete'));
    await app.captureScreen('entry-delete-sheet');
    await injectStorageFault(page, 'delete', 'throw');
    await app.pressControl(t('journal.deletion.confirm'));
    await app.waitForText(t('journal.deletion.failed'));
    await app.captureScreen('entry-delete-error');
  });
});

test('entry deleted from the list of its beans', async ({ app, t }) => {
  const entry = createEntry();
  await app.launch({ entries: [entry] });
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.pressCard(entry.beanName);
  await app.pressCard(t('journal.beans.title'));
  await app.pressCard(entry.beanName);
  await app.pressControl(t('journal.detail.delete'));
  await app.pressControl(t('journal.deletion.confirm'));
  await app.waitForText(t('journal.beans.emptyTitle'));
  await app.captureScreen('entry-beans-empty');
  await app.pressControl(t('common.back'));
  await app.captureScreen('entry-deleted');
});
