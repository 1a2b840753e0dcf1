import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/storeHooks';
import { useToday } from '../../hooks/useToday';
import { selectNewestEntry } from '../../store/journal/journalSelectors';
import { type AppTheme, ICON_SIZES, SPACING, TOUCH_TARGET, useThemedStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Asks for a rating while the newest entry is from today and has none. */
export function RatingPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  const today = useToday();
  const entry = useAppSelector(selectNewestEntry);
  if (entry === null || entry.rating !== null || entry.date !== today) {
    return null;
  }
  return (
    <Touchable
      label={t('home.hero.rate')}
      onPress={() => navigation.navigate('LogBrew', { mode: 'edit', entryId: entry.id })}
      style={styles.prompt}
    >
      <Icon icon={Star} size={ICON_SIZES.small} color="onPrimaryContainer" />
      <AppText variant="secondaryStrong" color="onPrimaryContainer" style={styles.label}>
        {t('home.hero.rate')}
      </AppText>
      <Icon icon={ChevronRight} color="onPrimaryContainer" />
    </Touchable>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    prompt: {
      minHeight: TOUCH_TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginHorizontal: SPACING.xl,
      borderTopWidth: 1,
      borderTopColor: colors.track,
    },
    label: { flex: 1, paddingVertical: SPACING.md },
  });
