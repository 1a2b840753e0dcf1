import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, RADII, SPACING, useAppTheme } from '../../theme';
import { Icon } from './Icon';

const BADGES = {
  success: { icon: Check, container: 'tertiaryContainer', content: 'tertiary' },
  failure: { icon: TriangleAlert, container: 'accentContainer', content: 'accent' },
} as const;

export type Outcome = keyof typeof BADGES;

export function OutcomeBadge({ outcome }: { outcome: Outcome }) {
  const { colors } = useAppTheme();
  const { icon, container, content } = BADGES[outcome];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Icon icon={icon} size={ICON_SIZES.large} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', padding: SPACING.md, borderRadius: RADII.pill },
});
