import type { Chime } from '../../domain/brewTimeline';
import nativeResources from './nativeResources.json';

/** The name of the Android `raw` resource. */
export function getChimeResourceName(chime: Chime): string {
  return nativeResources.chimeSounds[chime];
}

export function getChimeFileName(chime: Chime): string {
  return `${getChimeResourceName(chime)}.wav`;
}
