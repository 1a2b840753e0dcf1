import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { scaleTypography, SPACING, useAppTheme } from '../../theme';
import { ProgressBar, type ProgressProps } from './ProgressBar';
import { TimerText } from './TimerText';
import { useRangeFraction } from './useRangeFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const MAX_SIZE = 310;
const MIN_SIZE = 150;
/** A smaller ring has no artwork, and its digits shrink with it. */
const MIN_SIZE_FOR_ARTWORK = 250;
const ARTWORK_SIZE_FRACTION = 0.72;
const CAPTION_WIDTH_FRACTION = 0.62;
const COUNTDOWN_TEXT_HEIGHT = 100;

const RING = { cx: 150, cy: 150, r: 143, strokeWidth: 14, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface CountdownRingProps extends ProgressProps {
  countdown: string;
  caption: string;
  renderArtwork(size: number): ReactNode;
}

/** Takes the height that the rest of Brew Timer leaves, and becomes a bar below `MIN_SIZE`. */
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
  const label = `${countdown} ${caption}`;

  function fitRing({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)));
  }

  if (size < MIN_SIZE) {
    return (
      <View style={styles.area} onLayout={fitRing}>
        <View accessible role="timer" aria-label={label} style={[styles.content, styles.barRow]}>
          <TimerText variant="dose">{countdown}</TimerText>
          <View style={styles.bar}>
            <TimerText variant="caption">{caption}</TimerText>
            <ProgressBar elapsedMs={elapsedMs} startMs={startMs} endMs={endMs} color={color} />
          </View>
        </View>
      </View>
    );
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
      <View accessible role="timer" aria-label={label} style={styles.content}>
        {hasArtwork && renderArtwork(size * ARTWORK_SIZE_FRACTION - COUNTDOWN_TEXT_HEIGHT)}
        <TimerText
          variant="countdown"
          style={scaleTypography('countdown', size / MIN_SIZE_FOR_ARTWORK)}
        >
          {countdown}
        </TimerText>
        <TimerText
          variant={hasArtwork ? 'secondary' : 'caption'}
          align="center"
          maxFontSizeMultiplier={1}
          style={{ maxWidth: size * CAPTION_WIDTH_FRACTION }}
        >
          {caption}
        </TimerText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  content: { position: 'absolute', alignItems: 'center' },
  barRow: { width: '100%', flexDirection: 'row', gap: SPACING.md },
  bar: { flex: 1, gap: SPACING.xs },
});
