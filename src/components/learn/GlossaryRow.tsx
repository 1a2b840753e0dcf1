import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { GlossaryEntry } from '../../i18n/learnText';
import { type AppTheme, RADII, SPACING, useThemedStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface GlossaryRowProps {
  entry: GlossaryEntry;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

/** The rows of a group are virtualized separately, so the first and last draw the card's corners. */
export function GlossaryRow({ entry, isFirst, isLast, onPress }: GlossaryRowProps) {
  const styles = useThemedStyles(buildStyles);
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.background, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Touchable
        label={`${entry.term}. ${entry.summary}`}
        onPress={() => onPress()}
        style={[styles.row, !isFirst && styles.divider]}
      >
        <View style={styles.text}>
          <AppText variant="bodyStrong">{entry.term}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {entry.summary}
          </AppText>
        </View>
        {!hasLargeText && <Icon icon={ChevronRight} color="onSurfaceVariant" />}
      </Touchable>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    background: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surfaceContainer },
    firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    lastRow: {
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
      marginBottom: SPACING.md,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.md,
    },
    divider: { borderTopWidth: 1, borderColor: colors.overlay },
    text: { flex: 1, gap: SPACING.xxs },
  });
