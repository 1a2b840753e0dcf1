import { changeSettings } from '../../../src/store/settingsSlice';
import {
  pauseActiveBrew,
  resumeActiveBrew,
  skipActiveStep,
} from '../../../src/store/timer/brewThunks';
import { advanceTime, launchStore } from '../launchStore';

const BREW_DURATION_MS = 185_000;

let timer: Awaited<ReturnType<typeof launchStore>>;

function listChimes() {
  return timer.services.stepFeedback.playChime.mock.calls.flat();
}

beforeEach(async () => {
  timer = await launchStore();
  await timer.startBrew();
});

it('gives one haptic per step and one at the end', async () => {
  await advanceTime(BREW_DURATION_MS);

  expect(timer.services.stepFeedback.triggerHaptic).toHaveBeenCalledTimes(13);
});

it('plays one chime to pour and another to stop', async () => {
  await advanceTime(50_000);

  expect(listChimes()).toEqual(['pour', 'stop', 'stop', 'pour']);
});

it('plays the done chime at the end', async () => {
  await advanceTime(BREW_DURATION_MS);

  expect(listChimes().at(-1)).toBe('done');
});

it('announces the step to the screen reader', async () => {
  await advanceTime(5000);

  expect(timer.services.stepFeedback.announceText).toHaveBeenCalledWith('Pour to 50 grams');
});

it('speaks the step instead of a chime with the voice setting', async () => {
  await timer.dispatch(changeSettings({ stepSound: 'voice' }));

  await advanceTime(5000);

  expect(timer.services.stepFeedback.speakText).toHaveBeenCalledWith('Pour to 50 grams', 'en-US');
  expect(listChimes()).toEqual([]);
});

it('makes no sound with step sounds off', async () => {
  await timer.dispatch(changeSettings({ stepSound: 'off' }));

  await advanceTime(BREW_DURATION_MS);

  expect(timer.services.stepFeedback.speakText).not.toHaveBeenCalled();
  expect(listChimes()).toEqual([]);
});

it('cues the step that a skip starts', async () => {
  await timer.dispatch(skipActiveStep());

  expect(listChimes()).toEqual(['pour']);
});

it('does not repeat a cue on resume', async () => {
  await advanceTime(5000);

  await timer.dispatch(pauseActiveBrew());
  await timer.dispatch(resumeActiveBrew());

  expect(listChimes()).toEqual(['pour']);
});

it('does not replay a cue that fell in the background', async () => {
  await timer.suspendApp(50_500);

  expect(listChimes()).toEqual([]);
});

it('does not replay cues after timer callbacks were delayed', async () => {
  jest.setSystemTime(Date.now() + 115_000);

  await advanceTime(5000);

  expect(listChimes()).toEqual([]);
});

it('cues the next boundary after a suspension', async () => {
  await timer.suspendApp(45_000);

  await advanceTime(5000);

  expect(listChimes()).toEqual(['pour']);
});

it('chimes only for a boundary whose alert is not audible in the foreground', async () => {
  timer.services.stepAlerts.soundsInForeground = true;
  await timer.dispatch(skipActiveStep());

  await advanceTime(50_000);

  expect(listChimes()).toEqual(['pour']);
});

it('leaves only the once-a-minute timeout after the brew', async () => {
  await advanceTime(BREW_DURATION_MS + 1000);

  expect(jest.getTimerCount()).toBe(1);
});
