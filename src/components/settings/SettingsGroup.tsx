import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, SPACING, useThemedStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A titled card with a divider between its children. */
export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="overline" color="onSurfaceVariant">
        {title}
      </AppText>
      <Card style={styles.card}>
        {Children.map(children, (row, rowIndex) => (
          <View style={rowIndex > 0 && styles.dividedRow}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    group: { gap: SPACING.sm, marginBottom: SPACING.xs },
    card: { paddingVertical: 0 },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.overlay },
  });
