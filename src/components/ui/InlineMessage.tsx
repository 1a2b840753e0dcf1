import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const SEVERITIES = {
  error: { icon: CircleAlert, color: 'error' },
  warning: { icon: TriangleAlert, color: 'accent' },
  info: { icon: Info, color: 'onSurfaceVariant' },
} as const;

interface InlineMessageProps {
  severity?: keyof typeof SEVERITIES;
  children: string;
}

export function InlineMessage({ severity = 'error', children }: InlineMessageProps) {
  const { icon, color } = SEVERITIES[severity];
  return (
    <View accessible role="alert" aria-live="polite" style={styles.message}>
      <View style={styles.icon}>
        <Icon icon={icon} size={ICON_SIZES.small} color={color} />
      </View>
      <AppText variant="secondary" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: SPACING.xxs },
  text: { flex: 1 },
});
