import { setClock, setDeviceLocale, setForeground } from './deviceSlice';
import type { EffectContext, StopEffect } from './types';

const MINUTE_MS = 60_000;

/** Keeps the device slice current. The date and hour are read once a minute in the foreground. */
export function startDeviceTracking({ dispatch, services }: EffectContext): StopEffect {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function trackClock(isForeground: boolean): void {
    clearTimeout(timeoutId);
    const nowMs = Date.now();
    dispatch(setClock(nowMs));
    if (isForeground) {
      timeoutId = setTimeout(() => trackClock(true), MINUTE_MS - (nowMs % MINUTE_MS));
    }
  }

  function readDevice(isForeground: boolean): void {
    dispatch(setDeviceLocale(services.deviceInfo.getLocale()));
    trackClock(isForeground);
    dispatch(setForeground(isForeground));
  }

  readDevice(services.appLifecycle.isForeground());
  const removeListener = services.appLifecycle.addForegroundListener(readDevice);
  return () => {
    removeListener();
    clearTimeout(timeoutId);
  };
}
