import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  type AppTheme,
  ICON_SIZES,
  RADII,
  scaleTypography,
  SCREEN_MARGIN,
  SPACING,
  useThemedStyles,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The mean width of a character in a value such as "22.2 oz". */
const CHARACTER_WIDTH_EM = 0.52;
/** A tile with a shorter value still needs this width for its label. */
const MIN_VALUE_LENGTH = 6;
const TILE_GAP = SPACING.sm;

export interface Stat {
  label: string;
  value: string;
  icon?: LucideIcon;
}

/** Tiles in rows of `columnCount`, or of two or one where the longest value needs the width. */
export function StatGrid({ stats, columnCount = 3 }: { stats: Stat[]; columnCount?: 2 | 3 | 4 }) {
  const styles = useThemedStyles(buildStyles);
  const { width, fontScale } = useWindowDimensions();
  const valueLength = Math.max(MIN_VALUE_LENGTH, ...stats.map(stat => stat.value.length));
  const valueWidth = valueLength * CHARACTER_WIDTH_EM * scaleTypography('stat', fontScale).fontSize;
  const tileWidth = valueWidth + SPACING.md + SPACING.xs;
  const maxColumnCount = Math.floor(
    (width - 2 * SCREEN_MARGIN + TILE_GAP) / (tileWidth + TILE_GAP),
  );
  const rowLength = maxColumnCount >= columnCount ? columnCount : Math.min(maxColumnCount, 2);
  // One more tile of this width would not fit the row, and the tiles then grow to fill it.
  const flexBasis = `${100 / (rowLength + 1)}%` as const;

  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, icon }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          style={[styles.tile, { flexBasis }]}
        >
          {icon && <Icon icon={icon} size={ICON_SIZES.small} color="primary" />}
          <AppText variant="stat">{value}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
    tile: {
      flexGrow: 1,
      gap: SPACING.xxs,
      padding: SPACING.md,
      paddingRight: SPACING.xs,
      borderRadius: RADII.field,
      backgroundColor: colors.surfaceContainer,
    },
  });
