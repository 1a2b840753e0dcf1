import type { TFunction } from 'i18next';

import { MAX_BACKUP_SIZE_MB } from '../../services/journal/backupFormat';
import type { JournalTaskResult } from '../../store/journal/journalTask';
import type { Outcome } from '../ui/OutcomeBadge';

const OUTCOMES: Record<JournalTaskResult['kind'], Outcome | undefined> = {
  backupShared: 'success',
  backupEmpty: undefined,
  backupIncomplete: 'failure',
  backupUnreadable: 'failure',
  backupFailed: 'failure',
  restored: 'success',
  restoreRefused: 'failure',
  fileUnreadable: 'failure',
  restoreFailed: 'failure',
  deleted: 'success',
  deleteFailed: 'failure',
};

function getBody(t: TFunction, result: JournalTaskResult): string {
  switch (result.kind) {
    case 'backupShared':
      return t('settings.results.backupShared.body', { count: result.entryCount });
    case 'backupIncomplete':
    case 'backupUnreadable':
      return t(`settings.results.${result.kind}.body`, { count: result.unreadableCount });
    case 'restoreRefused':
      return t(`settings.results.restoreRefused.${result.refusal.cause}`, {
        ...result.refusal,
        maxSizeMb: MAX_BACKUP_SIZE_MB,
      });
    default:
      return t(`settings.results.${result.kind}.body`);
  }
}

export function describeTaskResult(t: TFunction, result: JournalTaskResult) {
  return {
    title: t(`settings.results.${result.kind}.title`),
    body: getBody(t, result),
    outcome: OUTCOMES[result.kind],
  };
}
