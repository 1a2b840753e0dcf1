import { getRecipe, type RecipeId } from '../../src/content/recipes';
import { getDefaultParameters } from '../../src/domain/scaling';
import { startApp } from '../../src/store/startApp';
import { startNewBrew } from '../../src/store/timer/brewThunks';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { LAUNCH_TIME_MS } from '../fixtures/clock';

export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** Runs the store and its side effects without any screen, which makes whole brews fast to test. */
export async function launchStore(configureServices?: (services: FakeServices) => void) {
  jest.useFakeTimers({ now: LAUNCH_TIME_MS });
  const services = createFakeServices();
  configureServices?.(services);
  let app = await startApp(services);

  async function dispatch(action) {
    void app.store.dispatch(action);
    await advanceTime(0);
  }

  return {
    services,
    dispatch,
    getState: () => app.store.getState(),

    /** The first step starts 5 s later. */
    startBrew: (recipeId: RecipeId = 'cone-hoffmann-one-cup') =>
      dispatch(startNewBrew(recipeId, getDefaultParameters(getRecipe(recipeId)))),

    /** The time from now to each pending alert. */
    listAlertDelaysMs: () =>
      services.stepAlerts.listPendingAlerts().map(alert => alert.atMs - Date.now()),

    async suspendApp(durationMs: number) {
      services.appLifecycle.setForeground(false);
      jest.setSystemTime(Date.now() + durationMs);
      services.appLifecycle.setForeground(true);
      await advanceTime(0);
    },

    async relaunchApp(downtimeMs = 0) {
      const relaunchTimeMs = Date.now() + downtimeMs;
      app.stopApp();
      jest.clearAllTimers();
      jest.setSystemTime(relaunchTimeMs);
      app = await startApp(services);
      await advanceTime(0);
    },
  };
}
