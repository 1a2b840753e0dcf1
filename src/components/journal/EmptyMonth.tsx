import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { JournalEmptyState } from './JournalEmptyState';

const ARTWORK_SIZE = 76;

/** Compact, so that its button clears the tab bar below a month of six weeks. */
export function EmptyMonth({ onLogBrew }: { onLogBrew(): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <JournalEmptyState
        artworkSize={ARTWORK_SIZE}
        title={t('journal.emptyMonth.title')}
        body={t('journal.emptyMonth.body')}
        action={{ label: t('journal.emptyMonth.action'), onPress: onLogBrew }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginVertical: -SPACING.md } });
