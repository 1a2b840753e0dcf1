import fc from 'fast-check';

import { RECIPES } from '../../../src/content/recipes';
import { getBrewProgress, getBrewResult } from '../../../src/domain/brewProgress';
import {
  pauseActiveBrew,
  resumeActiveBrew,
  skipActiveStep,
  stopActiveBrew,
} from '../../../src/store/timer/brewThunks';
import { selectCurrentBrew } from '../../../src/store/timer/timerSelectors';
import { injectFault } from '../../fakes/faults';
import { advanceTime, launchStore } from '../launchStore';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 200 };

const COMMANDS = {
  pause: timer => timer.dispatch(pauseActiveBrew()),
  resume: timer => timer.dispatch(resumeActiveBrew()),
  skip: timer => timer.dispatch(skipActiveStep()),
  wait: (_timer, durationMs) => advanceTime(durationMs),
  suspend: (timer, durationMs) => timer.suspendApp(durationMs),
  relaunch: (timer, durationMs) => timer.relaunchApp(durationMs),
};

const FAULT_NAMES = ['rejects', 'hangs', 'takes effect late'];
const FAULT_DELAY_MS = 10_000;

const SERVICE_METHODS = [
  ['stepAlerts', 'scheduleAlerts'],
  ['stepAlerts', 'cancelAllAlerts'],
  ['stepAlerts', 'getPermissionStatus'],
  ['liveActivity', 'syncActivity'],
  ['liveActivity', 'endActivity'],
  ['stepFeedback', 'triggerHaptic'],
  ['stepFeedback', 'playChime'],
  ['stepFeedback', 'announceText'],
];

const recipeArbitrary = fc.constantFrom(...RECIPES);
const commandsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(COMMANDS)),
    // Multiples of 5 s land exactly on step boundaries.
    durationMs: fc.oneof(
      fc.nat(60_000),
      fc.nat(12).map(count => count * 5000),
    ),
  }),
  { maxLength: 20, size: 'max' },
);

/** The reference model counts elapsed time directly and knows nothing of epoch times. */
function createReferenceModel(recipe) {
  const boundariesMs = [0];
  recipe.steps.forEach(step => boundariesMs.push(boundariesMs.at(-1) + step.durationSec * 1000));
  let elapsedMs = -5000;
  let isPaused = false;
  const listUpcomingDelaysMs = () =>
    boundariesMs.map(boundaryMs => boundaryMs - elapsedMs).filter(delayMs => delayMs > 0);

  return {
    applyCommand({ name, durationMs }) {
      if (name === 'pause' || name === 'resume') {
        isPaused = name === 'pause';
      } else if (name === 'skip') {
        elapsedMs += listUpcomingDelaysMs()[0] ?? 0;
      } else if (!isPaused) {
        elapsedMs += durationMs;
      }
    },
    getStep() {
      const delaysMs = listUpcomingDelaysMs();
      return delaysMs.length === 0
        ? 'finished'
        : { index: recipe.steps.length - delaysMs.length, remainingMs: delaysMs[0] };
    },
    listAlertDelaysMs: () => (isPaused ? [] : listUpcomingDelaysMs()),
  };
}

function getTimerStep(timer) {
  const { brew, recipe } = selectCurrentBrew(timer.getState());
  const { step, stepRemainingMs } = getBrewProgress(brew, recipe, Date.now());
  return brew.state === 'finished'
    ? 'finished'
    : { index: step?.index ?? -1, remainingMs: stepRemainingMs };
}

function getActivityStep(timer) {
  const { timeline } = timer.services.liveActivity;
  if (timeline === null) {
    return 'finished';
  }
  const nowMs = timeline.pausedAtMs ?? Date.now();
  const index = timeline.steps.findLastIndex(step => step.startsAtMs <= nowMs);
  return { index, remainingMs: (timeline.steps[index]?.endsAtMs ?? timeline.startsAtMs) - nowMs };
}

/** Starts `recipe`, and calls `checkState` after each of `commands`. */
async function runCommands(timer, recipe, commands, checkState) {
  const model = createReferenceModel(recipe);
  await timer.startBrew(recipe.id);
  for (const [commandIndex, command] of commands.entries()) {
    await COMMANDS[command.name](timer, command.durationMs);
    model.applyCommand(command);
    checkState(model, commandIndex);
  }
}

it.each([
  { output: 'step', getActual: getTimerStep, getExpected: model => model.getStep() },
  { output: 'Live Activity', getActual: getActivityStep, getExpected: model => model.getStep() },
  {
    output: 'pending alerts',
    getActual: timer => timer.listAlertDelaysMs(),
    getExpected: model => model.listAlertDelaysMs(),
  },
])(
  'keeps the $output equal to the reference model after any commands',
  async ({ getActual, getExpected }) => {
    await fc.assert(
      fc.asyncProperty(recipeArbitrary, commandsArbitrary, async (recipe, commands) => {
        const timer = await launchStore();

        await runCommands(timer, recipe, commands, model =>
          expect(getActual(timer)).toEqual(getExpected(model)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);

it('gives no negative time when the clock is set back between any commands', async () => {
  await fc.assert(
    fc.asyncProperty(
      recipeArbitrary,
      commandsArbitrary,
      fc.nat(120_000),
      async (recipe, commands, offsetMs) => {
        const timer = await launchStore();

        await runCommands(timer, recipe, commands, () => {
          jest.setSystemTime(Date.now() - offsetMs);
          const { brew } = timer.getState().timer;
          const { stepRemainingMs, paceG } = getBrewProgress(brew, recipe, Date.now());
          expect(
            Math.min(stepRemainingMs, paceG, getBrewResult(brew, recipe).brewedSec),
          ).toBeGreaterThanOrEqual(0);
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

describe.each(SERVICE_METHODS)('a fault in %s.%s', (serviceName, methodName) => {
  function assertWithFault(checkTimer) {
    const faultArbitrary = fc.record({
      name: fc.constantFrom(...FAULT_NAMES),
      commandIndex: fc.nat(5),
    });
    const property = fc.asyncProperty(
      recipeArbitrary,
      commandsArbitrary,
      faultArbitrary,
      async (recipe, commands, fault) => {
        fc.pre(fault.commandIndex < commands.length);
        const timer = await launchStore();
        let expectedStep;
        await runCommands(timer, recipe, commands, (model, commandIndex) => {
          expectedStep = model.getStep();
          if (commandIndex === fault.commandIndex) {
            const method = timer.services[serviceName][methodName];
            injectFault([method], fault.name, { delayMs: FAULT_DELAY_MS });
          }
        });
        await checkTimer(timer, expectedStep);
      },
    );
    return fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
  }

  it('does not affect the step', async () => {
    await assertWithFault((timer, expectedStep) =>
      expect(getTimerStep(timer)).toEqual(expectedStep),
    );
  });

  it('leaves no alert or activity after a stop', async () => {
    await assertWithFault(async timer => {
      await timer.dispatch(stopActiveBrew());
      await advanceTime(FAULT_DELAY_MS);

      expect(timer.listAlertDelaysMs()).toEqual([]);
      expect(timer.services.liveActivity.timeline).toBeNull();
    });
  });
});
