import { Circle, G, Path } from 'react-native-svg';

import { CHERRY_LAYERS, type CherryLayer } from '../../../content/learn/figures';
import { Drawing } from './Drawing';

const RIPENESS_COLORS = { turning: '#E08A3C', ripe: '#C8442F', overripe: '#A9301F' };

export const CHERRY_LAYER_COLORS: Record<CherryLayer, string> = {
  skin: '#C8442F',
  mucilage: '#EBA43F',
  parchment: '#DCC590',
  seed: '#8F9B62',
};

const SEED_PATHS = 'M-4-17a15 17 0 0 0 0 34ZM4-17a15 17 0 0 1 0 34Z';

interface CherryShapeProps {
  ripeness: keyof typeof RIPENESS_COLORS;
  transform: string;
}

/** A whole cherry centered on the origin, for use inside a `Drawing`. */
export function CherryShape({ ripeness, transform }: CherryShapeProps) {
  return (
    <G transform={transform}>
      <Circle r={17} fill={RIPENESS_COLORS[ripeness]} />
      <Path d="M-10-3q1-6 7-8" stroke="#FFFFFF88" strokeWidth={3} />
      <Circle cx={3} cy={10} r={2} fill="#00000044" />
    </G>
  );
}

export function CherrySprig() {
  return (
    <Drawing viewBoxWidth={56}>
      <Path d="M27 16C30 3 42 0 54 3c-3 12-14 18-27 13Z" fill="#5E8C6E" />
      <Path d="M24 26q0-8 5-11" stroke="#8A6A4A" strokeWidth={3} />
      <CherryShape ripeness="ripe" transform="translate(24 38)" />
    </Drawing>
  );
}

/** A cherry cut in half, without the layers outside `outerLayer`. */
export function CherryCrossSection({ outerLayer }: { outerLayer: CherryLayer }) {
  const layers = CHERRY_LAYERS.slice(CHERRY_LAYERS.indexOf(outerLayer));
  return (
    <Drawing viewBoxWidth={80}>
      <G transform="translate(40 40)">
        <Circle r={38} stroke="#B59478" strokeWidth={1.2} strokeDasharray="2 5" />
        {layers.includes('skin') && <Circle r={39} fill={CHERRY_LAYER_COLORS.skin} />}
        {layers.includes('mucilage') && <Circle r={30} fill={CHERRY_LAYER_COLORS.mucilage} />}
        {layers.includes('parchment') && (
          <Path d={SEED_PATHS} stroke={CHERRY_LAYER_COLORS.parchment} strokeWidth={9} />
        )}
        <Path d={SEED_PATHS} fill={CHERRY_LAYER_COLORS.seed} />
        <Path d="M-14-3q1-6 5-8M9-11q4 2 5 8" stroke="#FFFFFF66" strokeWidth={2} />
      </G>
    </Drawing>
  );
}
