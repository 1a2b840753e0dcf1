import type { MergeCounts } from '../../domain/entryMerge';
import type { BackupRefusal } from '../../services/journal/backupFormat';

/** An operation on the whole journal that the user starts from Settings. */
export type JournalTask = 'backup' | 'restore' | 'deleteAll';

export type JournalTaskResult =
  | { kind: 'backupShared'; entryCount: number }
  | { kind: 'backupIncomplete' | 'backupUnreadable'; unreadableCount: number }
  | { kind: 'backupEmpty' | 'backupFailed' }
  | { kind: 'restored'; counts: MergeCounts }
  | { kind: 'restoreRefused'; refusal: BackupRefusal }
  | { kind: 'fileUnreadable' | 'restoreFailed' }
  | { kind: 'deleted' | 'deleteFailed' };
