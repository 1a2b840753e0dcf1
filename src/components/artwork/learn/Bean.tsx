import { Ellipse, G, Path } from 'react-native-svg';

import type { RoastColor } from '../../../content/learn/figures';
import { useAppTheme } from '../../../theme';
import { Drawing } from './Drawing';

const BEAN_COLORS: Record<RoastColor, string> = {
  green: '#A9B07A',
  yellow: '#D9B25F',
  light: '#B0703A',
  medium: '#824D28',
  dark: '#4E2C18',
};

/** A bean centered on the origin, for use inside a `Drawing`. */
export function BeanShape({ color, transform }: { color: RoastColor; transform: string }) {
  // The outline separates a dark bean from a dark background.
  const outlineColor = useAppTheme().isDark ? '#FFFFFF38' : 'none';
  return (
    <G transform={transform}>
      <Ellipse rx={15} ry={21} fill={BEAN_COLORS[color]} stroke={outlineColor} />
      <Path d="M2-20c-9 12 6 24-4 40" stroke="#00000055" strokeWidth={2.6} />
      <Path d="M-10-7q1-6 5-9" stroke="#FFFFFF55" strokeWidth={2.4} />
    </G>
  );
}

export function Bean({ color }: { color: RoastColor }) {
  return (
    <Drawing viewBoxWidth={46}>
      <BeanShape color={color} transform="translate(23 23) rotate(18)" />
    </Drawing>
  );
}
