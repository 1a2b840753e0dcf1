import notifee, { type Event, EventType } from '@notifee/react-native';
import { Linking } from 'react-native';

import type { RemoveListener } from '../../types';
import nativeResources from '../nativeResources.json';

const pressListeners = new Set<() => void>();

function notifyPressListeners(): void {
  pressListeners.forEach(listener => listener());
}

async function handleAlertEvent({ type }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    notifyPressListeners();
  }
}

/**
 * Subscribes to taps on an alert and on the Live Activity. Call it once, when the bundle loads:
 * Android delivers alert events to the background handler without mounting the app.
 */
export function registerPressHandlers(): void {
  notifee.onBackgroundEvent(handleAlertEvent);
  notifee.onForegroundEvent(handleAlertEvent);
  Linking.addEventListener('url', ({ url }) => {
    if (url === nativeResources.activityUrl) {
      notifyPressListeners();
    }
  });
}

export function addPressListener(listener: () => void): RemoveListener {
  pressListeners.add(listener);
  return () => {
    pressListeners.delete(listener);
  };
}
