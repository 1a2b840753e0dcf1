import { useTranslation } from 'react-i18next';

import type { BrewProgress } from '../domain/brewProgress';
import { getStepTone } from '../domain/recipe';
import { formatDuration } from '../i18n/formatters';
import { createStepDescriber } from '../i18n/stepText';
import type { CurrentBrew } from '../store/timer/timerSelectors';
import type { TimerTone } from '../theme';
import { useBrewProgress } from './useBrewProgress';
import { useFormatters } from './useFormatters';

export interface StepDisplay {
  progress: BrewProgress;
  tone: TimerTone;
  title: string;
  hint: string;
  countdown: string;
  nextStepText: string;
}

/** What Brew Timer and Home show for a brew in progress at this second. */
export function useStepDisplay(currentBrew: CurrentBrew): StepDisplay {
  const { t } = useTranslation();
  const describer = createStepDescriber(currentBrew.recipe, t, useFormatters());
  const progress = useBrewProgress(currentBrew);
  const { title, hint } = describer.describeStep(progress.step);
  const remainingSec = progress.stepRemainingMs / 1000;
  const display: StepDisplay = {
    progress,
    tone: progress.step === null ? 'countIn' : getStepTone(progress.step),
    title,
    hint,
    countdown: progress.step === null ? String(remainingSec) : formatDuration(remainingSec),
    nextStepText: describer.summarizeNextStep(progress.nextStep),
  };
  if (currentBrew.brew.state === 'paused') {
    return { ...display, tone: 'paused', title: t('timer.paused'), hint: title };
  }
  return display;
}
