import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { RATING_RANGE } from '../../domain/limits';
import { Icon } from '../ui/Icon';

/** Decorative: the element around it carries the rating in its label. */
export function RatingStars({ rating, size }: { rating: number; size: number }) {
  return (
    <View style={styles.stars}>
      {Array.from({ length: RATING_RANGE.max }, (_, index) => (
        <Icon
          key={index}
          icon={Star}
          size={size}
          color={index < rating ? 'accent' : 'outline'}
          isFilled={index < rating}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 1 } });
