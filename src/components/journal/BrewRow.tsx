import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { BrewEntry } from '../../domain/brewEntry';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatGrindSetting, getEntryTitle } from '../../i18n/entryText';
import { formatDuration, joinDetails } from '../../i18n/formatters';
import { ICON_SIZES, SPACING } from '../../theme';
import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { NotesExcerpt } from './NotesExcerpt';
import { RatingStars } from './RatingStars';

export const ROW_ARTWORK_SIZE = 56;
const STAR_SIZE = 14;

export interface BrewRowProps {
  entry: BrewEntry;
  isDateShown?: boolean;
  searchTerms?: string[];
}

export const BrewRow = memo(function BrewRow({
  entry,
  isDateShown = false,
  searchTerms = [],
}: BrewRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatTimeOfDay, formatWeight } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { rating, totalSec } = entry;

  const title = getEntryTitle(entry, t);
  const parameters = joinDetails([
    formatWeight(entry.doseG),
    formatWeight(entry.waterG),
    totalSec === null ? null : formatDuration(totalSec),
    formatGrindSetting(entry.grindSetting),
  ]);
  const caption = joinDetails([
    isDateShown ? formatDate(entry.date, 'medium') : null,
    entry.source === 'timer' ? formatTimeOfDay(entry.createdAt) : null,
    entry.beanName,
  ]);
  const ratingLabel = rating === null ? null : t('common.rating.value', { rating });

  function openEntry() {
    Keyboard.dismiss();
    navigation.navigate('BrewDetail', { entryId: entry.id });
  }

  return (
    <PressableCard
      label={[title, caption, parameters, ratingLabel].filter(Boolean).join(', ')}
      onPress={openEntry}
      style={styles.card}
    >
      <View style={styles.summary}>
        {!hasLargeText && <BrewerArtwork brewerId={entry.brewerId} size={ROW_ARTWORK_SIZE} />}
        <View style={styles.text}>
          <View style={!hasLargeText && styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            {rating !== null && (
              <View style={styles.rating}>
                <RatingStars rating={rating} size={hasLargeText ? ICON_SIZES.large : STAR_SIZE} />
              </View>
            )}
          </View>
          <AppText variant="secondary" color="onSurfaceVariant">
            {parameters}
          </AppText>
          {caption !== '' && (
            <AppText variant="caption" color="onSurfaceVariant">
              {caption}
            </AppText>
          )}
        </View>
      </View>
      {searchTerms.length > 0 && <NotesExcerpt entry={entry} searchTerms={searchTerms} />}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingLeft: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xxs, marginLeft: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  rating: { paddingVertical: SPACING.xs },
});
