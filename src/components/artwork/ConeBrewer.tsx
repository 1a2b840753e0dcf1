import { Path, Rect } from 'react-native-svg';

import { type BrewerDrawingProps, CoffeeDrop, FilterPaper, RoundServer } from './brewerParts';

export function ConeBrewer({ fillLevel, isDripping }: BrewerDrawingProps) {
  return (
    <>
      <RoundServer level={fillLevel} />
      {isDripping && <CoffeeDrop />}
      <FilterPaper outline="M34 17q46-9 92 0l-9 16H43Z" />
      <Path
        d="M113 40c17-3 22 6 17 15-4 8-16 13-33 14"
        fill="none"
        stroke="#A94A2C"
        strokeWidth={6}
      />
      <Path d="M38 30h84L93 79H67Z" fill="#CC6240" />
      <Path d="M102 30h20L93 79h-9Z" fill="#B65334" />
      <Path
        d="M52 38q6 20 19 35M66 38q1 19 10 35M80 38q-3 19 1 35M94 38q-7 18-8 35"
        fill="none"
        stroke="#F0A183BF"
        strokeWidth={2}
      />
      <Rect x={35} y={26} width={90} height={7} rx={3.5} fill="#DD7854" />
      <Rect x={63} y={75} width={34} height={7} rx={2} fill="#A94A2C" />
      <Rect x={46} y={81} width={68} height={7} rx={3.5} fill="#CC6240" />
    </>
  );
}
