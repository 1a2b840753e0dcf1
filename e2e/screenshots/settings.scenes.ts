import { serializeBackup } from '../../src/services/journal/backupFormat';
import { LAUNCH_TIME_MS } from '../../test/fixtures/clock';
import { injectStorageFault } from './previewStorage';
import { SAMPLE_ENTRIES } from './sceneData';
import { test } from './sceneTest';

const RESTORE_CASES = [
  { name: 'restored', result: 'restored', text: serializeBackup(SAMPLE_ENTRIES, LAUNCH_TIME_MS) },
  { name: 'restore-refused', result: 'restoreRefused', text: 'Shopping list' },
] as const;

test('preferences', async ({ app, t }) => {
  await app.launch();
  await app.pressControl(t('settings.title'));
  await app.captureFullHeight('settings-preferences');
  await app.pressCard(t('settings.language.title'));
  await app.captureScreen('settings-language-sheet');
});

test('write error', async ({ app, page, t }) => {
  await app.launch();
  await app.pressControl(t('settings.title'));
  await injectStorageFault(page, 'put', 'throw');
  await app.pressControl(t('settings.units.oz'), 'radio');
  await app.captureScreen('settings-write-error');
});

test('backup', async ({ app, t }) => {
  await app.launch({ entries: SAMPLE_ENTRIES });
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('settings.backup'));
  await app.waitForText(t('settings.results.backupShared.title'));
  await app.captureScreen('settings-backup');
});

test('empty journal', async ({ app, t }) => {
  await app.launch();
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('settings.backup'));
  await app.waitForText(t('settings.results.backupEmpty.title'));
  await app.captureScreen('settings-backup-empty');
  await app.pressControl(t('settings.dismiss'));
  await app.pressControl(t('settings.deleteAll.title'));
  await app.captureScreen('settings-delete-empty');
});

test('incomplete backup', async ({ app, t }) => {
  await app.launch({ entries: SAMPLE_ENTRIES, hasUnreadableEntry: true });
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('settings.backup'));
  await app.waitForText(t('settings.results.backupIncomplete.title'));
  await app.captureScreen('settings-backup-incomplete');
});

for (const { name, result, text } of RESTORE_CASES) {
  test(`restore with the result ${result}`, async ({ app, page, t }) => {
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    page.on('filechooser', fileChooser => fileChooser.setFiles(file));
    await app.launch({ entries: SAMPLE_ENTRIES.slice(0, 12) });
    await app.pressControl(t('settings.title'));
    await app.pressControl(t('settings.restore'));
    await app.waitForText(t(`settings.results.${result}.title`));
    await app.captureScreen(`settings-${name}`);
  });
}

test('share error', async ({ app, page, t }) => {
  await app.launch();
  // The preview shares through the clipboard.
  await page.evaluate(() => {
    navigator.clipboard.writeText = () =>
      Promise.reject(new Error('Injected failure of writeText'));
  });
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('settings.share.title'));
  await app.captureScreen('settings-share-error');
});

test('task in progress', async ({ app, page, t }) => {
  await injectStorageFault(page, 'getAllKeys', 'hang');
  await app.launch();
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('settings.backup'));
  await app.captureScreen('settings-busy');
});

test('delete all', async ({ app, page, t }) => {
  await app.launch({ entries: SAMPLE_ENTRIES });
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('settings.deleteAll.title'));
  await app.captureScreen('settings-delete-first');
  await app.pressControl(t('settings.deleteAll.first.confirm'));
  // The final button is disabled for one second.
  await page.clock.runFor(1000);
  await app.captureScreen('settings-delete-final');
  await app.pressControl(t('settings.deleteAll.final.confirm'));
  await app.waitForText(t('settings.results.deleted.title'));
  await app.captureScreen('settings-deleted');
});
