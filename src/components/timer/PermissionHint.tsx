import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ignoreFailure } from '../../services/asyncCalls';
import { useServices } from '../../services/ServicesContext';
import { ICON_SIZES, SCREEN_MARGIN, SPACING, TOUCH_TARGET } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { TimerText } from './TimerText';

export function PermissionHint() {
  const { t } = useTranslation();
  const { stepAlerts } = useServices();
  return (
    <Touchable
      label={`${t('timer.permission.hint')} ${t('timer.permission.action')}`}
      onPress={() => void ignoreFailure(() => stepAlerts.openPermissionSettings())}
      style={styles.hint}
    >
      <Icon icon={BellOff} size={ICON_SIZES.small} />
      <TimerText variant="secondary" style={styles.message}>
        {t('timer.permission.hint')}
      </TimerText>
      <TimerText variant="secondaryStrong" style={styles.action}>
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
    paddingHorizontal: SCREEN_MARGIN,
  },
  message: { flexShrink: 1 },
  action: { textDecorationLine: 'underline' },
});
