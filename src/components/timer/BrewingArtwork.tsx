import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { getBrewerLevels } from '../../domain/brewerLevels';
import { isPourStep, type Recipe } from '../../domain/recipe';
import type { ScheduledStep } from '../../domain/schedule';
import { RADII, SPACING } from '../../theme';
import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { useGlassColors } from '../artwork/useGlassColors';

/** The levels move by well under a point in this time, so the SVG need not redraw every frame. */
const REDRAW_INTERVAL_MS = 200;

interface BrewingArtworkProps {
  recipe: Recipe;
  step: ScheduledStep | null;
  isPaused: boolean;
  elapsedMs: SharedValue<number>;
  size: number;
}

/** The brewer at this moment: the stream of water, the valve and the coffee in the server. */
export function BrewingArtwork({ recipe, step, isPaused, elapsedMs, size }: BrewingArtworkProps) {
  const { water } = useGlassColors();
  const isMotionReduced = useReducedMotion();
  const { timesMs, serverLevels, dripperLevels } = useMemo(() => getBrewerLevels(recipe), [recipe]);
  const stepStartMs = step?.startMs ?? 0;
  const levelTimeMs = useDerivedValue(() =>
    isMotionReduced ? stepStartMs : elapsedMs.get() - (elapsedMs.get() % REDRAW_INTERVAL_MS),
  );
  const fillLevel = useDerivedValue(() =>
    interpolate(levelTimeMs.get(), timesMs, serverLevels, 'clamp'),
  );
  const dripperLevel = useDerivedValue(() =>
    interpolate(levelTimeMs.get(), timesMs, dripperLevels, 'clamp'),
  );

  const isPouring = step !== null && isPourStep(step) && !isPaused;
  const isValveClosed = (step?.valve ?? recipe.initialValve) === 'closed';
  const streamStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: withTiming(isPouring ? 1 : 0) }],
  }));

  return (
    <View style={styles.artwork}>
      <Animated.View style={[styles.stream, { backgroundColor: water }, streamStyle]} />
      <BrewerArtwork
        brewerId={recipe.brewerId}
        size={size}
        fillLevel={fillLevel}
        dripperLevel={dripperLevel}
        isValveClosed={isValveClosed}
        isDripping={step !== null && !isValveClosed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { marginTop: -SPACING.md },
  stream: {
    position: 'absolute',
    top: '-10%',
    left: '48.5%',
    width: '3%',
    height: '26%',
    borderRadius: RADII.pill,
    transformOrigin: 'top',
  },
});
