import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';

/** Hidden from screen readers, which get the figure's content in words instead of colors. */
export function Legend({ items }: { items: { label: string; color: string }[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="captionStrong" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  item: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
