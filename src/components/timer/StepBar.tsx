import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BrewProgress } from '../../domain/brewProgress';
import type { Recipe } from '../../domain/recipe';
import { listScheduledSteps } from '../../domain/schedule';
import { formatDuration } from '../../i18n/formatters';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { ProgressBar, type ProgressProps } from './ProgressBar';
import { TimerText } from './TimerText';
import { ValveLabel } from './ValveLabel';

interface StepBarProps extends Pick<ProgressProps, 'elapsedMs' | 'color'> {
  recipe: Recipe;
  progress: BrewProgress;
}

/** One bar per step, above the step number, the valve position and the total time. */
export function StepBar({ recipe, progress, elapsedMs, color }: StepBarProps) {
  const { t } = useTranslation();
  const stepCount = recipe.steps.length;
  const valve = progress.step?.valve ?? recipe.initialValve;
  const elapsed = formatDuration(Math.max(0, progress.elapsedMs / 1000));
  const total = formatDuration(recipe.totalSec);
  return (
    <View style={styles.container}>
      <View style={styles.bars}>
        {listScheduledSteps(recipe).map(step => (
          <View key={step.index} style={[styles.bar, { flexGrow: step.durationSec }]}>
            <ProgressBar
              elapsedMs={elapsedMs}
              startMs={step.startMs}
              endMs={step.endMs}
              color={color}
            />
          </View>
        ))}
      </View>
      <View style={styles.labels}>
        <TimerText variant="secondary">
          {progress.step === null
            ? t('timer.stepCount', { count: stepCount })
            : t('timer.stepPosition', { number: progress.step.index + 1, total: stepCount })}
        </TimerText>
        {valve && <ValveLabel valve={valve} />}
        <TimerText
          variant="secondaryStrong"
          aria-label={t('timer.elapsed', { elapsed, total })}
          style={styles.time}
        >
          {`${elapsed} / ${total}`}
        </TimerText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { flexBasis: 0, minWidth: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  time: { fontVariant: ['tabular-nums'] },
});
