import { StyleSheet, View } from 'react-native';

import { type AppTheme, RADII, SPACING, TOUCH_TARGET, useThemedStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Shown instead of `label`, which a screen reader still says. */
  symbol?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            label={segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              >
                {segment.symbol ?? segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    track: {
      minWidth: '38%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginVertical: SPACING.sm,
      borderRadius: RADII.tile,
      backgroundColor: colors.surfaceContainerHigh,
    },
    segment: { flexGrow: 1, padding: SPACING.xs },
    pill: {
      minWidth: TOUCH_TARGET - SPACING.xs,
      minHeight: TOUCH_TARGET - 2 * SPACING.xs,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.card,
    },
    selectedPill: { backgroundColor: colors.primary },
  });
