import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BrewEntry } from '../../domain/brewEntry';
import type { StoredJournal } from '../../services/journal/journalRepository';

interface JournalLoadState {
  status: 'loading' | 'loaded' | 'failed';
  unreadableCount: number;
}

export const entryAdapter = createEntityAdapter<BrewEntry>();

export const journalSlice = createSlice({
  name: 'journal',
  initialState: entryAdapter.getInitialState<JournalLoadState>({
    status: 'loading',
    unreadableCount: 0,
  }),
  reducers: {
    beginLoad(state) {
      state.status = 'loading';
    },
    // `addMany` keeps an entry that was saved while the load was in progress.
    addNewestEntries(state, action: PayloadAction<BrewEntry[]>) {
      entryAdapter.addMany(state, action.payload);
    },
    completeLoad(state, action: PayloadAction<StoredJournal>) {
      entryAdapter.addMany(state, action.payload.entries);
      state.unreadableCount = action.payload.unreadableCount;
      state.status = 'loaded';
    },
    failLoad(state) {
      state.status = 'failed';
    },
    setEntry(state, action: PayloadAction<BrewEntry>) {
      entryAdapter.setOne(state, action.payload);
    },
    unsetEntry(state, action: PayloadAction<string>) {
      entryAdapter.removeOne(state, action.payload);
    },
  },
});

export const { beginLoad, addNewestEntries, completeLoad, failLoad, setEntry, unsetEntry } =
  journalSlice.actions;
