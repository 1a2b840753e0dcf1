import type { NumberRange } from './limits';

export const BREWER_IDS = ['cone', 'wave', 'carafe', 'folding', 'switch'] as const;
export type BrewerId = (typeof BREWER_IDS)[number];

export const GRIND_SIZES = ['fine', 'mediumFine', 'medium', 'mediumCoarse', 'coarse'] as const;
export type GrindSize = (typeof GRIND_SIZES)[number];

export type RecipeStyle = 'classic' | 'modern';
export type ValvePosition = 'open' | 'closed';

/** What the user does during a step. It selects the step's color and chime. */
export type StepTone = 'pour' | 'wait' | 'action';

export interface PourStep {
  kind: 'bloom' | 'pour';
  durationSec: number;
  targetCumulativeG: number;
  technique: 'spiral' | 'slowSpiral' | 'fastSpiral' | 'center' | 'fastCenter' | 'pulse';
  /** Set only where the temperature changes. A preceding `coolKettle` wait prepares it. */
  tempC?: number;
}

export type RecipeStep =
  | PourStep
  | { kind: 'wait'; durationSec: number; technique?: 'steep' | 'coolKettle' }
  | { kind: 'swirl'; durationSec: number; technique: 'swirl' | 'stir' | 'swirlServer' }
  | { kind: 'switchOpen' | 'switchClose'; durationSec: number; technique?: undefined }
  | { kind: 'drawdown'; durationSec: number; technique?: 'removeDripper' };

export interface Recipe<Id extends string = string> {
  id: Id;
  brewerId: BrewerId;
  style: RecipeStyle;
  creditedTo: string;
  /** True where the weights differ from those that the author published. */
  isAdapted?: boolean;
  doseG: number;
  /** Hot water only; `iceG` is additional. */
  waterG: number;
  iceG?: number;
  /** Water that is still in the dripper when it is lifted early. */
  undrainedG?: number;
  tempC: number;
  /** The author's temperatures by roast level, where published. */
  roastTempsC?: { light: number; medium: number; dark: number };
  grind: GrindSize;
  totalSec: number;
  brewerSize: string;
  /** The estimated doses that fit `brewerSize` at the recipe's own ratio. */
  doseRangeG: NumberRange;
  filterShape?: 'cone' | 'wave';
  initialValve?: ValvePosition;
  steps: RecipeStep[];
}

export function isPourStep<Step extends RecipeStep>(step: Step): step is Step & PourStep {
  return step.kind === 'bloom' || step.kind === 'pour';
}

export function getStepTone(step: RecipeStep): StepTone {
  if (isPourStep(step)) {
    return 'pour';
  }
  const isResting = step.kind === 'wait' || step.kind === 'drawdown';
  const hasTask = step.technique === 'coolKettle' || step.technique === 'removeDripper';
  return isResting && !hasTask ? 'wait' : 'action';
}
