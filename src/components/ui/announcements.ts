import { createContext, useContext, useEffect, useRef } from 'react';

import { ignoreFailure } from '../../services/asyncCalls';
import { useServices } from '../../services/ServicesContext';
import type { StepFeedback } from '../../services/types';

/** A form provides its submit count, so that each rejected submit repeats the visible messages. */
export const SubmitCountContext = createContext(0);

const pendingTexts = new Set<string>();

/** Joins the texts of one render, because an announcement interrupts the previous one on iOS. */
function enqueueAnnouncement(stepFeedback: StepFeedback, text: string): void {
  if (pendingTexts.size === 0) {
    void Promise.resolve().then(() => {
      const joinedText = [...pendingTexts].join('\n');
      pendingTexts.clear();
      return ignoreFailure(() => stepFeedback.announceText(joinedText));
    });
  }
  pendingTexts.add(text);
}

/** Has the screen reader say `text` when it appears or changes. `aria-live` is Android-only. */
export function useAnnouncement(text: string | null): void {
  const { stepFeedback } = useServices();
  const submitCount = useContext(SubmitCountContext);

  useEffect(() => {
    if (text !== null) {
      enqueueAnnouncement(stepFeedback, text);
    }
  }, [stepFeedback, submitCount, text]);
}

/** Like `useAnnouncement`, but silent for the initial `text`. */
export function useChangeAnnouncement(text: string): void {
  const { stepFeedback } = useServices();
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      enqueueAnnouncement(stepFeedback, text);
    }
  }, [stepFeedback, text]);
}
