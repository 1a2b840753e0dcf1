import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../hooks/storeHooks';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { pauseActiveBrew, resumeActiveBrew, skipActiveStep } from '../../store/timer/brewThunks';
import { ICON_SIZES, RADII, SPACING, useAppTheme } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { TimerText } from './TimerText';
import { useIsCompactTimer } from './useIsCompactTimer';

const CONTROL_SIZES = {
  regular: { primary: { width: 120, height: 76 }, secondary: { width: 64, height: 64 } },
  compact: { primary: { width: 96, height: 56 }, secondary: { width: 52, height: 52 } },
};

interface TimerControlProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
}

function TimerControl({ icon, label, onPress, isPrimary = false }: TimerControlProps) {
  const { colors } = useAppTheme();
  const sizes = useIsCompactTimer() ? CONTROL_SIZES.compact : CONTROL_SIZES.regular;
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.control}>
      {isPrimary ? (
        <View style={[styles.shape, sizes.primary, { backgroundColor: colors.onSurface }]}>
          <Icon icon={icon} size={30} color="background" isFilled />
        </View>
      ) : (
        <View style={[styles.shape, sizes.secondary, { backgroundColor: colors.overlay }]}>
          <Icon icon={icon} size={ICON_SIZES.large} />
        </View>
      )}
      <TimerText variant="secondaryStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </TimerText>
    </Touchable>
  );
}

interface TimerControlsProps {
  isPaused: boolean;
  isLastStep: boolean;
  onStop(): void;
}

export function TimerControls({ isPaused, isLastStep, onStop }: TimerControlsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const handleSkip = useDoubleTapGuard(() => dispatch(skipActiveStep()));
  return (
    <View style={styles.row}>
      <TimerControl icon={Square} label={t('timer.controls.stop')} onPress={onStop} />
      <TimerControl
        isPrimary
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'timer.controls.resume' : 'timer.controls.pause')}
        onPress={() => dispatch(isPaused ? resumeActiveBrew() : pauseActiveBrew())}
      />
      <TimerControl
        icon={isLastStep ? Check : SkipForward}
        label={t(isLastStep ? 'timer.controls.done' : 'timer.controls.skip')}
        onPress={handleSkip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: SPACING.xs },
  control: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  shape: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
