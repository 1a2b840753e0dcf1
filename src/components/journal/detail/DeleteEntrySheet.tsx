import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../../hooks/storeHooks';
import { deleteEntry } from '../../../store/journal/journalThunks';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { InlineMessage } from '../../ui/InlineMessage';
import { Sheet } from '../../ui/Sheet';

/** Stays open after a failure. The parent unmounts it once the entry has left the store. */
export function DeleteEntrySheet({ entryId, onClose }: { entryId: string; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  function handleDelete() {
    setStatus('pending');
    dispatch(deleteEntry(entryId)).catch(() => setStatus('failed'));
  }

  return (
    <Sheet title={t('journal.deletion.title')} onClose={onClose}>
      <AppText color="onSurfaceVariant">{t('journal.deletion.body')}</AppText>
      {status === 'failed' && <InlineMessage>{t('journal.deletion.failed')}</InlineMessage>}
      <View style={styles.actions}>
        <Button
          variant="danger"
          label={t('journal.deletion.confirm')}
          isBusy={status === 'pending'}
          onPress={handleDelete}
        />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm, marginTop: SPACING.sm } });
