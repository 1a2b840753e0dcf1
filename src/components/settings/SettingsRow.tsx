import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { BUTTON_HEIGHT, SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  /** With large text, a wide control moves below the label. */
  hasWideControl?: boolean;
}

/** The layout of a row: an icon, a label and, as `children`, its control. */
export function SettingsRow({
  icon,
  label,
  isDestructive = false,
  hasWideControl = false,
  children,
}: PropsWithChildren<SettingsRowProps>) {
  const hasLargeText = useHasLargeText();
  const isStacked = hasLargeText && hasWideControl;
  const color = isDestructive ? 'error' : 'onSurface';
  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      <View style={[styles.heading, !isStacked && styles.flexible]}>
        {!hasLargeText && <Icon icon={icon} color={color} />}
        <AppText variant="bodyStrong" color={color} style={styles.flexible}>
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedRow: { paddingVertical: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  flexible: { flex: 1 },
});
