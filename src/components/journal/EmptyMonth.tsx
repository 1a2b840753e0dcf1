import { useTranslation } from 'react-i18next';

import { JournalEmptyState } from './JournalEmptyState';

/** Compact, so that its button clears the tab bar below a month of six weeks. */
export function EmptyMonth({ onLogBrew }: { onLogBrew(): void }) {
  const { t } = useTranslation();
  return (
    <JournalEmptyState
      isCompact
      title={t('journal.emptyMonth.title')}
      body={t('journal.emptyMonth.body')}
      action={{ label: t('journal.emptyMonth.action'), onPress: onLogBrew }}
    />
  );
}
