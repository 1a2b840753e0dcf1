import type { Chime } from './brewTimeline';
import { isPourStep, type Recipe, type RecipeStep, type ValvePosition } from './recipe';

const ROOM_TEMP_C = 20;

/** A recipe step with everything that follows from the steps before it. */
export type ScheduledStep = RecipeStep & {
  index: number;
  startMs: number;
  endMs: number;
  /** The weight on the scale when the step starts and ends. */
  startG: number;
  targetG: number;
  /** Null for a brewer without a switch. */
  valve: ValvePosition | null;
};

const VALVE_BY_STEP_KIND: Partial<Record<RecipeStep['kind'], ValvePosition>> = {
  switchOpen: 'open',
  switchClose: 'closed',
};

export function listScheduledSteps(recipe: Recipe): ScheduledStep[] {
  const scheduledSteps: ScheduledStep[] = [];
  for (const [index, step] of recipe.steps.entries()) {
    const previousStep = scheduledSteps.at(-1);
    const startMs = previousStep?.endMs ?? 0;
    const startG = previousStep?.targetG ?? 0;
    scheduledSteps.push({
      ...step,
      index,
      startMs,
      endMs: startMs + step.durationSec * 1000,
      startG,
      targetG: isPourStep(step) ? step.targetCumulativeG : startG,
      valve: VALVE_BY_STEP_KIND[step.kind] ?? previousStep?.valve ?? recipe.initialValve ?? null,
    });
  }
  return scheduledSteps;
}

export function getStepChime(step: RecipeStep): Chime {
  return isPourStep(step) ? 'pour' : 'stop';
}

interface KettleCooling {
  coolWaterG: number;
  tempC: number;
}

/**
 * The room-temperature water that brings the kettle down to the recipe's second temperature,
 * given that the kettle held `recipe.waterG` at the start. Null where no cooling is needed.
 */
export function getKettleCooling(recipe: Recipe): KettleCooling | null {
  for (const step of listScheduledSteps(recipe)) {
    if (isPourStep(step) && step.tempC !== undefined && step.tempC < recipe.tempC) {
      const kettleWaterG = recipe.waterG - step.startG;
      const coolWaterG = (kettleWaterG * (recipe.tempC - step.tempC)) / (step.tempC - ROOM_TEMP_C);
      return { coolWaterG: Math.round(coolWaterG), tempC: step.tempC };
    }
  }
  return null;
}
