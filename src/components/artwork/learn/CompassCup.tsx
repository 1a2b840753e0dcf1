import { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '../../../theme';
import { Drawing } from './Drawing';

const ARROW_ANGLES_DEGREES = [0, 90, 180, 270];

/** A cup seen from above, with an arrow pointing at it from each side. */
export function CompassCup() {
  const { colors } = useAppTheme();
  return (
    <Drawing viewBoxWidth={120}>
      <G transform="translate(60 60)">
        {ARROW_ANGLES_DEGREES.map(angle => (
          <Path
            key={angle}
            d="M0-55v13m-5-5 5 5 5-5"
            transform={`rotate(${angle})`}
            stroke={colors.accent}
            strokeWidth={2.4}
          />
        ))}
        <Circle r={35} fill="#96BCA0" />
        <Path d="M16 16l6 6" stroke="#FFFAF2" strokeWidth={9} />
        <Circle r={25} fill="#FFFAF2" />
        <Circle r={20} fill="#824D28" />
        <Path d="M-13-4q2-7 9-9" stroke="#FFFFFF66" strokeWidth={2.6} />
      </G>
    </Drawing>
  );
}
