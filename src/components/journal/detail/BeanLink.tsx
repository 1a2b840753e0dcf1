import { useNavigation } from '@react-navigation/native';
import Bean from 'lucide-react-native/icons/bean';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBeanEntries } from '../../../hooks/useBeanEntries';
import { joinDetails } from '../../../i18n/formatters';
import { ICON_SIZES, RADII, SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { PressableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';

/** Opens the list of every brew of `beanName`. */
export function BeanLink({ beanName }: { beanName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const brewCountLabel = t('journal.brewCount', { count: useBeanEntries(beanName).length });
  return (
    <PressableCard
      label={[t('journal.beans.title'), beanName, brewCountLabel].join(', ')}
      onPress={() => navigation.navigate('BeanBrews', { beanName })}
      style={styles.card}
    >
      <Icon icon={Bean} size={ICON_SIZES.large} color="primary" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{beanName}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinDetails([t('journal.beans.title'), brewCountLabel])}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.field,
  },
  text: { flex: 1 },
});
