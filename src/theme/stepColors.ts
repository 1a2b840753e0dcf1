import type { StepTone } from '../domain/recipe';
import type { ColorRole } from './colors';

export type TimerTone = StepTone | 'countIn' | 'paused';

export const STEP_COLORS: Record<TimerTone, { container: ColorRole; indicator: ColorRole }> = {
  pour: { container: 'accentContainer', indicator: 'accent' },
  wait: { container: 'tertiaryContainer', indicator: 'tertiary' },
  action: { container: 'secondaryContainer', indicator: 'primary' },
  countIn: { container: 'background', indicator: 'primary' },
  paused: { container: 'background', indicator: 'outline' },
};
