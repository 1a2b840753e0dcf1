import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '../App';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { LAUNCH_TIME_MS } from './fixtures/clock';
import { buildStoredValues, type StoredData } from './fixtures/storedValues';

/** Runs timers and promises for `durationMs`, as an app in the foreground does. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

async function launchApp(services: FakeServices, onCommit: () => void) {
  render(
    <Profiler id="App" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime(0);
}

export interface RenderOptions extends StoredData {
  nowMs?: number;
  /** Changes the fakes before the launch. */
  configureServices?(services: FakeServices): void;
}

/** Launches the whole app on fake services and a fake clock. */
export async function renderApp({
  nowMs = LAUNCH_TIME_MS,
  configureServices,
  ...storedData
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: nowMs });
  const services = createFakeServices(buildStoredValues(storedData));
  configureServices?.(services);
  const onCommit = jest.fn();
  await launchApp(services, onCommit);

  return {
    services,
    onCommit,

    /** Kills the app, lets `downtimeMs` pass and launches it again. */
    async relaunchApp(downtimeMs = 0) {
      screen.unmount();
      await advanceTime(0);
      jest.setSystemTime(Date.now() + downtimeMs);
      await launchApp(services, onCommit);
    },

    /** Locks the phone for `durationMs`: the clock moves, but no timer runs. */
    async suspendApp(durationMs: number) {
      await act(async () => services.appLifecycle.setForeground(false));
      jest.setSystemTime(Date.now() + durationMs);
      await act(async () => services.appLifecycle.setForeground(true));
      await advanceTime(0);
    },
  };
}
