import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, type ColorRole, RADII, SPACING, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { container: 'primary', content: 'onPrimary' },
  secondary: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
  danger: { container: 'error', content: 'onError' },
  text: { container: null, content: 'primary' },
  dangerText: { container: null, content: 'error' },
} satisfies Record<string, { container: ColorRole | null; content: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconFilled,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { container, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, container && { backgroundColor: colors[container] }]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon icon={icon} color={content} isFilled={isIconFilled} />}
      <AppText variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.hero,
  },
  label: { flexShrink: 1 },
});
