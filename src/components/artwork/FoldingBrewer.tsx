import { Path, Rect } from 'react-native-svg';

import { type BrewerDrawingProps, CoffeeDrop, FilterPaper } from './brewerParts';
import { Vessel } from './Vessel';

const DRIPPER_OUTLINE =
  'M30 26L37.3 31L45.2 26L53.5 31L62.2 26L71 31L80 26L89 31L97.8 26L106.5 31L114.8 26L122.7 31L130 26L90 84H70Z';
const SHADED_PLEATS = [
  'M30 26L37.3 31L71.7 84H70Z',
  'M45.2 26L53.5 31L75 84H73.3Z',
  'M62.2 26L71 31L78.3 84H76.7Z',
  'M80 26L89 31L81.7 84H80Z',
  'M97.8 26L106.5 31L85 84H83.3Z',
  'M114.8 26L122.7 31L88.3 84H86.7Z',
].join('');

export function FoldingBrewer({ fillLevel, isDripping }: BrewerDrawingProps) {
  return (
    <>
      <Vessel
        outline="M50 88h55l9 51c1 8-3 12-10 12H56c-7 0-11-4-10-12l8-43Z"
        highlight="M60 104l-5 31"
        level={fillLevel}
      />
      {isDripping && <CoffeeDrop topY={97} />}
      <FilterPaper outline="M40 17q40-8 80 0l-8 20H48Z" />
      <Path d={DRIPPER_OUTLINE} fill="#8DB89A" />
      <Path d={SHADED_PLEATS} fill="#5E8C6E" />
      <Path d="M72 87h16l-3 7H75Z" fill="#5E8C6E" />
      <Rect x={43} y={80} width={74} height={8} rx={3} fill="#D9A05F" />
      <Path d="M98 80h16a3 3 0 0 1 3 3v2a3 3 0 0 1-3 3H98Z" fill="#C08443" />
    </>
  );
}
