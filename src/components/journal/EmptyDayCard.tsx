import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, RADII, SPACING, useThemedStyles } from '../../theme';
import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ROW_ARTWORK_SIZE } from './BrewRow';

export function EmptyDayCard({ isToday, onPress }: { isToday: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const title = t(isToday ? 'journal.emptyDay.todayTitle' : 'journal.emptyDay.title');
  return (
    <Touchable
      label={`${title}, ${t('journal.emptyMonth.action')}`}
      onPress={() => onPress()}
      style={styles.card}
    >
      <BrewerArtwork brewerId="cone" size={ROW_ARTWORK_SIZE} fillLevel={0} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {t('journal.emptyDay.body')}
        </AppText>
      </View>
      <Icon icon={Plus} color="primary" />
    </Touchable>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.md,
      paddingLeft: SPACING.sm,
      paddingRight: SPACING.lg,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderRadius: RADII.card,
      borderColor: colors.outline,
    },
    text: { flex: 1, gap: SPACING.xxs },
  });
