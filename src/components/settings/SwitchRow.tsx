import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { type AppTheme, ICON_SIZES, RADII, SPACING, useThemedStyles } from '../../theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: 160 };

interface SwitchRowProps extends Pick<SettingsRowProps, 'icon' | 'label'> {
  description: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ icon, label, description, isOn, onChange }: SwitchRowProps) {
  const styles = useThemedStyles(buildStyles);
  const hasLargeText = useHasLargeText();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <SettingsRow icon={icon} label={label}>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
        </View>
      </SettingsRow>
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        style={[styles.description, !hasLargeText && styles.iconIndent]}
      >
        {description}
      </AppText>
    </Touchable>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xs,
      padding: SPACING.xxs,
      borderWidth: SPACING.xxs,
      borderRadius: RADII.pill,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceContainerHigh,
    },
    activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADII.pill,
      backgroundColor: colors.outline,
    },
    activeThumb: { backgroundColor: colors.onPrimary },
    description: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
    iconIndent: { marginLeft: ICON_SIZES.medium + SPACING.md },
  });
