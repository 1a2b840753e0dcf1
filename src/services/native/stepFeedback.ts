import Speech from '@mhpdev/react-native-speech';
import { AccessibilityInfo, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';

import type { Chime } from '../../domain/brewTimeline';
import type { StepFeedback } from '../types';
import { getChimeFileName } from './chimeFiles';

// Chimes and speech mix with music. On iOS, AppDelegate.swift sets the audio session for that, and
// neither `Sound.setCategory` nor speech ducking may replace it. On Android, both libraries leave
// the audio focus with the other app by default.

function loadSound(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(fileName, Sound.MAIN_BUNDLE, (error: { message?: string } | null) => {
      if (error) {
        reject(new Error(`Cannot load the sound ${fileName}: ${error.message}`));
      } else {
        resolve(sound);
      }
    });
  });
}

async function playChime(chime: Chime): Promise<void> {
  const sound = await loadSound(getChimeFileName(chime));
  // On iOS the library replays an unreleased sound when an interruption, such as a call, ends.
  sound.play(() => sound.release());
}

async function speakText(text: string, languageTag: string): Promise<void> {
  // Each platform's normal speed. The library's default of 0.5 is half speed on Android.
  const rate = Platform.OS === 'ios' ? 0.5 : 1;
  await Speech.stop();
  await Speech.speak(text, { language: languageTag, rate, ducking: false, silentMode: 'obey' });
}

export const stepFeedback: StepFeedback = {
  triggerHaptic: async () => trigger('impactHeavy', { enableVibrateFallback: true }),
  playChime,
  speakText,
  announceText: async text => AccessibilityInfo.announceForAccessibility(text),
};
