import { Path, Rect } from 'react-native-svg';

import { type BrewerDrawingProps, CoffeeDrop, FilterPaper, GlassHandle } from './brewerParts';
import { Vessel } from './Vessel';

const FILTER_OUTLINE = `M35 24${'q4.5-9 9 0'.repeat(10)}l-7 19H42Z`;

export function WaveBrewer({ fillLevel, isDripping }: BrewerDrawingProps) {
  return (
    <>
      <GlassHandle outline="M112 102h6c8 0 12 5 12 14s-5 17-18 18" />
      <Vessel
        outline="M49 88h62v49c0 9-5 14-14 14H63c-9 0-14-5-14-14Z"
        highlight="M57 100v34"
        level={fillLevel}
      />
      {isDripping && <CoffeeDrop />}
      <FilterPaper outline={FILTER_OUTLINE} />
      <Path
        d="M44 24L49 42M53 24L56.75 42M62 24L64.5 42M71 24L72.25 42M80 24L80 42M89 24L87.75 42M98 24L95.5 42M107 24L103.25 42M116 24L111 42"
        stroke="#E9DCC8"
        strokeWidth={1.8}
      />
      <Path d="M114 49h13c4 0 5 3 4 6l-5 15" fill="none" stroke="#7F878C" strokeWidth={4.5} />
      <Path d="M41 41h78l-16 41H57Z" fill="#B9C0C4" />
      <Path d="M101 41h18l-16 41H92Z" fill="#9AA2A7" />
      <Path d="M53 41h9l8 41h-6Z" fill="#DFE4E6" />
      <Path d="M47 54h66M51 63h58M54 72h52" stroke="#7F878C" strokeWidth={1.6} />
      <Rect x={38} y={38} width={84} height={6} rx={3} fill="#CFD5D8" />
      <Rect x={42} y={81} width={76} height={7} rx={3.5} fill="#8E969B" />
    </>
  );
}
