import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { type ColorRole, ICON_SIZES, RADII, TOUCH_TARGET, useAppTheme } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { container: null, content: 'onSurface' },
  tonal: { container: 'surfaceContainer', content: 'onSurface' },
  raised: { container: 'surfaceContainerLowest', content: 'onSurface' },
  primary: { container: 'primary', content: 'onPrimary' },
} satisfies Record<string, { container: ColorRole | null; content: ColorRole }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps) {
  const { colors } = useAppTheme();
  const { container, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, container && { backgroundColor: colors[container] }]}
    >
      <Icon icon={icon} size={ICON_SIZES.large} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
