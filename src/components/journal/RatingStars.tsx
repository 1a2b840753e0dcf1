import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RATING_RANGE } from '../../domain/limits';
import { useAppTheme } from '../../theme';

const STAR_BOX_SIZE = 24;
/** Relative coordinates, clockwise from the top point. */
const STAR_OUTLINE = 'l3 6.1 6.6 1 -4.8 4.7 1.1 6.6 -5.9 -3.1 -5.9 3.1 1.1 -6.6 -4.8 -4.7 6.6 -1z';
const STAR_PATHS = Array.from(
  { length: RATING_RANGE.max },
  (_, index) => `M${(index + 0.5) * STAR_BOX_SIZE} 2.5${STAR_OUTLINE}`,
);

/**
 * One drawing instead of five icons, because every list row has it. Decorative: the element around
 * it carries the rating in its label.
 */
export const RatingStars = memo(function RatingStars({
  rating,
  size,
}: {
  rating: number;
  size: number;
}) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg
        width={size * RATING_RANGE.max}
        height={size}
        viewBox={`0 0 ${STAR_BOX_SIZE * RATING_RANGE.max} ${STAR_BOX_SIZE}`}
        strokeWidth={2}
        strokeLinejoin="round"
      >
        {STAR_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={index < rating ? colors.accent : 'none'}
            stroke={index < rating ? colors.accent : colors.outline}
          />
        ))}
      </Svg>
    </View>
  );
});
