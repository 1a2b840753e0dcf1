import type { BrewTimeline } from '../../src/domain/brewTimeline';

export function createFakeLiveActivity() {
  const liveActivity = {
    /** Null while no activity is shown. */
    timeline: null as BrewTimeline | null,
    syncActivity: jest.fn(async (timeline: BrewTimeline) => {
      liveActivity.timeline = timeline;
    }),
    endActivity: jest.fn(async () => {
      liveActivity.timeline = null;
    }),
  };
  return liveActivity;
}
