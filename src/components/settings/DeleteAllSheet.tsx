import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { deleteAllEntries } from '../../store/journal/journalTaskThunks';
import type { RootState } from '../../store/types';
import type { ButtonProps } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { describeTaskResult } from './describeTaskResult';

/** The final button is disabled for this long, so that a double tap cannot confirm both steps. */
export const FINAL_STEP_DELAY_MS = 1000;

function selectIsJournalEmpty({ journal }: RootState): boolean {
  return journal.status === 'loaded' && journal.ids.length + journal.unreadableCount === 0;
}

/** Both confirmations and the result, as the changing content of one sheet. */
export function DeleteAllSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isJournalEmpty = useAppSelector(selectIsJournalEmpty);
  const isDeleting = useAppSelector(state => state.journal.activeTask === 'deleteAll');
  const result = useAppSelector(state => state.journal.taskResult);
  const [step, setStep] = useState<'first' | 'final'>('first');
  const [isFinalStepEnabled, setIsFinalStepEnabled] = useState(false);

  useEffect(() => {
    if (step === 'first') {
      return;
    }
    const timeoutId = setTimeout(() => setIsFinalStepEnabled(true), FINAL_STEP_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [step]);

  const dismissAction: ButtonProps = { label: t('settings.dismiss'), onPress: onClose };
  const continueAction: ButtonProps = {
    label: t('settings.deleteAll.first.confirm'),
    onPress: () => setStep('final'),
  };
  const deleteAction: ButtonProps = {
    label: t('settings.deleteAll.final.confirm'),
    variant: 'danger',
    isDisabled: !isFinalStepEnabled,
    isBusy: isDeleting,
    onPress: () => void dispatch(deleteAllEntries()),
  };
  const keepAction: ButtonProps = {
    label: t('settings.deleteAll.keep'),
    variant: 'secondary',
    isDisabled: isDeleting,
    onPress: onClose,
  };

  function getContent() {
    if (result?.kind === 'deleteFailed') {
      const retryAction = { ...deleteAction, label: t('common.retry') };
      const cancelAction = { ...keepAction, label: t('common.cancel') };
      return { ...describeTaskResult(t, result), actions: [retryAction, cancelAction] };
    }
    if (result !== null) {
      return { ...describeTaskResult(t, result), actions: [dismissAction] };
    }
    const page = step === 'first' && isJournalEmpty ? 'empty' : step;
    const actionsByPage = {
      empty: [dismissAction],
      first: [continueAction, keepAction],
      final: [deleteAction, keepAction],
    };
    return {
      title: t(`settings.deleteAll.${page}.title`),
      body: t(`settings.deleteAll.${page}.body`),
      actions: actionsByPage[page],
    };
  }

  return <ConfirmSheet {...getContent()} onClose={onClose} />;
}
