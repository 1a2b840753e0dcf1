import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { findRecipe } from '../../../content/recipes';
import type { BrewEntry } from '../../../domain/brewEntry';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { getEntryTitle } from '../../../i18n/entryText';
import { ICON_SIZES, SPACING } from '../../../theme';
import { BrewerArtwork } from '../../artwork/BrewerArtwork';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { RatingStars } from '../RatingStars';

const MAX_ARTWORK_SIZE = 124;
/** The margins, and room for the longest word of a recipe name. The artwork takes the rest. */
const RESERVED_WIDTH = 244;

export function EntryHero({ entry }: { entry: BrewEntry }) {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { brewerId, rating } = entry;
  return (
    <Card shape="hero" color="primaryContainer" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="overline" color="onPrimaryContainer">
          {findRecipe(entry.recipeId) === null
            ? t('journal.detail.noRecipe')
            : t(`brewers.${brewerId}.name`)}
        </AppText>
        <AppText role="heading" variant="headline" color="onPrimaryContainer">
          {getEntryTitle(entry, t)}
        </AppText>
        <AppText variant="secondary" color="onPrimaryContainer">
          {entry.source === 'timer'
            ? t('journal.detail.timedAt', { time: formatTimeOfDay(entry.createdAt) })
            : t('journal.detail.manual')}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={
            rating === null ? t('journal.detail.unrated') : t('common.rating.value', { rating })
          }
        >
          <RatingStars rating={rating ?? 0} size={ICON_SIZES.medium} />
        </View>
      </View>
      {!hasLargeText && (
        <BrewerArtwork
          brewerId={brewerId}
          size={Math.min(MAX_ARTWORK_SIZE, width - RESERVED_WIDTH)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
});
