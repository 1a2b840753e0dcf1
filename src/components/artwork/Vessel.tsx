import { useId } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { useGlassColors } from './useGlassColors';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const LIQUID_BOUNDS = { x: 20, width: 120, height: 80 };
const SURFACE_HEIGHT = 3;

/** A fraction from 0 to 1, either fixed or animated on the UI thread. */
export type ArtworkLevel = number | DerivedValue<number>;

interface LiquidProps<Level> {
  level: Level;
  emptyY: number;
  fullY: number;
  color: string;
}

function getSurfaceY(level: number, emptyY: number, fullY: number): number {
  'worklet';
  return emptyY + (fullY - emptyY) * level;
}

function AnimatedLiquid({ level, emptyY, fullY, color }: LiquidProps<DerivedValue<number>>) {
  const animatedProps = useAnimatedProps(() => ({ y: getSurfaceY(level.get(), emptyY, fullY) }));
  return <AnimatedRect {...LIQUID_BOUNDS} fill={color} animatedProps={animatedProps} />;
}

function Liquid({ level, emptyY, fullY, color }: LiquidProps<ArtworkLevel>) {
  if (typeof level === 'number') {
    return <Rect {...LIQUID_BOUNDS} y={getSurfaceY(level, emptyY, fullY)} fill={color} />;
  }
  return <AnimatedLiquid level={level} emptyY={emptyY} fullY={fullY} color={color} />;
}

interface VesselProps {
  outline: string;
  highlight: string;
  level: ArtworkLevel;
  emptyY?: number;
  fullY?: number;
}

/** A glass vessel with coffee in it. `outline` and `highlight` are SVG path data. */
export function Vessel({ outline, highlight, level, emptyY = 151, fullY = 104 }: VesselProps) {
  const clipId = useId();
  const colors = useGlassColors();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={outline} />
        </ClipPath>
      </Defs>
      <Path d={outline} fill={colors.glass} />
      <G clipPath={`url(#${clipId})`}>
        <Liquid level={level} emptyY={emptyY} fullY={fullY} color={colors.coffeeSurface} />
        <Liquid
          level={level}
          emptyY={emptyY + SURFACE_HEIGHT}
          fullY={fullY + SURFACE_HEIGHT}
          color={colors.coffee}
        />
      </G>
      <Path d={outline} fill="none" stroke={colors.glassEdge} strokeWidth={2} />
      <Path d={highlight} fill="none" stroke="#FFFFFF8C" strokeWidth={3} />
    </>
  );
}
