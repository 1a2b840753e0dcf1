import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../hooks/storeHooks';
import { useAnimatedElapsedMs } from '../../hooks/useAnimatedElapsedMs';
import { useStepDisplay } from '../../hooks/useStepDisplay';
import { type CurrentBrew, selectAreAlertsBlocked } from '../../store/timer/timerSelectors';
import { STEP_COLORS, useAppTheme } from '../../theme';
import { useBottomInset } from '../ui/useContentInsets';
import { PermissionHint } from './PermissionHint';
import { StepBar } from './StepBar';
import { StepInstruction } from './StepInstruction';
import { TimerControls } from './TimerControls';
import { TimerHeader } from './TimerHeader';

/** Brew Timer while the brew is in progress, and behind the prompt that follows Stop. */
export function RunningTimer({
  currentBrew,
  onStop,
}: {
  currentBrew: CurrentBrew;
  onStop(): void;
}) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };
  const areAlertsBlocked = useAppSelector(selectAreAlertsBlocked);

  const { brew, recipe } = currentBrew;
  const display = useStepDisplay(currentBrew);
  const { progress } = display;
  const elapsedMs = useAnimatedElapsedMs(currentBrew, progress.step?.index);
  const { container, indicator } = STEP_COLORS[display.tone];
  const backgroundColor = colors[container];
  const backgroundStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor),
  }));

  return (
    <Animated.View style={[styles.screen, insets, backgroundStyle]}>
      <TimerHeader title={t(`recipes.${recipe.id}.name`)} />
      <StepBar recipe={recipe} progress={progress} elapsedMs={elapsedMs} color={indicator} />
      <StepInstruction recipe={recipe} display={display} elapsedMs={elapsedMs} />
      {areAlertsBlocked && <PermissionHint />}
      <TimerControls
        isPaused={brew.state === 'paused'}
        isLastStep={progress.nextStep === null}
        onStop={onStop}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
