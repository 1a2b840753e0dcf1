import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { type BrewProgress, getStepRange } from '../../domain/brewProgress';
import { isPourStep, type Recipe } from '../../domain/recipe';
import { useFormatters } from '../../hooks/useFormatters';
import type { StepDisplay } from '../../hooks/useStepDisplay';
import type { Formatters } from '../../i18n/formatters';
import {
  type AppTheme,
  RADII,
  SCREEN_MARGIN,
  SPACING,
  STEP_COLORS,
  useThemedStyles,
} from '../../theme';
import { BrewingArtwork } from './BrewingArtwork';
import { CountdownRing } from './CountdownRing';
import { TimerText } from './TimerText';
import { useIsCompactTimer } from './useIsCompactTimer';

function getCountdownCaption(
  { step, nextStep }: BrewProgress,
  t: TFunction,
  formatters: Formatters,
): string {
  if (step === null) {
    return t('timer.caption.untilStart');
  }
  if (isPourStep(step)) {
    return t('timer.caption.toReach', { weight: formatters.formatWeight(step.targetG) });
  }
  if (nextStep === null) {
    return t('timer.caption.untilDone');
  }
  return t(isPourStep(nextStep) ? 'timer.caption.untilPour' : 'timer.caption.untilStep');
}

interface StepInstructionProps {
  recipe: Recipe;
  display: StepDisplay;
  elapsedMs: SharedValue<number>;
}

/** The middle of Brew Timer: the instruction, its countdown, the weight and the next step. */
export function StepInstruction({ recipe, display, elapsedMs }: StepInstructionProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useThemedStyles(buildStyles);
  const isCompact = useIsCompactTimer();
  const { progress, tone } = display;
  const isPour = progress.step !== null && isPourStep(progress.step);
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View>
        <TimerText
          role="heading"
          variant={isCompact ? 'instructionSmall' : 'instruction'}
          align="center"
        >
          {display.title}
        </TimerText>
        <TimerText variant={isCompact ? 'secondary' : 'article'} align="center">
          {display.hint}
        </TimerText>
      </View>
      <CountdownRing
        {...getStepRange(progress)}
        elapsedMs={elapsedMs}
        color={STEP_COLORS[tone].indicator}
        countdown={display.countdown}
        caption={getCountdownCaption(progress, t, formatters)}
        renderArtwork={size => (
          <BrewingArtwork
            recipe={recipe}
            step={progress.step}
            isPaused={tone === 'paused'}
            elapsedMs={elapsedMs}
            size={size}
          />
        )}
      />
      <View accessible style={styles.row}>
        <TimerText>{t(isPour ? 'timer.pace' : 'timer.onScale')}</TimerText>
        <TimerText variant={isCompact ? 'stat' : 'figure'}>
          {formatters.formatWeight(progress.paceG)}
        </TimerText>
      </View>
      <View
        accessible
        aria-label={t('timer.nextStep', { step: display.nextStepText })}
        style={[styles.row, styles.nextStep]}
      >
        <TimerText variant="overline">{t('timer.next')}</TimerText>
        <TimerText variant={isCompact ? 'secondaryStrong' : 'lead'} style={styles.nextStepText}>
          {display.nextStepText}
        </TimerText>
      </View>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    container: {
      flex: 1,
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SCREEN_MARGIN,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.xl,
    },
    compactContainer: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
    row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
    nextStep: {
      maxWidth: '100%',
      alignItems: 'center',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.tile,
      backgroundColor: colors.overlay,
    },
    nextStepText: { flexShrink: 1 },
  });
