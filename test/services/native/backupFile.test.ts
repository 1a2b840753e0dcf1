import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { createBackupFile } from '../../../src/services/native/backupFile';

const mockFiles = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { json: 'public.json', plainText: 'public.plain-text' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));
jest.mock('react-native-file-access', () => {
  const listPaths = directory => [...mockFiles.keys()].filter(path => path.startsWith(directory));
  return {
    Dirs: { CacheDir: '/cache' },
    FileSystem: {
      exists: async directory => listPaths(directory).length > 0,
      unlink: async directory => listPaths(directory).forEach(path => mockFiles.delete(path)),
      mkdir: jest.fn(),
      writeFile: async (path, text) => mockFiles.set(path, text),
      readFile: jest.fn(async path => mockFiles.get(path)),
    },
  };
});

const DOCUMENT_URI = 'content://downloads/42';
const backupFile = createBackupFile();

function pickDocument(size: number | null) {
  mockFiles.set(DOCUMENT_URI, '{"entries":[]}');
  jest.mocked(pick).mockResolvedValueOnce([{ uri: DOCUMENT_URI, size }]);
  return backupFile.pickFile();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
  Platform.OS = 'ios';
});

describe('sharing a backup', () => {
  it('offers the text as a JSON file', async () => {
    Platform.OS = 'android';

    expect(await backupFile.shareFile('journal.json', '{}')).toBe('shared');

    const [{ url, type }] = jest.mocked(Share.open).mock.lastCall;
    expect(type).toBe('application/json');
    expect(mockFiles.get(url.replace('file://', ''))).toBe('{}');
  });

  it('reports a dismissed share sheet', async () => {
    jest.mocked(Share.open).mockResolvedValueOnce({ success: false, message: '' });

    expect(await backupFile.shareFile('journal.json', '{}')).toBe('canceled');
  });

  it('leaves no copy on iOS', async () => {
    await backupFile.shareFile('journal.json', '{}');

    expect(mockFiles.size).toBe(0);
  });

  it('keeps only the newest copy on Android', async () => {
    Platform.OS = 'android';

    await backupFile.shareFile('first.json', '{}');
    await backupFile.shareFile('second.json', '{}');

    expect([...mockFiles.keys()]).toEqual(['/cache/journal-export/second.json']);
  });

  it('deletes the remaining copy at the next launch', async () => {
    Platform.OS = 'android';
    await backupFile.shareFile('journal.json', '{}');

    createBackupFile();
    await new Promise(setImmediate);

    expect(mockFiles.size).toBe(0);
  });
});

describe('picking a backup', () => {
  it('reports the size without reading the file', async () => {
    const file = await pickDocument(900_000_000);

    expect(file.sizeBytes).toBe(900_000_000);
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  it('reads the file in place', async () => {
    const file = await pickDocument(14);

    expect(await file.readText()).toBe('{"entries":[]}');
    expect(pick).toHaveBeenCalledWith(expect.objectContaining({ mode: 'open' }));
  });

  it('releases the file when the read fails', async () => {
    const file = await pickDocument(14);
    jest.mocked(FileSystem.readFile).mockRejectedValueOnce(new Error('Read failed'));

    await expect(file.readText()).rejects.toThrow('Read failed');
    expect(releaseSecureAccess).toHaveBeenCalledWith([DOCUMENT_URI]);
  });

  it('rejects a file of unknown size', async () => {
    await expect(pickDocument(null)).rejects.toThrow('reports no size');
  });

  it('resolves to null when the user cancels', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await backupFile.pickFile()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

    await expect(backupFile.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});
