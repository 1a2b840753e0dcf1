import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { loadJournal } from '../../store/journal/journalThunks';
import { SPACING, useAppTheme } from '../../theme';
import { useAnnouncement } from '../ui/announcements';
import { AppText } from '../ui/AppText';
import { JournalEmptyState } from './JournalEmptyState';

/** Stands in for entries that are not available: the read error with a retry, or else a spinner. */
export function JournalLoadState() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => state.journal.status === 'failed');
  useAnnouncement(hasFailed ? t('journal.readError.title') : null);
  return (
    <View style={styles.container}>
      {hasFailed ? (
        <JournalEmptyState
          title={t('journal.readError.title')}
          body={t('journal.readError.body')}
          action={{ label: t('common.retry'), onPress: () => void dispatch(loadJournal()) }}
        />
      ) : (
        <>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="secondary" color="onSurfaceVariant" align="center">
            {t('journal.loading')}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.md, paddingVertical: SPACING.xxl } });
