import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ICON_SIZES, scaleTypography, SPACING } from '../../theme';
import { useAnnouncement } from './announcements';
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
  const { lineHeight } = scaleTypography('secondary', useWindowDimensions().fontScale);
  useAnnouncement(children);

  return (
    <View accessible role="alert" style={styles.message}>
      <View style={[styles.icon, { height: lineHeight }]}>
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
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
