import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { JournalTaskResult } from '../../store/journal/journalTask';
import { StatGrid } from '../ui/StatGrid';
import { describeTaskResult } from './describeTaskResult';
import { NoticeSheet } from './NoticeSheet';

const MERGE_OUTCOMES = ['added', 'updated', 'skipped'] as const;

interface TaskResultSheetProps {
  result: JournalTaskResult;
  onClose(): void;
}

export function TaskResultSheet({ result, onClose }: TaskResultSheetProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <NoticeSheet {...describeTaskResult(t, result)} onClose={onClose}>
      {result.kind === 'restored' && (
        <StatGrid
          stats={MERGE_OUTCOMES.map(outcome => ({
            label: t(`settings.counts.${outcome}`),
            value: formatNumber(result.counts[`${outcome}Count`]),
          }))}
        />
      )}
    </NoticeSheet>
  );
}
