import { changeSettings } from '../../../src/store/settingsSlice';
import {
  pauseActiveBrew,
  resumeActiveBrew,
  skipActiveStep,
  stopActiveBrew,
} from '../../../src/store/timer/brewThunks';
import { SERVICE_TIMEOUT_MS } from '../../../src/store/timer/timelineQueue';
import { injectFault } from '../../fakes/faults';
import { normalizeSpaces } from '../../fixtures/localization';
import { advanceTime, launchStore } from '../launchStore';

/** Its steps start at 0, 10, 30, 60 and 80 s, and it ends at 85 s. */
const RECIPE_ID = 'folding-kurasu-early-cut';

let timer: Awaited<ReturnType<typeof launchStore>>;

function getLockScreen() {
  return {
    alerts: timer.services.stepAlerts.listPendingAlerts(),
    activity: timer.services.liveActivity.timeline,
  };
}

const EMPTY_LOCK_SCREEN = { alerts: [], activity: null };

beforeEach(async () => {
  timer = await launchStore();
  await timer.startBrew(RECIPE_ID);
});

it('schedules an alert at each step start and at the end', () => {
  expect(timer.listAlertDelaysMs()).toEqual([5000, 15_000, 35_000, 65_000, 85_000, 90_000]);
});

it('gives each alert the instruction, its duration and the next step', () => {
  const { title, body } = getLockScreen().alerts[0];

  expect([title, body].map(normalizeSpaces)).toEqual(['Pour to 40 g', '10 s · Next: Wait 20 s']);
});

it('cancels the alerts on pause', async () => {
  await timer.dispatch(pauseActiveBrew());

  expect(getLockScreen().alerts).toEqual([]);
});

it('marks the activity as paused', async () => {
  await timer.dispatch(pauseActiveBrew());

  expect(getLockScreen().activity.pausedAtMs).toBe(Date.now());
});

it('reschedules from the remaining time on resume', async () => {
  await advanceTime(25_000);
  await timer.dispatch(pauseActiveBrew());
  await advanceTime(60_000);

  await timer.dispatch(resumeActiveBrew());

  expect(timer.listAlertDelaysMs()).toEqual([10_000, 40_000, 60_000, 65_000]);
});

it('moves later alerts earlier by the skipped time', async () => {
  await advanceTime(25_000);

  await timer.dispatch(skipActiveStep());

  expect(timer.listAlertDelaysMs()).toEqual([30_000, 50_000, 55_000]);
});

it('clears the Lock Screen on stop', async () => {
  await timer.dispatch(stopActiveBrew());

  expect(getLockScreen()).toEqual(EMPTY_LOCK_SCREEN);
});

it('clears the Lock Screen when the time runs out', async () => {
  await advanceTime(90_000);

  expect(getLockScreen()).toEqual(EMPTY_LOCK_SCREEN);
});

it('does not cancel the last alert when the time runs out in the background', async () => {
  timer.services.stepAlerts.cancelAllAlerts.mockClear();
  timer.services.appLifecycle.setForeground(false);

  await advanceTime(100_000);

  expect(timer.services.stepAlerts.cancelAllAlerts).not.toHaveBeenCalled();
});

it('converts the alerts and the activity when the weight unit changes', async () => {
  await timer.dispatch(changeSettings({ weightUnit: 'oz' }));

  const { alerts, activity } = getLockScreen();
  expect([alerts[0].title, activity.steps[0].title].map(normalizeSpaces)).toEqual([
    'Pour to 1.4 oz',
    'Pour to 1.4 oz',
  ]);
});

it('translates the alerts and the activity when the language changes', async () => {
  await timer.dispatch(changeSettings({ locale: 'de' }));

  const { alerts, activity } = getLockScreen();
  expect([alerts.at(-1).title, activity.labels.done]).toEqual(['Fertig', 'Fertig']);
});

it('silences the alerts when step sounds are turned off', async () => {
  await timer.dispatch(changeSettings({ stepSound: 'off' }));

  expect(timer.services.stepAlerts.scheduleAlerts).toHaveBeenLastCalledWith(
    expect.objectContaining({ isSoundEnabled: false }),
  );
});

it('keeps the alerts of an unchanged timeline', async () => {
  timer.services.stepAlerts.scheduleAlerts.mockClear();

  await timer.dispatch(changeSettings({ theme: 'dark' }));
  await advanceTime(20_000);
  await timer.suspendApp(20_000);

  expect(timer.services.stepAlerts.scheduleAlerts).not.toHaveBeenCalled();
});

it('refreshes the activity at each step change', async () => {
  timer.services.liveActivity.syncActivity.mockClear();

  await advanceTime(35_000);

  expect(timer.services.liveActivity.syncActivity).toHaveBeenCalledTimes(3);
});

it('schedules the alerts on return from granting the permission', async () => {
  timer.services.stepAlerts.permissionStatus = 'denied';
  await timer.startBrew(RECIPE_ID);

  timer.services.stepAlerts.permissionStatus = 'granted';
  await timer.suspendApp(70_000);

  expect(timer.listAlertDelaysMs()).toEqual([15_000, 20_000]);
});

it('clears an orphaned Lock Screen at launch', async () => {
  timer.services.storage.values.clear();

  await timer.relaunchApp();

  expect(getLockScreen()).toEqual(EMPTY_LOCK_SCREEN);
});

it.each([SERVICE_TIMEOUT_MS / 2, SERVICE_TIMEOUT_MS * 3])(
  'clears the Lock Screen after a stop during calls that take %d ms',
  async delayMs => {
    injectFault([timer.services.stepAlerts.scheduleAlerts], 'takes effect late', { delayMs });
    injectFault([timer.services.liveActivity.syncActivity], 'takes effect late', { delayMs });
    await timer.dispatch(skipActiveStep());

    await timer.dispatch(stopActiveBrew());
    await advanceTime(delayMs);

    expect(getLockScreen()).toEqual(EMPTY_LOCK_SCREEN);
  },
);

it('retries a removal that rejects', async () => {
  timer.services.stepAlerts.cancelAllAlerts.mockRejectedValueOnce(new Error('Service unavailable'));
  timer.services.liveActivity.endActivity.mockRejectedValueOnce(new Error('Service unavailable'));

  await timer.dispatch(stopActiveBrew());

  expect(getLockScreen()).toEqual(EMPTY_LOCK_SCREEN);
});

it('stops retrying a removal that always rejects', async () => {
  const { cancelAllAlerts } = timer.services.stepAlerts;
  cancelAllAlerts.mockClear().mockRejectedValue(new Error('Service unavailable'));

  await timer.dispatch(stopActiveBrew());
  await advanceTime(60_000);

  expect(cancelAllAlerts).toHaveBeenCalledTimes(3);
});
