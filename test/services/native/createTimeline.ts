import type { BrewTimeline } from '../../../src/domain/brewTimeline';

const BREW_START_MS = Date.UTC(2026, 0, 24, 7, 42);

const STEP_RANGES_SEC = [
  [0, 45],
  [45, 70],
  [70, 90],
  [90, 110],
  [110, 180],
];

/** The epoch time at which the brew is `elapsedSec` old. */
export function getBrewTimeMs(elapsedSec: number) {
  return BREW_START_MS + elapsedSec * 1000;
}

/** Five pours of 50 g after a count-in of 5 s. */
export function createTimeline(
  overrides: Partial<BrewTimeline> = {},
  stepRangesSec = STEP_RANGES_SEC,
): BrewTimeline {
  const steps = stepRangesSec.map(([startSec, endSec], index) => ({
    startsAtMs: getBrewTimeMs(startSec),
    endsAtMs: getBrewTimeMs(endSec),
    title: `Pour to ${(index + 1) * 50} g`,
    body: `${endSec - startSec} s`,
    targetText: `${(index + 1) * 50} g`,
    barLabel: `${(index + 1) * 50}`,
    tone: 'pour' as const,
    chime: 'pour' as const,
  }));
  return {
    brewId: 'brew-1',
    recipeName: 'Five pours',
    countInStartsAtMs: getBrewTimeMs(-5),
    startsAtMs: BREW_START_MS,
    endsAtMs: steps[steps.length - 1].endsAtMs,
    pausedAtMs: null,
    isSoundEnabled: true,
    steps,
    labels: {
      countIn: 'Get ready',
      countInBody: 'Zero the scale',
      paused: 'Paused',
      done: 'Done',
      doneBody: 'Enjoy your coffee',
      remaining: 'left',
      channelNames: { pour: 'Pour', stop: 'Stop pouring', done: 'Brew done', silent: 'Progress' },
    },
    ...overrides,
  };
}
