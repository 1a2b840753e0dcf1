import doneChime from '../../assets/sounds/chime_done.wav?inline';
import pourChime from '../../assets/sounds/chime_pour.wav?inline';
import stopChime from '../../assets/sounds/chime_stop.wav?inline';
import type { StepFeedback } from '../../src/services/types';

const CHIME_URLS = { pour: pourChime, stop: stopChime, done: doneChime };

export const stepFeedback: StepFeedback = {
  triggerHaptic: async () => {},
  announceText: async () => {},
  playChime: chime => new Audio(CHIME_URLS[chime]).play(),
  async speakText(text, languageTag) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = languageTag;
    speechSynthesis.cancel();
    speechSynthesis.speak(utterance);
  },
};
