import { createLiveActivity } from '../../../src/services/native/liveActivity';
import { createTimeline, getBrewTimeMs } from './createTimeline';

const nativeModule = { syncActivity: jest.fn(), endActivity: jest.fn() };
const liveActivity = createLiveActivity(nativeModule);

async function sendPayloadAt(elapsedSec: number, timeline = createTimeline()) {
  jest.useFakeTimers({ now: getBrewTimeMs(elapsedSec) });
  await liveActivity.syncActivity(timeline);
  return JSON.parse(nativeModule.syncActivity.mock.lastCall[0]);
}

describe('the Live Activity adapter', () => {
  it('identifies the activity by the id of the brew', async () => {
    expect((await sendPayloadAt(-5)).brewId).toBe('brew-1');
  });

  it('sends only the step fields that the activity draws', async () => {
    const { timeline } = await sendPayloadAt(-5);

    expect(timeline.steps[1]).toEqual({
      startsAtMs: getBrewTimeMs(45),
      endsAtMs: getBrewTimeMs(70),
      title: 'Pour to 100 g',
      targetText: '100 g',
      barLabel: '100',
      tone: 'pour',
    });
  });

  it('includes past steps, whose bars stay on the card', async () => {
    expect((await sendPayloadAt(120)).timeline.steps).toHaveLength(5);
  });

  it('sends the time of a pause', async () => {
    const { timeline } = await sendPayloadAt(60, createTimeline({ pausedAtMs: getBrewTimeMs(50) }));

    expect(timeline.pausedAtMs).toBe(getBrewTimeMs(50));
  });

  it('sends a different payload when an unchanged timeline is refreshed', async () => {
    expect(await sendPayloadAt(45)).not.toEqual(await sendPayloadAt(70));
  });

  it('ends the activity through the native module', async () => {
    await liveActivity.endActivity();

    expect(nativeModule.endActivity).toHaveBeenCalledTimes(1);
  });
});
