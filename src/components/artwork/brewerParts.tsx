import { Path } from 'react-native-svg';

import { useGlassColors } from './useGlassColors';
import { type ArtworkLevel, Vessel } from './Vessel';

export interface BrewerDrawingProps {
  /** The coffee in the server. */
  fillLevel: ArtworkLevel;
  /** The water in the dripper. Only the switch dripper is transparent and shows it. */
  dripperLevel?: ArtworkLevel;
  isValveClosed?: boolean;
  isDripping: boolean;
}

export function FilterPaper({ outline }: { outline: string }) {
  return <Path d={outline} fill="#FFFDF8" stroke="#E9DCC8" strokeWidth={1.5} />;
}

export function GlassHandle({ outline }: { outline: string }) {
  return <Path d={outline} fill="none" stroke={useGlassColors().glassEdge} strokeWidth={4} />;
}

export function CoffeeDrop({ topY = 92 }: { topY?: number }) {
  const outline = `M80 ${topY}c1.8 3 2.8 4.6 2.8 6a2.8 2.8 0 0 1-5.6 0c0-1.4 1-3 2.8-6Z`;
  return <Path d={outline} fill={useGlassColors().coffeeSurface} />;
}

export function RoundServer({ level }: { level: ArtworkLevel }) {
  return (
    <>
      <GlassHandle outline="M102 98h14c6 0 9 4 10 9l3 19" />
      <Vessel
        outline="M53 88h50l-2 10c8 11 16 24 16 37 0 10-6 16-16 16H59c-10 0-16-6-16-16 0-13 8-26 16-37Z"
        highlight="M58 112c-4 7-7 15-7 23"
        level={level}
      />
    </>
  );
}
