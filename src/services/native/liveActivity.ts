import type { LiveActivity } from '../types';
import { buildActivityPayload } from './activityPayload';
import type { Spec } from './specs/NativeLiveActivity';

export function createLiveActivity(nativeModule: Spec): LiveActivity {
  return {
    syncActivity: timeline =>
      nativeModule.syncActivity(JSON.stringify(buildActivityPayload(timeline, Date.now()))),
    endActivity: () => nativeModule.endActivity(),
  };
}
