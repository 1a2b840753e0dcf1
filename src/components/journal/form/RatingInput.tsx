import Star from 'lucide-react-native/icons/star';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RATING_RANGE } from '../../../domain/limits';
import { useBrewFormContext } from '../../../hooks/useBrewForm';
import { SPACING, TOUCH_TARGET } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const STAR_SIZE = 38;
const RATINGS = Array.from({ length: RATING_RANGE.max }, (_, index) => index + 1);

export function RatingInput() {
  const { t } = useTranslation();
  const { control } = useBrewFormContext();
  const { field } = useController({ control, name: 'rating' });
  return (
    <View>
      <AppText role="heading" variant="section" align="center">
        {t('logBrew.rating.title')}
      </AppText>
      <View role="radiogroup" aria-label={t('logBrew.rating.title')} style={styles.stars}>
        {RATINGS.map(rating => {
          const isSelected = rating === field.value;
          const isFilled = rating <= (field.value ?? 0);
          return (
            <Touchable
              key={rating}
              role="radio"
              label={t('common.rating.stars', { count: rating })}
              aria-checked={isSelected}
              accessibilityHint={isSelected ? t('logBrew.rating.clearHint') : undefined}
              onPress={() => field.onChange(isSelected ? null : rating)}
              style={styles.star}
            >
              <Icon
                icon={Star}
                size={STAR_SIZE}
                color={isFilled ? 'accent' : 'outline'}
                isFilled={isFilled}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  star: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
