import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { Settings } from '../domain/settings';
import type { KeyValueStorage } from '../services/types';
import { deviceSlice } from './deviceSlice';
import { journalSlice } from './journal/journalSlice';
import { createPersistConfig, type StoredSlices } from './persistence';
import { settingsSlice } from './settingsSlice';
import { timerSlice, type TimerState } from './timer/timerSlice';

export function createRootReducer(
  storage: KeyValueStorage,
  storedSlices: StoredSlices,
  onSettingsWrite: (hasFailed: boolean) => void,
) {
  const settingsConfig = createPersistConfig<Settings>(
    storage,
    storedSlices.settings,
    onSettingsWrite,
  );
  const timerConfig = createPersistConfig<TimerState>(storage, storedSlices.activeBrew);
  return combineReducers({
    settings: persistReducer(settingsConfig, settingsSlice.reducer),
    timer: persistReducer({ ...timerConfig, whitelist: ['brew'] }, timerSlice.reducer),
    journal: journalSlice.reducer,
    device: deviceSlice.reducer,
  });
}
