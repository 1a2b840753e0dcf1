import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Path, Rect } from 'react-native-svg';

import { type BrewerDrawingProps, CoffeeDrop, FilterPaper, RoundServer } from './brewerParts';
import { Vessel } from './Vessel';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const LEVER_PIVOT = { x: 96, y: 72 };
const LEVER_SLOPES = { closed: -0.42, open: 0.1 };

interface LeverSegmentProps {
  startX: number;
  endX: number;
  color: string;
  width: number;
  isValveClosed: boolean;
}

function LeverSegment({ startX, endX, color, width, isValveClosed }: LeverSegmentProps) {
  const slope = useDerivedValue(() =>
    withTiming(isValveClosed ? LEVER_SLOPES.closed : LEVER_SLOPES.open),
  );
  const animatedProps = useAnimatedProps(() => {
    const startY = LEVER_PIVOT.y + (startX - LEVER_PIVOT.x) * slope.get();
    const endY = LEVER_PIVOT.y + (endX - LEVER_PIVOT.x) * slope.get();
    return { d: `M${startX} ${startY}L${endX} ${endY}` };
  });
  return <AnimatedPath animatedProps={animatedProps} stroke={color} strokeWidth={width} />;
}

export function SwitchBrewer({
  fillLevel,
  dripperLevel = 0.8,
  isValveClosed = false,
  isDripping,
}: BrewerDrawingProps) {
  return (
    <>
      <RoundServer level={fillLevel} />
      {isDripping && <CoffeeDrop />}
      <FilterPaper outline="M38 11q42-8 84 0L91 64H69Z" />
      <Vessel
        outline="M39 21h82L94 65H66Z"
        highlight="M53 29l15 26"
        level={dripperLevel}
        emptyY={51}
        fullY={28}
      />
      <LeverSegment
        startX={96}
        endX={120}
        color="#B9C0C4"
        width={4}
        isValveClosed={isValveClosed}
      />
      <LeverSegment
        startX={116}
        endX={126}
        color="#CC6240"
        width={7}
        isValveClosed={isValveClosed}
      />
      <Path d="M61 59h38l-2 11 4 12H59l4-12Z" fill="#4A443F" stroke="#4A443F" strokeWidth={3} />
      <Path d="M67 63l1.5 7-2 8" fill="none" stroke="#7A726A" strokeWidth={2.4} />
      <Rect x={47} y={81} width={66} height={7} rx={3.5} fill="#5B544E" />
    </>
  );
}
