import type { TFunction } from 'i18next';

import type { BundledRecipe } from '../../content/recipes';
import { type ActiveBrew, getOriginMs, START_DELAY_MS } from '../../domain/activeBrew';
import type { BrewTimeline, TimelineStep } from '../../domain/brewTimeline';
import { getStepTone, isPourStep } from '../../domain/recipe';
import { getStepChime, listScheduledSteps, type ScheduledStep } from '../../domain/schedule';
import { type Formatters, joinDetails } from '../../i18n/formatters';
import { createStepDescriber, getDoneHint } from '../../i18n/stepText';

interface TimelineInput {
  brew: ActiveBrew;
  /** Scaled to the parameters of `brew`. */
  recipe: BundledRecipe;
  t: TFunction;
  formatters: Formatters;
  isSoundEnabled: boolean;
}

export function buildBrewTimeline({
  brew,
  recipe,
  t,
  formatters,
  isSoundEnabled,
}: TimelineInput): BrewTimeline {
  const originMs = getOriginMs(brew);
  const steps = listScheduledSteps(recipe);
  const describer = createStepDescriber(recipe, t, formatters);

  function buildStep(step: ScheduledStep): TimelineStep {
    const { title, hint } = describer.describeStep(step);
    const nextStepText = t('timer.nextStep', {
      step: describer.summarizeNextStep(steps[step.index + 1] ?? null),
    });
    // Cooling the kettle is the one step whose title lacks the amount.
    const detail = step.technique === 'coolKettle' ? hint : nextStepText;
    return {
      startsAtMs: originMs + step.startMs,
      endsAtMs: originMs + step.endMs,
      title,
      body: joinDetails([formatters.formatSeconds(step.durationSec), detail]),
      targetText: formatters.formatWeight(step.targetG),
      barLabel: isPourStep(step) ? formatters.formatWeightValue(step.targetG) : null,
      tone: getStepTone(step),
      chime: getStepChime(step),
    };
  }

  return {
    brewId: brew.id,
    recipeName: t(`recipes.${recipe.id}.name`),
    countInStartsAtMs: originMs - START_DELAY_MS,
    startsAtMs: originMs,
    endsAtMs: originMs + recipe.totalSec * 1000,
    pausedAtMs: brew.pausedAt,
    isSoundEnabled,
    steps: steps.map(buildStep),
    labels: {
      countIn: t('timer.countIn.title'),
      countInBody: t('timer.countIn.hint'),
      paused: t('timer.paused'),
      done: t('timer.done.title'),
      doneBody: getDoneHint(recipe, t),
      remaining: t('timer.lockScreen.remaining'),
      channelNames: t('timer.lockScreen.channels', { returnObjects: true }),
    },
  };
}
