import { Circle, Path } from 'react-native-svg';

import { type BrewerDrawingProps, FilterPaper } from './brewerParts';
import { Vessel } from './Vessel';

export function CarafeBrewer({ fillLevel }: BrewerDrawingProps) {
  return (
    <>
      <FilterPaper outline="M41 13 62 16 80 5l18 11 21-3-33 60H74Z" />
      <Vessel
        outline="M43 25h74L91 77l29 56c5 10-1 18-11 18H51c-10 0-16-8-11-18l29-56Z"
        highlight="M61 109 49 134"
        level={fillLevel}
      />
      <Path d="M58 43h44L90 66H70Z" fill="#B98A5E" />
      <Path d="M58 43h44l-2 4H60Z" fill="#8A5630" />
      <Path d="M58 61h44l-7 17 8 18H57l8-18Z" fill="#D9A05F" stroke="#D9A05F" strokeWidth={3} />
      <Path d="M91 60h12l-7 18 8 19H92l-4-19Z" fill="#C08443" />
      <Path
        d="M64 78h32M80 79q-7 10-7 24M81 79q7 9 8 20"
        fill="none"
        stroke="#6A3F20"
        strokeWidth={2.6}
      />
      <Circle cx={80.5} cy={80} r={4.6} fill="#F0CCA0" stroke="#6A3F20" strokeWidth={1.4} />
    </>
  );
}
