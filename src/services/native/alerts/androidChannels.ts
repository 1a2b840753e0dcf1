import notifee, {
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { getSystemHapticStatus } from 'react-native-haptic-feedback';

import type { TimelineLabels } from '../../../domain/brewTimeline';
import { getChimeResourceName } from '../chimeFiles';

type ChannelNames = TimelineLabels['channelNames'];
type ChannelKind = keyof ChannelNames;

const CHANNEL_KINDS: ChannelKind[] = ['pour', 'stop', 'done', 'silent'];

// Android fixes a channel's sound and vibration at creation. Increment this to change them.
const CHANNEL_VERSION = 1;

export function getChannelId(kind: ChannelKind): string {
  return `brew-${kind}-v${CHANNEL_VERSION}`;
}

function buildChannel(kind: ChannelKind, name: string): AndroidChannel {
  return {
    id: getChannelId(kind),
    name,
    // HIGH covers the timer with a banner at every step, and lock screens can hide LOW.
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    badge: false,
    lights: false,
    vibration: kind !== 'silent',
    ...(kind !== 'silent' && { sound: getChimeResourceName(kind) }),
  };
}

/** Creates the channels, or renames them after a language change. */
export function createChannels(names: ChannelNames): Promise<void> {
  return notifee.createChannels(CHANNEL_KINDS.map(kind => buildChannel(kind, names[kind])));
}

/** The channels that neither the ringer mode nor the user's channel settings mute. */
export async function listUnmutedChannelIds(): Promise<string[]> {
  const { ringerMode } = await getSystemHapticStatus();
  if (ringerMode !== 'normal') {
    return [];
  }
  const channels = await notifee.getChannels();
  return channels
    .filter(({ importance = AndroidImportance.NONE }) => importance >= AndroidImportance.DEFAULT)
    .map(channel => channel.id);
}
