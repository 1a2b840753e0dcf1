import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ValvePosition } from '../../domain/recipe';
import { RADII, SPACING, useAppTheme } from '../../theme';
import { Icon } from '../ui/Icon';
import { TimerText } from './TimerText';

const VALVE_STYLES = {
  open: { icon: LockOpen, container: 'overlay', content: 'onSurface' },
  closed: { icon: Lock, container: 'onSurface', content: 'background' },
} as const;

export function ValveLabel({ valve }: { valve: ValvePosition }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon, container, content } = VALVE_STYLES[valve];
  const position = t(`timer.valve.${valve}`);
  return (
    <View
      accessible
      aria-label={t('timer.valve.label', { position })}
      style={[styles.label, { backgroundColor: colors[container] }]}
    >
      <Icon icon={icon} size={14} color={content} />
      <TimerText variant="secondaryStrong" color={content}>
        {position}
      </TimerText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.chip,
  },
});
