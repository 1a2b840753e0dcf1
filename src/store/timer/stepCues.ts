import { getOriginMs } from '../../domain/activeBrew';
import { getBrewProgress } from '../../domain/brewProgress';
import type { Chime } from '../../domain/brewTimeline';
import { getStepChime } from '../../domain/schedule';
import { createStepDescriber } from '../../i18n/stepText';
import { ignoreFailure } from '../../services/asyncCalls';
import { selectFormatters, selectTranslate } from '../localeSelectors';
import type { EffectContext, RootState } from '../types';
import { selectCurrentBrew } from './timerSelectors';

/** The haptic, sound and announcement at the start of a step or at the end of the brew. */
interface StepCue {
  id: string;
  atMs: number;
  chime: Chime;
  spokenText: string;
}

/** The most recent cue. Null during the count-in and for a paused or stopped brew. */
export function getCurrentCue(state: RootState, nowMs: number): StepCue | null {
  const currentBrew = selectCurrentBrew(state);
  if (currentBrew === null) {
    return null;
  }
  const { brew, recipe } = currentBrew;
  const t = selectTranslate(state);
  if (brew.state === 'finished' && brew.endedAt !== null) {
    return {
      id: `${brew.id}:done`,
      atMs: brew.endedAt,
      chime: 'done',
      spokenText: t('timer.done.title'),
    };
  }
  const { step } = getBrewProgress(brew, recipe, nowMs);
  if (brew.state !== 'running' || step === null) {
    return null;
  }
  const formatters = selectFormatters(state);
  const spokenFormatters = { ...formatters, formatWeight: formatters.formatSpokenWeight };
  const { title, hint } = createStepDescriber(recipe, t, spokenFormatters).describeStep(step);
  return {
    id: `${brew.id}:${step.index}`,
    atMs: getOriginMs(brew) + step.startMs,
    chime: getStepChime(step),
    spokenText: step.technique === 'coolKettle' ? `${title}. ${hint}` : title,
  };
}

export function playCue(cue: StepCue, { getState, services }: EffectContext): void {
  const state = getState();
  const { stepFeedback } = services;
  // The finish cancels the alerts, which also cuts off the sound of the last one.
  const hasAudibleAlert =
    cue.chime !== 'done' && state.timer.alertSchedule.foregroundAudibleTimesMs.includes(cue.atMs);

  void ignoreFailure(() => stepFeedback.triggerHaptic());
  void ignoreFailure(() => stepFeedback.announceText(cue.spokenText));
  if (state.settings.stepSound === 'voice') {
    void ignoreFailure(() =>
      stepFeedback.speakText(cue.spokenText, selectFormatters(state).languageTag),
    );
  } else if (state.settings.stepSound === 'chime' && !hasAudibleAlert) {
    void ignoreFailure(() => stepFeedback.playChime(cue.chime));
  }
}
