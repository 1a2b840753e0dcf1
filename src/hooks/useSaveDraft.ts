import { useRef, useState } from 'react';

import type { BrewDraft } from '../domain/brewDraft';
import { buildEntry, type ValidDraft } from '../domain/brewDraftSchema';
import type { BrewEntry } from '../domain/brewEntry';
import { saveEntry } from '../store/journal/journalThunks';
import { useAppDispatch } from './storeHooks';

/** Writes a draft at most once. Only a failure allows another attempt. */
export function useSaveDraft(onSaved: (entry: BrewEntry) => void) {
  const dispatch = useAppDispatch();
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  // The second tap of a double tap can arrive before `saveStatus` has rendered.
  const isLockedRef = useRef(false);

  async function saveDraft(draft: BrewDraft, validDraft: ValidDraft): Promise<void> {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setSaveStatus('saving');
    try {
      const entry = buildEntry(draft, validDraft, Date.now());
      await dispatch(saveEntry(entry));
      onSaved(entry);
    } catch {
      isLockedRef.current = false;
      setSaveStatus('failed');
    }
  }

  return { saveStatus, saveDraft };
}
