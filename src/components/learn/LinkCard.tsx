import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { type ColorRole, RADII, SPACING, TOUCH_TARGET, useAppTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface LinkCardProps {
  title: string;
  summary: string;
  badge: ReactNode;
  badgeColor: ColorRole;
  onPress(): void;
}

export function LinkCard({ title, summary, badge, badgeColor, onPress }: LinkCardProps) {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const hasChevron = !useIsNarrowWindow() && !hasLargeText;
  return (
    <PressableCard label={`${title}. ${summary}`} onPress={onPress} style={styles.card}>
      {!hasLargeText && (
        <View style={[styles.badge, { backgroundColor: colors[badgeColor] }]}>{badge}</View>
      )}
      <View style={styles.text}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {summary}
        </AppText>
      </View>
      {hasChevron && <Icon icon={ChevronRight} />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderRadius: RADII.tile },
  badge: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
