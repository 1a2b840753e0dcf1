import { isPourStep, type Recipe } from './recipe';
import { listScheduledSteps, type ScheduledStep } from './schedule';

/** The share of the water in the dripper that drains during `step`. For illustration only. */
function getDrainedShare(step: ScheduledStep): number {
  if (step.valve === 'closed') {
    return 0;
  }
  if (step.kind === 'drawdown') {
    return 1;
  }
  const drainTimeSec = isPourStep(step) ? 80 : 40;
  return Math.min(1, step.durationSec / drainTimeSec);
}

/** Keyframes for the brewer artwork: the level (0 to 1) of each vessel at each step boundary. */
export function getBrewerLevels(recipe: Recipe) {
  const timesMs = [0];
  const serverLevels = [0];
  const dripperWeightsG = [0];
  let drainedG = 0;
  for (const step of listScheduledSteps(recipe)) {
    drainedG += (step.targetG - drainedG) * getDrainedShare(step);
    timesMs.push(step.endMs);
    serverLevels.push(drainedG / recipe.waterG);
    dripperWeightsG.push(step.targetG - drainedG);
  }
  const maxDripperG = Math.max(...dripperWeightsG);
  return {
    timesMs,
    serverLevels,
    dripperLevels: dripperWeightsG.map(weightG => weightG / maxDripperG),
  };
}
