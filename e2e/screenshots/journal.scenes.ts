import { createEntry } from '../../test/fixtures/entries';
import { injectStorageFault } from './previewStorage';
import { SAMPLE_ENTRIES } from './sceneData';
import { test } from './sceneTest';

test('calendar and search', async ({ app, t }) => {
  await app.launch({ entries: SAMPLE_ENTRIES });
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.captureScreen('journal-month');
  await app.pressControl(t('journal.calendar.previousMonth'));
  await app.captureFullHeight('journal-previous-month');
  await app.pressControl(t('journal.search.title'));
  await app.fillField(t('journal.search.field'), t('common.tags.sweet'));
  await app.captureScreen('journal-search');
  await app.fillField(t('journal.search.field'), 'rhubarb pie');
  await app.captureScreen('journal-search-no-match');
});

test('empty journal', async ({ app, t }) => {
  await app.launch();
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.captureScreen('journal-empty-month');
  await app.pressControl(t('journal.search.title'));
  await app.captureScreen('journal-search-empty');
});

test('empty day and an unreadable entry', async ({ app, t }) => {
  await app.launch({ entries: [createEntry({ date: '2027-01-20' })], hasUnreadableEntry: true });
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.captureFullHeight('journal-unreadable');
});

test('loading', async ({ app, page, t }) => {
  await injectStorageFault(page, 'getAllKeys', 'hang');
  await app.launch();
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.captureFullHeight('journal-loading');
});

test('read error', async ({ app, page, t }) => {
  await injectStorageFault(page, 'getAllKeys', 'throw');
  await app.launch();
  await app.pressControl(t('common.tabs.journal'), 'tab');
  await app.captureScreen('journal-read-error');
});
