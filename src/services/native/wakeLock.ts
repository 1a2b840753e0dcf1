import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '../types';

export const wakeLock: WakeLock = {
  acquireLock: async () => activateKeepAwake(),
  releaseLock: async () => deactivateKeepAwake(),
};
