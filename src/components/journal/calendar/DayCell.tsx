import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseLocalDate } from '../../../domain/localDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { RADII, SPACING, TOUCH_TARGET, useAppTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { MAX_GRID_FONT_SCALE } from './calendarLayout';
import { getHeatmapLevel } from './heatmapLevels';

const TILE_MARGIN = 3;
const RING_WIDTH = 2;
const RING_GAP = 1.5;

interface DayCellProps {
  date: string;
  brewCount: number;
  isSelected: boolean;
  onSelect(date: string): void;
}

export const DayCell = memo(function DayCell({
  date,
  brewCount,
  isSelected,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { container, content } = getHeatmapLevel(brewCount);
  // After travel to the west, a brew can be dated later than today. Its day stays selectable.
  const isDisabled = date > today && brewCount === 0;
  return (
    <Touchable
      label={`${formatDate(date, 'full')}, ${t('journal.brewCount', { count: brewCount })}`}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        testID="heatmap-tile"
        style={[styles.tile, !isDisabled && { backgroundColor: colors[container] }]}
      >
        <AppText
          variant={brewCount > 0 ? 'secondaryStrong' : 'secondary'}
          color={isDisabled ? 'onSurface' : content}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {parseLocalDate(date).getDate()}
        </AppText>
        {date === today && <View style={[styles.todayDot, { backgroundColor: colors[content] }]} />}
        {isSelected && <View style={[styles.ring, { borderColor: colors.accent }]} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1 },
  tile: {
    height: TOUCH_TARGET - 2 * TILE_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    margin: TILE_MARGIN,
    borderRadius: RADII.chip,
  },
  todayDot: {
    position: 'absolute',
    bottom: SPACING.xs,
    width: SPACING.xs,
    height: SPACING.xs,
    borderRadius: RADII.pill,
  },
  ring: {
    position: 'absolute',
    inset: -(RING_GAP + RING_WIDTH),
    borderWidth: RING_WIDTH,
    borderRadius: RADII.chip + RING_GAP + RING_WIDTH,
  },
});
