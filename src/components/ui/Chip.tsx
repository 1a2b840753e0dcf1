import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, ICON_SIZES, RADII, SPACING, useThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  isFilled: boolean;
  icon?: LucideIcon;
}

/** The look of a tag. Wrap it in `ChipButton` to make it a control. */
export function Chip({ label, isFilled, icon }: ChipProps) {
  const styles = useThemedStyles(buildStyles);
  const color = isFilled ? 'onPrimaryContainer' : 'onSurface';
  return (
    <View style={[styles.chip, isFilled && styles.filledChip]}>
      {icon && <Icon icon={icon} size={ICON_SIZES.small} color={color} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    chip: {
      maxWidth: '100%',
      minHeight: 40,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderRadius: RADII.chip,
      borderColor: colors.outlineVariant,
    },
    filledChip: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
    label: { flexShrink: 1 },
  });
