import type { TFunction } from 'i18next';

import { isPourStep, type PourStep, type Recipe } from '../domain/recipe';
import { getKettleCooling, type ScheduledStep } from '../domain/schedule';
import type { Formatters } from './formatters';

export interface StepText {
  /** The instruction while the step runs. */
  title: string;
  hint: string;
  /** The step as one line of a list or of a preview. */
  summary: string;
}

/** The text of each step of the scaled `recipe`. */
export function createStepDescriber(recipe: Recipe, t: TFunction, formatters: Formatters) {
  const cooling = getKettleCooling(recipe);

  function describePour(step: PourStep): StepText {
    const weight = formatters.formatWeight(step.targetCumulativeG);
    if (step.kind === 'bloom') {
      return {
        title: t('timer.steps.bloom.title', { weight }),
        hint: t('timer.steps.bloom.hint'),
        summary: t('timer.steps.bloom.summary', { weight }),
      };
    }
    const title = t('timer.steps.pour.title', { weight });
    const hint = t(`timer.techniques.${step.technique}`);
    if (cooling === null || step.tempC === undefined) {
      return { title, hint, summary: title };
    }
    const temp = formatters.formatTemp(step.tempC);
    return { title, hint, summary: t('timer.steps.pour.cooledSummary', { weight, temp }) };
  }

  function describeWait(step: ScheduledStep): StepText {
    if (step.technique === 'coolKettle' && cooling !== null) {
      const weight = formatters.formatWeight(cooling.coolWaterG);
      const temp = formatters.formatTemp(cooling.tempC);
      return {
        title: t('timer.steps.coolKettle.title'),
        hint: t('timer.steps.coolKettle.hint', { weight, temp }),
        summary: t('timer.steps.coolKettle.summary', { temp }),
      };
    }
    const duration = formatters.formatSeconds(step.durationSec);
    if (step.valve === 'closed') {
      return {
        title: t('timer.steps.steep.title'),
        hint: t('timer.steps.steep.hint'),
        summary: t('timer.steps.steep.summary', { duration }),
      };
    }
    const earlierSteps = recipe.steps.slice(0, step.index);
    const lastPour = earlierSteps.filter(isPourStep).at(-1);
    const followsPour = lastPour === earlierSteps.at(-1);
    return {
      title: t(followsPour ? 'timer.steps.wait.titleAfterPour' : 'timer.steps.wait.title'),
      hint: t(lastPour?.kind === 'bloom' ? 'timer.steps.wait.bloomHint' : 'timer.steps.wait.hint'),
      summary: t('timer.steps.wait.summary', { duration }),
    };
  }

  /** A null `step` is the count-in. */
  function describeStep(step: ScheduledStep | null): StepText {
    if (step === null) {
      const title = t('timer.countIn.title');
      return { title, hint: t('timer.countIn.hint'), summary: title };
    }
    switch (step.kind) {
      case 'bloom':
      case 'pour':
        return describePour(step);
      case 'wait':
        return describeWait(step);
      default: {
        const key = step.kind === 'swirl' ? step.technique : (step.technique ?? step.kind);
        const title = t(`timer.steps.${key}.title`);
        return { title, hint: t(`timer.steps.${key}.hint`), summary: title };
      }
    }
  }

  /** A null `nextStep` is the end of the brew. */
  function summarizeNextStep(nextStep: ScheduledStep | null): string {
    return nextStep === null ? t('timer.done.title') : describeStep(nextStep).summary;
  }

  return { describeStep, summarizeNextStep };
}

export function getDoneHint(recipe: Recipe, t: TFunction): string {
  const lastTechnique = recipe.steps.at(-1)?.technique;
  if (lastTechnique === 'removeDripper' || lastTechnique === 'swirlServer') {
    return t('timer.done.serveHint');
  }
  return t(recipe.brewerId === 'carafe' ? 'timer.done.carafeHint' : 'timer.done.hint');
}
