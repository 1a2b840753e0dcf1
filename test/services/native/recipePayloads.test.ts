import { RECIPES } from '../../../src/content/recipes';
import { getBrewProgress } from '../../../src/domain/brewProgress';
import { pauseBrew, startBrew } from '../../../src/domain/brewTransitions';
import { DOSE_RANGE_G, RATIO_RANGE } from '../../../src/domain/limits';
import { getDefaultParameters, scaleRecipe } from '../../../src/domain/scaling';
import { LANGUAGES } from '../../../src/domain/settings';
import { createFormatters } from '../../../src/i18n/formatters';
import { i18n } from '../../../src/i18n/i18n';
import { buildActivityPayload } from '../../../src/services/native/activityPayload';
import { androidAlerts } from '../../../src/services/native/alerts/androidAlerts';
import { iosAlerts } from '../../../src/services/native/alerts/iosAlerts';
import { buildBrewTimeline } from '../../../src/store/timer/buildBrewTimeline';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('./alerts/fakeNotifee').loadNotifee('android'),
);
jest.mock('react-native-haptic-feedback', () => ({
  getSystemHapticStatus: async () => ({ ringerMode: 'normal' }),
}));

const MAX_PAYLOAD_BYTES = 4096;
const BREW_ID = '3f2b8c1e-5d4a-4b6f-9c7e-0a1b2c3d4e5f';
const TAP_TIME_MS = Date.UTC(2026, 0, 24, 7, 42, 0, 350);
const UNIT_SYSTEMS = [
  { weightUnit: 'g', tempUnit: 'C' },
  { weightUnit: 'oz', tempUnit: 'F' },
] as const;

/** The largest brew has the longest weights. */
function startLargestBrew(bundledRecipe) {
  const parameters = {
    ...getDefaultParameters(bundledRecipe),
    doseG: DOSE_RANGE_G.max,
    ratio: RATIO_RANGE.max,
  };
  return {
    brew: startBrew({ id: BREW_ID, recipeId: bundledRecipe.id, parameters }, TAP_TIME_MS),
    recipe: scaleRecipe(bundledRecipe, parameters),
  };
}

function buildTimeline(brew, recipe, language = 'en', units = UNIT_SYSTEMS[0]) {
  const t = i18n.getFixedT(language);
  const formatters = createFormatters({
    t,
    languageTag: language,
    uses24HourClock: true,
    ...units,
  });
  return buildBrewTimeline({ brew, recipe, t, formatters, isSoundEnabled: true });
}

describe.each(RECIPES)('$id', bundledRecipe => {
  const { brew, recipe } = startLargestBrew(bundledRecipe);
  const timeline = buildTimeline(brew, recipe);

  it('has an activity payload under 4 KB in every language and unit system', () => {
    const pausedBrew = pauseBrew(brew, TAP_TIME_MS);

    const sizesInBytes = LANGUAGES.flatMap(language =>
      UNIT_SYSTEMS.map(units => {
        const payload = buildActivityPayload(
          buildTimeline(pausedBrew, recipe, language, units),
          TAP_TIME_MS,
        );
        return Buffer.byteLength(JSON.stringify(payload));
      }),
    );

    expect(Math.max(...sizesInBytes)).toBeLessThan(MAX_PAYLOAD_BYTES);
  });

  it('gives the step and countdown of the timer at 40 s from the payload sent at the start', () => {
    const { steps } = buildActivityPayload(timeline, TAP_TIME_MS).timeline;
    const nowMs = brew.startedAt + 40_000;

    // The Lock Screen shows the last row whose start time has passed.
    const visibleIndex = steps.findLastIndex(step => step.startsAtMs <= nowMs);

    const expected = getBrewProgress(brew, recipe, nowMs);
    expect(visibleIndex).toBe(expected.step.index);
    expect(steps[visibleIndex].endsAtMs - nowMs).toBe(expected.stepRemainingMs);
    expect(parseInt(steps[visibleIndex].targetText)).toBe(expected.step.targetG);
  });

  it.each([
    ['iOS', iosAlerts],
    ['Android', androidAlerts],
  ])('plans no %s alert in the past around any step boundary', async (_name, platform) => {
    const sampleTimesMs = timeline.steps.flatMap(({ startsAtMs }) => [
      startsAtMs - 1,
      startsAtMs,
      startsAtMs + 1,
    ]);

    for (const nowMs of sampleTimesMs) {
      jest.useFakeTimers({ now: nowMs });
      const { alerts } = await platform.planAlerts(timeline);

      expect(alerts).not.toHaveLength(0);
      expect(Math.min(...alerts.map(({ trigger }) => trigger.timestamp))).toBeGreaterThan(nowMs);
    }
  });
});
