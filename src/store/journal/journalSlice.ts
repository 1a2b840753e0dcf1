import {
  createEntityAdapter,
  createSlice,
  current,
  freeze,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { BrewEntry } from '../../domain/brewEntry';
import type { StoredJournal } from '../../services/journal/journalRepository';
import type { JournalTask, JournalTaskResult } from './journalTask';

interface JournalMetadata {
  status: 'loading' | 'loaded' | 'failed';
  unreadableCount: number;
  /** The load may have read these entries before they were saved or deleted. */
  idsChangedDuringLoad: string[];
  activeTask: JournalTask | null;
  /** Kept until it is dismissed, so that leaving Settings does not hide a failure. */
  taskResult: JournalTaskResult | null;
}

const entryAdapter = createEntityAdapter<BrewEntry>();

function recordChange(state: JournalMetadata, entryId: string): void {
  if (state.status === 'loading') {
    state.idsChangedDuringLoad.push(entryId);
  }
}

function omitChangedEntries(state: JournalMetadata, loadedEntries: BrewEntry[]): BrewEntry[] {
  const changedIds = new Set(state.idsChangedDuringLoad);
  return loadedEntries.filter(entry => !changedIds.has(entry.id));
}

export const journalSlice = createSlice({
  name: 'journal',
  initialState: entryAdapter.getInitialState<JournalMetadata>({
    status: 'loading',
    unreadableCount: 0,
    idsChangedDuringLoad: [],
    activeTask: null,
    taskResult: null,
  }),
  reducers: {
    beginLoad(state) {
      state.status = 'loading';
      state.idsChangedDuringLoad = [];
    },
    addNewestEntries(state, action: PayloadAction<BrewEntry[]>) {
      entryAdapter.setMany(state, omitChangedEntries(state, action.payload));
    },
    completeLoad(state, { payload: journal }: PayloadAction<StoredJournal>) {
      // `current`, because a frozen value must not contain a draft.
      const { entities, idsChangedDuringLoad } = current(state);
      const savedEntries = idsChangedDuringLoad.flatMap(id => entities[id] ?? []);
      const entries = [...omitChangedEntries(state, journal.entries), ...savedEntries];
      // Three times as fast as `entryAdapter.setAll`: Immer does not traverse a frozen value.
      state.entities = freeze(Object.fromEntries(entries.map(entry => [entry.id, entry])));
      state.ids = entries.map(entry => entry.id);
      state.unreadableCount = journal.unreadableCount;
      state.status = 'loaded';
      state.idsChangedDuringLoad = [];
    },
    failLoad(state) {
      state.status = 'failed';
      state.idsChangedDuringLoad = [];
    },
    setEntry(state, action: PayloadAction<BrewEntry>) {
      entryAdapter.setOne(state, action.payload);
      recordChange(state, action.payload.id);
    },
    unsetEntry(state, action: PayloadAction<string>) {
      entryAdapter.removeOne(state, action.payload);
      recordChange(state, action.payload);
    },
    unsetAllEntries(state) {
      entryAdapter.removeAll(state);
      state.unreadableCount = 0;
    },
    setActiveTask(state, action: PayloadAction<JournalTask | null>) {
      state.activeTask = action.payload;
    },
    setTaskResult(state, action: PayloadAction<JournalTaskResult | null>) {
      state.taskResult = action.payload;
    },
  },
});

export const {
  beginLoad,
  addNewestEntries,
  completeLoad,
  failLoad,
  setEntry,
  unsetEntry,
  unsetAllEntries,
  setActiveTask,
  setTaskResult,
} = journalSlice.actions;
