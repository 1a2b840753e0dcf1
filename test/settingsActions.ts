import { FINAL_STEP_DELAY_MS } from '../src/components/settings/DeleteAllSheet';
import type { FakeServices } from './fakes/fakeServices';
import { createPickedFile } from './fixtures/backups';
import { advanceTime, press, renderApp, type RenderOptions } from './renderApp';

/** Launches the app and opens Settings from Home. */
export async function renderSettings(options?: RenderOptions) {
  const app = await renderApp(options);
  await press('Settings');
  return app;
}

/** Returns the text of the shared file. */
export async function exportBackup({ backupFile }: FakeServices): Promise<string> {
  await press('Back up journal');
  await press('OK');
  return backupFile.shareFile.mock.lastCall[1];
}

export async function importBackup({ backupFile }: FakeServices, text: string, sizeBytes?: number) {
  backupFile.pickFile.mockResolvedValue(createPickedFile(text, sizeBytes));
  await press('Restore from backup');
}

export async function confirmDeleteAll() {
  await press('Delete all journal data');
  await press('Continue');
  await advanceTime(FINAL_STEP_DELAY_MS);
  await press('Delete all brews');
}
