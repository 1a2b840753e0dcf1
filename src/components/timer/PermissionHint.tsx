import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ignoreFailure } from '../../services/asyncCalls';
import { useServices } from '../../services/ServicesContext';
import { ICON_SIZES, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { TimerText } from './TimerText';
import { useIsCompactTimer } from './useIsCompactTimer';

export function PermissionHint() {
  const { t } = useTranslation();
  const { stepAlerts } = useServices();
  const isCompact = useIsCompactTimer();
  return (
    <Touchable
      label={`${t('timer.permission.hint')} ${t('timer.permission.action')}`}
      onPress={() => void ignoreFailure(() => stepAlerts.openPermissionSettings())}
      style={styles.hint}
    >
      <Icon icon={BellOff} size={ICON_SIZES.small} />
      <TimerText variant={isCompact ? 'caption' : 'secondary'} style={styles.message}>
        {t('timer.permission.hint')}
      </TimerText>
      <TimerText variant={isCompact ? 'captionStrong' : 'secondaryStrong'} style={styles.action}>
        {t('timer.permission.action')}
      </TimerText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  message: { flexShrink: 1 },
  action: { flexShrink: 0, textDecorationLine: 'underline' },
});
