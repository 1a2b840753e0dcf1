import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { getAxisFraction } from '../../../domain/chartScale';
import type { NumberRange } from '../../../domain/limits';
import { type AppTheme, RADII, SPACING, useThemedStyles } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { FigureLabel } from './FigureLabel';

export const ROW_ARTWORK_SIZE = 40;
const BAR_HEIGHT = 12;
const TICK_WIDTH = 40;

export interface RangeChartRow {
  label: string;
  /** A muted bar continues from `max` to `extendedMax`. */
  range: NumberRange & { extendedMax?: number };
  rangeText: string;
  artwork: ReactNode;
  /** Mutes a row that is shown only for comparison. */
  isReference?: boolean;
}

interface RangeChartProps {
  rows: RangeChartRow[];
  /** Evenly spaced values. The first and last are the ends of the axis. */
  ticks: number[];
  formatTick(value: number): string;
}

function getBarPosition(min: number, max: number, axis: NumberRange): ViewStyle {
  return {
    left: `${getAxisFraction(min, axis) * 100}%`,
    right: `${(1 - getAxisFraction(max, axis)) * 100}%`,
  };
}

export function RangeChart({ rows, ticks, formatTick }: RangeChartProps) {
  const styles = useThemedStyles(buildStyles);
  const axis = { min: Math.min(...ticks), max: Math.max(...ticks) };
  return (
    <View style={styles.chart}>
      {rows.map(({ label, range, rangeText, artwork, isReference }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}, ${rangeText}`}
          style={styles.row}
        >
          <View style={styles.artwork}>{artwork}</View>
          <View style={styles.plot}>
            <View style={styles.labels}>
              <AppText variant="secondaryStrong">{label}</AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {rangeText}
              </AppText>
            </View>
            <View style={styles.track}>
              {range.extendedMax !== undefined && (
                <View
                  style={[
                    styles.bar,
                    styles.mutedBar,
                    getBarPosition(range.min, range.extendedMax, axis),
                  ]}
                />
              )}
              <View
                style={[
                  styles.bar,
                  isReference && styles.mutedBar,
                  getBarPosition(range.min, range.max, axis),
                ]}
              />
            </View>
          </View>
        </View>
      ))}
      <View aria-hidden style={styles.axis}>
        {ticks.map(tick => (
          <FigureLabel key={tick} variant="caption" color="onSurfaceVariant" style={styles.tick}>
            {formatTick(tick)}
          </FigureLabel>
        ))}
      </View>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    chart: { gap: SPACING.md, paddingRight: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
    artwork: { width: ROW_ARTWORK_SIZE },
    plot: { flex: 1, gap: SPACING.xs },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
    track: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.overlay },
    bar: {
      position: 'absolute',
      height: BAR_HEIGHT,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
    mutedBar: { backgroundColor: colors.heatmapLevel2 },
    // The margins center the outer ticks on the ends of the track.
    axis: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      marginTop: -SPACING.xs,
      marginLeft: ROW_ARTWORK_SIZE + SPACING.sm - TICK_WIDTH / 2,
      marginRight: -TICK_WIDTH / 2,
    },
    tick: { width: TICK_WIDTH },
  });
