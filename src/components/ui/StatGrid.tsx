import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  type AppTheme,
  ICON_SIZES,
  RADII,
  SCREEN_MARGIN,
  SPACING,
  useThemedStyles,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MIN_TILE_WIDTH = 84;

export interface Stat {
  label: string;
  value: string;
  icon?: LucideIcon;
}

/** Tiles in rows of `columnCount`, or of two where a narrow screen or large text needs it. */
export function StatGrid({ stats, columnCount = 3 }: { stats: Stat[]; columnCount?: 2 | 3 | 4 }) {
  const styles = useThemedStyles(buildStyles);
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = (width - 2 * SCREEN_MARGIN) / columnCount >= MIN_TILE_WIDTH * fontScale;
  // One more tile of this width would not fit the row, and the tiles then grow to fill it.
  const flexBasis = `${100 / ((hasRoom ? columnCount : 2) + 1)}%` as const;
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
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
      flexGrow: 1,
      gap: SPACING.xxs,
      padding: SPACING.md,
      paddingRight: SPACING.xs,
      borderRadius: RADII.field,
      backgroundColor: colors.surfaceContainer,
    },
  });
