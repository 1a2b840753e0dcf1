import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Droplet from 'lucide-react-native/icons/droplet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStepTone, type Recipe, type RecipeStep } from '../../domain/recipe';
import { listScheduledSteps, type ScheduledStep } from '../../domain/schedule';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatDuration, joinDetails } from '../../i18n/formatters';
import { createStepDescriber, type StepText } from '../../i18n/stepText';
import { RADII, SPACING, STEP_COLORS, useAppTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const STEP_ICONS: Record<RecipeStep['kind'], LucideIcon> = {
  bloom: Sprout,
  pour: Droplet,
  wait: Hourglass,
  swirl: RotateCw,
  switchOpen: LockOpen,
  switchClose: Lock,
  drawdown: ArrowDownToLine,
};

function getStepIcon(step: RecipeStep): LucideIcon {
  if (step.technique === 'coolKettle') {
    return ThermometerSnowflake;
  }
  return step.technique === 'removeDripper' ? ArrowUpFromLine : STEP_ICONS[step.kind];
}

function StepTime({ children }: { children: string }) {
  return (
    <AppText variant="secondary" color="onSurfaceVariant" style={styles.time}>
      {children}
    </AppText>
  );
}

function StepRow({ step, text }: { step: ScheduledStep; text: StepText }) {
  const { colors } = useAppTheme();
  const { formatSeconds } = useFormatters();
  const { container, indicator } = STEP_COLORS[getStepTone(step)];
  const hasLargeText = useHasLargeText();
  const startTime = formatDuration(step.startMs / 1000);
  const duration = formatSeconds(step.durationSec);
  return (
    <View accessible role="listitem" style={[styles.row, hasLargeText && styles.largeTextRow]}>
      {!hasLargeText && <StepTime>{startTime}</StepTime>}
      <View style={[styles.icon, { backgroundColor: colors[container] }]}>
        <Icon icon={getStepIcon(step)} size={18} color={indicator} />
      </View>
      <View style={styles.text}>
        {hasLargeText && <StepTime>{joinDetails([startTime, duration])}</StepTime>}
        <AppText variant="bodyStrong">{step.kind === 'pour' ? text.summary : text.title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {text.hint}
        </AppText>
      </View>
      {!hasLargeText && <StepTime>{duration}</StepTime>}
    </View>
  );
}

export function StepList({ scaledRecipe }: { scaledRecipe: Recipe }) {
  const { t } = useTranslation();
  const { describeStep } = createStepDescriber(scaledRecipe, t, useFormatters());
  return (
    <View role="list" style={styles.list}>
      {listScheduledSteps(scaledRecipe).map(step => (
        <StepRow key={step.index} step={step} text={describeStep(step)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  largeTextRow: { alignItems: 'flex-start', paddingTop: SPACING.sm },
  time: { fontVariant: ['tabular-nums'] },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  text: { flex: 1 },
});
