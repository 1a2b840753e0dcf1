import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';

import { type ColorRole, ICON_SIZES, useAppTheme } from '../../theme';

const MAX_ICON_SCALE = 1.5;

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
  // A small icon grows with the text beside it, up to the size of a large one.
  const scale = Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE, ICON_SIZES.large / size);

  return (
    <View aria-hidden>
      <Glyph
        size={size * Math.max(1, scale)}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
      />
    </View>
  );
}
