import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../../theme';
import type { ProgressProps } from './ProgressBar';
import { TimerText } from './TimerText';
import { useRangeFraction } from './useRangeFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SIZE = 310;
const MIN_SIZE_FOR_ARTWORK = 230;
const MIN_SIZE_FOR_CAPTION = 150;
const ARTWORK_SIZE_FRACTION = 0.72;
const COUNTDOWN_TEXT_HEIGHT = 100;

const RING = { cx: 150, cy: 150, r: 143, strokeWidth: 14, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CountdownRingProps extends ProgressProps {
  countdown: string;
  caption: string;
  renderArtwork(size: number): ReactNode;
}

/** Takes the height that the rest of Brew Timer leaves, and drops details as it shrinks. */
export function CountdownRing({
  elapsedMs,
  startMs,
  endMs,
  color,
  countdown,
  caption,
  renderArtwork,
}: CountdownRingProps) {
  const { colors } = useAppTheme();
  const [size, setSize] = useState(MAX_SIZE);
  const fraction = useRangeFraction(elapsedMs, startMs, endMs);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  const hasArtwork = size >= MIN_SIZE_FOR_ARTWORK;

  function fitRing({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)));
  }

  return (
    <View style={styles.area} onLayout={fitRing}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 300 300">
          <Circle {...RING} stroke={colors.track} />
          <AnimatedCircle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View accessible role="timer" aria-label={`${countdown} ${caption}`} style={styles.content}>
        {hasArtwork && renderArtwork(size * ARTWORK_SIZE_FRACTION - COUNTDOWN_TEXT_HEIGHT)}
        <TimerText variant={hasArtwork ? 'countdown' : 'dose'}>{countdown}</TimerText>
        {size >= MIN_SIZE_FOR_CAPTION && (
          <TimerText
            variant={hasArtwork ? 'secondary' : 'caption'}
            align="center"
            style={{ maxWidth: size * 0.62 }}
          >
            {caption}
          </TimerText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  content: { position: 'absolute', alignItems: 'center' },
});
