import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RecordedClip } from '../platform/audio';

// Each unsent clip has a key of its own, because Android cannot read an
// AsyncStorage value over about 2 MB and the offline copy is a single value.
const KEY_PREFIX = 'pipit/clips/';

function getClipKey(messageId: string): string {
  return `${KEY_PREFIX}${messageId}`;
}

export function saveClip(messageId: string, clip: RecordedClip): Promise<void> {
  return AsyncStorage.setItem(getClipKey(messageId), JSON.stringify(clip));
}

export async function loadClip(messageId: string): Promise<RecordedClip> {
  const json = await AsyncStorage.getItem(getClipKey(messageId));
  if (json === null) {
    throw new Error(`No clip is stored for messageId ${messageId}`);
  }
  return JSON.parse(json);
}

/** Returns the messageId of each stored clip. */
export async function listClipIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter(key => key.startsWith(KEY_PREFIX))
    .map(key => key.slice(KEY_PREFIX.length));
}

export function deleteClip(messageId: string): Promise<void> {
  return AsyncStorage.removeItem(getClipKey(messageId));
}
