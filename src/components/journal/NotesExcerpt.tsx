import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrewEntry } from '../../domain/brewEntry';
import { buildExcerpt } from '../../domain/journalSearch';
import { getTagLabel } from '../../i18n/entryText';
import { joinDetails } from '../../i18n/formatters';
import { type AppTheme, SPACING, useThemedStyles } from '../../theme';
import { AppText } from '../ui/AppText';

/** The part of the entry's tags and notes that matches `searchTerms`, if any does. */
export function NotesExcerpt({ entry, searchTerms }: { entry: BrewEntry; searchTerms: string[] }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const tagLabels = entry.tags.map(tag => getTagLabel(tag, t));
  const words = buildExcerpt(joinDetails([...tagLabels, entry.notes]), searchTerms);
  if (!words.some(word => word.isMatch)) {
    return null;
  }
  return (
    <View style={styles.excerpt}>
      <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
        {words.map(({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} variant="secondaryStrong" color="accent">{`${text} `}</AppText>
          ) : (
            `${text} `
          ),
        )}
      </AppText>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    excerpt: {
      marginTop: SPACING.sm,
      marginLeft: SPACING.sm,
      paddingTop: SPACING.sm,
      borderTopWidth: 1,
      borderTopColor: colors.track,
    },
  });
