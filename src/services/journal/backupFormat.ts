import * as v from 'valibot';

import { type BrewEntry, brewEntrySchema } from '../../domain/brewEntry';
import { toLocalDate } from '../../domain/localDate';
import { parseJson } from '../../domain/schemas';
import { withTimeout } from '../asyncCalls';
import { FORMAT_VERSION } from '../storageFormat';
import type { PickedFile } from '../types';

export const MAX_BACKUP_SIZE_MB = 50;
/** A document provider may have to download the file first. */
export const FILE_READ_TIMEOUT_MS = 60_000;

const BYTES_PER_MB = 1_000_000;
const FORMAT_NAME = 'stillpour-journal';

/** The part of the file that every format version has. */
const headerSchema = v.looseObject({
  format: v.literal(FORMAT_NAME),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export type BackupRefusal =
  | { cause: 'tooLarge' | 'emptyFile' | 'wrongFile' | 'damaged' | 'newerVersion' }
  /** `entryNumber` counts from 1. `field` is the property's name in the file. */
  | { cause: 'invalidEntry'; entryNumber: number; field: string };

type ParsedBackup = { entries: BrewEntry[] } | BackupRefusal;

export function getBackupFileName(nowMs: number): string {
  return `${FORMAT_NAME}-${toLocalDate(nowMs)}.json`;
}

export function serializeBackup(entries: BrewEntry[], nowMs: number): string {
  const exportedAt = new Date(nowMs).toISOString();
  const backup = { format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, entries };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

function parseEntries(values: unknown[]): ParsedBackup {
  const entries: BrewEntry[] = [];
  for (const value of values) {
    const result = v.safeParse(brewEntrySchema, value, { abortEarly: true });
    if (!result.success) {
      // A value that is not an object has no path, and `id` is the first field that it lacks.
      const field = String(result.issues[0].path?.[0].key ?? 'id');
      return { cause: 'invalidEntry', entryNumber: entries.length + 1, field };
    }
    // UUIDs are case-insensitive, but storage keys are not.
    entries.push({ ...result.output, id: result.output.id.toLowerCase() });
  }
  return { entries };
}

/** Accepts the whole file or none of it. Never throws. */
export function parseBackup(text: string): ParsedBackup {
  // `trim` also removes a byte-order mark.
  const jsonText = text.trim();
  if (jsonText === '') {
    return { cause: 'emptyFile' };
  }
  const backup = parseJson(headerSchema, jsonText);
  if (backup === null) {
    return { cause: jsonText.includes(`"${FORMAT_NAME}"`) ? 'damaged' : 'wrongFile' };
  }
  if (backup.version > FORMAT_VERSION) {
    return { cause: 'newerVersion' };
  }
  return Array.isArray(backup.entries) ? parseEntries(backup.entries) : { cause: 'damaged' };
}

/** Refuses a file over the size limit without reading it. Rejects if the read fails. */
export async function readBackup(file: PickedFile): Promise<ParsedBackup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    return { cause: 'tooLarge' };
  }
  return parseBackup(await withTimeout(file.readText(), FILE_READ_TIMEOUT_MS));
}
