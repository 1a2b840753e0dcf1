import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { type ColorRole, RADII, useAppTheme } from '../../theme';
import { useRangeFraction } from './useRangeFraction';

export interface ProgressProps {
  elapsedMs: SharedValue<number>;
  startMs: number;
  endMs: number;
  color: ColorRole;
}

export function ProgressBar({ elapsedMs, startMs, endMs, color }: ProgressProps) {
  const { colors } = useAppTheme();
  const fraction = useRangeFraction(elapsedMs, startMs, endMs);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: RADII.pill },
  fill: { flex: 1, transformOrigin: 'left' },
});
