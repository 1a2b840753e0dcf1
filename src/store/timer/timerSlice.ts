import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ActiveBrew } from '../../domain/activeBrew';
import type { AlertPermissionStatus, AlertSchedule } from '../../services/types';
import { setEntry } from '../journal/journalSlice';

/** Only `brew` is persisted. It stays after the brew has ended, until it is logged or discarded. */
export interface TimerState {
  brew: ActiveBrew | null;
  alertSchedule: AlertSchedule;
  /** Asks the navigator to open Brew Timer. */
  isTimerRequested: boolean;
}

const initialState: TimerState = {
  brew: null,
  alertSchedule: { permissionStatus: 'undetermined', foregroundAudibleTimesMs: [] },
  isTimerRequested: false,
};

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    setBrew(state, action: PayloadAction<ActiveBrew>) {
      // The finish leads to Log Brew, whichever screen is open.
      if (action.payload.state === 'finished' && state.brew?.state !== 'finished') {
        state.isTimerRequested = true;
      }
      state.brew = action.payload;
    },
    discardBrew(state) {
      state.brew = null;
    },
    setAlertSchedule(state, action: PayloadAction<AlertSchedule>) {
      state.alertSchedule = action.payload;
    },
    setPermissionStatus(state, action: PayloadAction<AlertPermissionStatus>) {
      state.alertSchedule.permissionStatus = action.payload;
    },
    setTimerRequested(state, action: PayloadAction<boolean>) {
      state.isTimerRequested = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(setEntry, (state, { payload: entry }) => {
      if (entry.id === state.brew?.id) {
        state.brew = null;
      }
    });
  },
});

export const { setBrew, discardBrew, setAlertSchedule, setPermissionStatus, setTimerRequested } =
  timerSlice.actions;
