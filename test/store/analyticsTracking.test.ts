import {
  ANALYTICS_QUEUE_KEY,
  NETWORK_TIMEOUT_MS,
} from '../../src/services/analytics/analyticsQueue';
import { backUpJournal } from '../../src/store/journal/journalTaskThunks';
import { saveEntry } from '../../src/store/journal/journalThunks';
import { changeSettings } from '../../src/store/settingsSlice';
import { stopActiveBrew } from '../../src/store/timer/brewThunks';
import { discardBrew, setBrew } from '../../src/store/timer/timerSlice';
import { injectFault, LATE_DELAY_MS } from '../fakes/faults';
import { createNumberedEntries, editNotes } from '../fixtures/backups';
import { createEntry } from '../fixtures/entries';
import { launchJournal } from './launchJournal';
import { advanceTime } from './launchStore';

const ENTRY_EVENT = { name: 'entryAdded', properties: { brewerId: 'cone', source: 'timer' } };
const DISABLE_ACTION = changeSettings({ analyticsEnabled: false });

function launchWithoutSink() {
  return launchJournal({}, services => (services.analyticsSink = null));
}

function listSentEvents({ analyticsSink }) {
  return analyticsSink.sendEvents.mock.calls.flatMap(([events]) => events);
}

function listSentOutcomes(services) {
  return listSentEvents(services).flatMap(event => event.properties.outcome ?? []);
}

function listQueuedEvents({ storage }) {
  const text = storage.values.get(ANALYTICS_QUEUE_KEY);
  return text === undefined ? [] : JSON.parse(text).events;
}

describe('events', () => {
  it('tracks the start and the end of a brew once each', async () => {
    const recipeId = 'cone-hoffmann-one-cup';
    const { services, startBrew } = await launchJournal();

    await startBrew(recipeId);
    await advanceTime(300_000);

    expect(listSentEvents(services)).toEqual([
      { name: 'brewStarted', properties: { recipeId } },
      { name: 'brewEnded', properties: { recipeId, outcome: 'finished' } },
    ]);
  });

  it('does not track a stop that is undone', async () => {
    const { services, dispatch, getState, startBrew } = await launchJournal();
    await startBrew();
    const runningBrew = getState().timer.brew;

    await dispatch(stopActiveBrew());
    await dispatch(setBrew(runningBrew));
    await advanceTime(300_000);

    expect(listSentOutcomes(services)).toEqual(['finished']);
  });

  it('tracks the stop of a brew that is discarded', async () => {
    const { services, dispatch, startBrew } = await launchJournal();
    await startBrew();

    await dispatch(stopActiveBrew());
    await dispatch(discardBrew());

    expect(listSentOutcomes(services)).toEqual(['stopped']);
  });

  it('tracks a new entry without its id or any typed text', async () => {
    const { services, dispatch } = await launchJournal();

    await dispatch(saveEntry(createEntry({ notes: 'Private', tags: ['private'] })));

    expect(listSentEvents(services)).toEqual([ENTRY_EVENT]);
  });

  it('does not track an edit', async () => {
    const entry = createEntry();
    const { services, dispatch } = await launchJournal({ entries: [entry] });

    await dispatch(saveEntry(editNotes(entry, 'Edited')));

    expect(listSentEvents(services)).toEqual([]);
  });

  it('tracks a restore and a backup as counts', async () => {
    const { services, dispatch, restoreEntries } = await launchJournal();

    await restoreEntries(createNumberedEntries(2));
    await dispatch(backUpJournal());

    expect(listSentEvents(services)).toEqual([
      { name: 'backupRestored', properties: { addedCount: 2, updatedCount: 0, skippedCount: 0 } },
      { name: 'backupShared', properties: { entryCount: 2 } },
    ]);
  });
});

describe('the queue', () => {
  it('drops events while the phone is offline', async () => {
    const { services, dispatch } = await launchJournal();
    services.connectivity.isConnected.mockResolvedValue(false);

    await dispatch(saveEntry(createEntry()));

    expect([...listSentEvents(services), ...listQueuedEvents(services)]).toEqual([]);
  });

  it.each([
    ['analyticsSink', 'rejects'],
    ['analyticsSink', 'hangs'],
    ['connectivity', 'rejects'],
    ['connectivity', 'hangs'],
  ])('drops events when %s %s', async (serviceName, faultName) => {
    const { services, dispatch } = await launchJournal();
    const fault = injectFault(Object.values(services[serviceName]), faultName);

    await dispatch(saveEntry(createEntry()));
    await advanceTime(NETWORK_TIMEOUT_MS);

    expect(fault.wasTriggered()).toBe(true);
    expect(listQueuedEvents(services)).toEqual([]);
  });

  it('keeps the newest 200 events where there is no sink', async () => {
    const { services, dispatch } = await launchWithoutSink();
    await dispatch(saveEntry(createEntry({ source: 'manual' })));

    for (const entry of createNumberedEntries(200)) {
      await dispatch(saveEntry(entry));
    }

    expect(listQueuedEvents(services)).toEqual(Array(200).fill(ENTRY_EVENT));
  });

  it('sends the events that an earlier launch left', async () => {
    const { services, dispatch, relaunchApp } = await launchJournal();
    injectFault([services.connectivity.isConnected], 'hangs');
    await dispatch(saveEntry(createEntry()));

    await relaunchApp();

    expect(listSentEvents(services)).toEqual([ENTRY_EVENT]);
  });

  it('is discarded if it is unreadable', async () => {
    const { services } = await launchJournal({}, ({ storage }) =>
      storage.values.set(ANALYTICS_QUEUE_KEY, '{'),
    );

    expect(services.storage.values.has(ANALYTICS_QUEUE_KEY)).toBe(false);
  });

  it('does not delay a save while its own write hangs', async () => {
    const app = await launchJournal();
    injectFault([app.services.storage.setItem], 'hangs', { callIndex: 1 });

    await app.dispatch(saveEntry(createEntry()));
    await app.dispatch(saveEntry(createEntry()));

    expect(app.listLoadedEntries()).toHaveLength(2);
  });
});

describe('turning the setting off', () => {
  it('empties the queue', async () => {
    const { services, dispatch } = await launchWithoutSink();
    await dispatch(saveEntry(createEntry()));

    await dispatch(DISABLE_ACTION);

    expect(listQueuedEvents(services)).toEqual([]);
  });

  it('empties the queue again after a write that was in flight', async () => {
    const { services, dispatch } = await launchWithoutSink();
    injectFault([services.storage.setItem], 'takes effect late', { callIndex: 1 });
    await dispatch(saveEntry(createEntry()));

    await dispatch(DISABLE_ACTION);
    await advanceTime(LATE_DELAY_MS);

    expect(listQueuedEvents(services)).toEqual([]);
  });

  it('empties the queue at the next launch if the removal fails', async () => {
    const { services, dispatch, relaunchApp } = await launchWithoutSink();
    await dispatch(saveEntry(createEntry()));
    injectFault([services.storage.removeItem], 'rejects');

    await dispatch(DISABLE_ACTION);
    await relaunchApp();

    expect(listQueuedEvents(services)).toEqual([]);
  });

  it('stops an event that is waiting for the connectivity check', async () => {
    const { services, dispatch } = await launchJournal();
    injectFault([services.connectivity.isConnected], 'takes effect late', { delayMs: 1000 });
    await dispatch(saveEntry(createEntry()));

    await dispatch(DISABLE_ACTION);
    await advanceTime(1000);

    expect(listSentEvents(services)).toEqual([]);
  });

  it('queues no later event', async () => {
    const { services, dispatch } = await launchWithoutSink();
    await dispatch(DISABLE_ACTION);

    await dispatch(saveEntry(createEntry()));

    expect(listQueuedEvents(services)).toEqual([]);
  });
});
