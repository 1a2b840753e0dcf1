import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toLocalDate } from '../domain/localDate';
import type { DeviceLocale } from '../services/types';

/** What the app last observed about the phone. `startApp` fills it before the first render. */
interface DeviceState {
  locale: DeviceLocale;
  isForeground: boolean;
  today: string;
  hour: number;
  hasSettingsWriteFailed: boolean;
}

const initialState: DeviceState = {
  locale: { languageTags: [], regionCode: '', uses24HourClock: true },
  isForeground: false,
  today: toLocalDate(0),
  hour: 0,
  hasSettingsWriteFailed: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setDeviceLocale(state, action: PayloadAction<DeviceLocale>) {
      state.locale = action.payload;
    },
    setForeground(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    setClock(state, { payload: nowMs }: PayloadAction<number>) {
      state.today = toLocalDate(nowMs);
      state.hour = new Date(nowMs).getHours();
    },
    setSettingsWriteFailed(state, action: PayloadAction<boolean>) {
      state.hasSettingsWriteFailed = action.payload;
    },
  },
});

export const { setDeviceLocale, setForeground, setClock, setSettingsWriteFailed } =
  deviceSlice.actions;
