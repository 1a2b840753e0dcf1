import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, SPACING, useThemedStyles } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { FigureLabel } from './FigureLabel';

interface ComparisonTableProps<ColumnId> {
  columnIds: readonly ColumnId[];
  getTitle(columnId: ColumnId): string;
  renderArtwork(columnId: ColumnId): ReactNode;
  rows: { label: string; getCell(columnId: ColumnId): string }[];
}

/** Each row's label sits above its cells, which leaves the full width to the columns. */
export function ComparisonTable<ColumnId extends string>({
  columnIds,
  getTitle,
  renderArtwork,
  rows,
}: ComparisonTableProps<ColumnId>) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.cells]}>
        {columnIds.map(columnId => (
          <View key={columnId} style={styles.headerCell}>
            <View style={styles.artwork}>{renderArtwork(columnId)}</View>
            <FigureLabel variant="secondaryStrong">{getTitle(columnId)}</FigureLabel>
          </View>
        ))}
      </View>
      {rows.map(({ label, getCell }) => {
        const spokenCells = columnIds.map(
          columnId => `${getTitle(columnId)}: ${getCell(columnId)}`,
        );
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[label, ...spokenCells].join('. ')}
            style={styles.row}
          >
            <AppText variant="overline" color="onSurfaceVariant" align="center">
              {label}
            </AppText>
            <View style={styles.cells}>
              {columnIds.map(columnId => (
                <FigureLabel key={columnId} variant="secondary" style={styles.cell}>
                  {getCell(columnId)}
                </FigureLabel>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    row: {
      gap: SPACING.xs,
      paddingVertical: SPACING.sm,
      borderBottomWidth: 1,
      borderColor: colors.overlay,
    },
    cells: { flexDirection: 'row', gap: SPACING.md },
    cell: { flex: 1 },
    headerCell: { flex: 1, alignItems: 'center', gap: SPACING.xs },
    artwork: { width: '70%', maxWidth: 80 },
  });
