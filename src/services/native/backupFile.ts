import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import type { BackupFile, PickedFile } from '../types';

const EXPORT_DIRECTORY = `${Dirs.CacheDir}/journal-export`;

// Android's document providers often report a JSON file as plain text or as binary data.
const PICKABLE_TYPES = [types.json, types.plainText, 'application/octet-stream'];

async function deleteExportDirectory(): Promise<void> {
  if (await FileSystem.exists(EXPORT_DIRECTORY)) {
    await FileSystem.unlink(EXPORT_DIRECTORY);
  }
}

/** Never rejects: the next export deletes whatever remains. */
function discardExport(): Promise<void> {
  return deleteExportDirectory().catch((error: unknown) => {
    console.warn(`Cannot delete ${EXPORT_DIRECTORY}`, error);
  });
}

async function shareFile(fileName: string, text: string): Promise<'shared' | 'canceled'> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await deleteExportDirectory();
  await FileSystem.mkdir(EXPORT_DIRECTORY);
  await FileSystem.writeFile(path, text);
  const { success } = await Share.open({
    url: encodeURI(`file://${path}`),
    type: 'application/json',
    failOnCancel: false,
  });
  // An Android app can still be reading the file, so there it stays until the next launch or export.
  if (Platform.OS === 'ios') {
    await discardExport();
  }
  // On Android, `success` can also be false when the receiving app sets no activity result.
  return success ? 'shared' : 'canceled';
}

function toPickedFile({ uri, size }: DocumentPickerResponse): PickedFile {
  if (size === null) {
    throw new Error(`The document provider reports no size for ${uri}`);
  }
  return {
    sizeBytes: size,
    readText: () => FileSystem.readFile(uri).finally(() => releaseSecureAccess([uri])),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // The `open` mode reads the file in place; `import` would copy it into the app on iOS.
    const [document] = await pick({ mode: 'open', type: PICKABLE_TYPES });
    return toPickedFile(document);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Also deletes the exported file that an earlier run left in the cache. */
export function createBackupFile(): BackupFile {
  void discardExport();
  return { shareFile, pickFile };
}
