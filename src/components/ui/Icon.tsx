import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorRole, ICON_SIZES, useAppTheme } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  icon: Glyph,
  size = ICON_SIZES.medium,
  color = 'onSurface',
  isFilled = false,
}: IconProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
