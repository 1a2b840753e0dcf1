import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { i18n } from '../i18n/i18n';
import { resolveLanguage } from '../i18n/language';
import { STORAGE_TIMEOUT_MS, withTimeout } from '../services/asyncCalls';
import type { AppServices } from '../services/types';
import { startAnalyticsTracking } from './analyticsTracking';
import { setSettingsWriteFailed } from './deviceSlice';
import { startDeviceTracking } from './deviceTracking';
import { loadJournal } from './journal/journalThunks';
import { readStoredSlices } from './persistence';
import { createRootReducer } from './rootReducer';
import { startSettingsEffects } from './settingsEffects';
import { changeSettings } from './settingsSlice';
import { startBrewRecovery } from './timer/brewRecovery';
import { dropLoggedBrew } from './timer/brewThunks';
import { startLockScreenSync } from './timer/lockScreenSync';
import { startStepClock } from './timer/stepClock';
import type { AppDispatch, EffectContext, RootState } from './types';

export interface RunningApp {
  store: Store<RootState> & { dispatch: AppDispatch };
  stopApp(): void;
}

/** redux-persist writes from a timer, and Android stops timers in the background. */
function flushOnChange({ startListening }: EffectContext, persistor: Persistor): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.timer.brew !== previousState.timer.brew || changeSettings.match(action),
    effect: () => void persistor.flush(),
  });
}

/** Creates the store from storage and starts its side effects. Rejects if storage is unreadable. */
export async function startApp(services: AppServices): Promise<RunningApp> {
  // A launch error is shown in the device's language, because the stored one is unknown.
  void i18n.changeLanguage(resolveLanguage('system', services.deviceInfo.getLocale().languageTags));
  const storedSlices = await withTimeout(readStoredSlices(services.storage), STORAGE_TIMEOUT_MS);
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  const store: RunningApp['store'] = configureStore({
    reducer: createRootReducer(services.storage, storedSlices, hasFailed =>
      store.dispatch(setSettingsWriteFailed(hasFailed)),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse the whole journal on every action.
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(listeners.middleware),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor));
  });
  await store.dispatch(dropLoggedBrew());

  const context: EffectContext = {
    getState: store.getState,
    dispatch: store.dispatch,
    startListening: listeners.startListening,
    services,
  };
  flushOnChange(context, persistor);
  // Each effect relies on the state that the ones before it have set.
  const stopDeviceTracking = startDeviceTracking(context);
  startSettingsEffects(context);
  startAnalyticsTracking(context);
  const stopBrewRecovery = startBrewRecovery(context);
  const stopLockScreenSync = startLockScreenSync(context);
  const stopStepClock = startStepClock(context);
  void store.dispatch(loadJournal());

  return {
    store,
    stopApp() {
      listeners.clearListeners();
      stopDeviceTracking();
      stopBrewRecovery();
      stopLockScreenSync();
      stopStepClock();
    },
  };
}
