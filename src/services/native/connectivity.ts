import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // By default the library polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => (await NetInfo.fetch()).isConnected === true,
  };
}
