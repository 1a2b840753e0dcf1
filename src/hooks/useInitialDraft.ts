import { useState } from 'react';
import { v7 as createUuid } from 'uuid';

import {
  type BrewDraft,
  createEditDraft,
  createManualDraft,
  createTimedDraft,
} from '../domain/brewDraft';
import { BREWER_IDS } from '../domain/recipe';
import type { LogBrewParams } from '../navigation/routes';
import {
  selectEntry,
  selectLastBeanName,
  selectNewestEntry,
} from '../store/journal/journalSelectors';
import { type CurrentBrew, selectCurrentBrew } from '../store/timer/timerSelectors';
import { useAppSelector } from './storeHooks';

interface DraftSource {
  /** Null where the brew or entry that the route names does not exist. */
  initialDraft: BrewDraft | null;
  /** Null for a backfill and an edit. */
  timedBrew: CurrentBrew | null;
}

/** Captured on the first render, because a save clears the active brew and a retry reuses the id. */
export function useInitialDraft(params: LogBrewParams): DraftSource {
  const currentBrew = useAppSelector(selectCurrentBrew);
  const entryId = params.mode === 'edit' ? params.entryId : undefined;
  const entry = useAppSelector(state => selectEntry(state, entryId));
  const beanName = useAppSelector(selectLastBeanName);
  const brewerId = useAppSelector(state => selectNewestEntry(state)?.brewerId ?? BREWER_IDS[0]);

  const [timedBrew] = useState(params.mode === 'timer' ? currentBrew : null);
  const [initialDraft] = useState(() => {
    switch (params.mode) {
      case 'timer':
        return currentBrew && createTimedDraft(currentBrew.brew, currentBrew.recipe, beanName);
      case 'backfill':
        return createManualDraft(
          { id: createUuid(), date: params.date, brewerId, beanName },
          Date.now(),
        );
      case 'edit':
        return entry && createEditDraft(entry);
    }
  });
  return { initialDraft, timedBrew };
}
