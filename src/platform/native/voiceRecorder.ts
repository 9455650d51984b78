import { Sound, type AudioSet } from 'react-native-nitro-sound';
import type { VoiceRecorder } from '../audio';

/** Mono AAC in MP4, about 45 kB for 15 s. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 16_000,
  AudioEncodingBitRate: 24_000,
};
const SILENCE_DB = -60;

/** Maps [SILENCE_DB, 0] dBFS to [0, 1]. */
function convertToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

async function readFileAsBase64(fileUri: string): Promise<string> {
  const response = await fetch(fileUri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

/** Resolves to the URI of the recorded file. */
async function stopRecorder(): Promise<string> {
  try {
    return await Sound.stopRecorder();
  } catch (error) {
    // Android rejects a stop that precedes the first audio frame, and leaves
    // its 60 ms progress timer running until the next stop.
    await Sound.stopRecorder();
    throw error;
  }
}

export function createVoiceRecorder(): VoiceRecorder {
  // The library never deletes a recording, so each one overwrites the first
  // one's file. MainApplication and AppDelegate delete it at the next launch.
  let filePath: string | undefined;
  return {
    async startRecording(onProgress) {
      Sound.addRecordBackListener(
        ({ currentPosition, currentMetering = SILENCE_DB }) =>
          onProgress({
            elapsedMs: currentPosition,
            level: convertToLevel(currentMetering),
          }),
      );
      const fileUri = await Sound.startRecorder(filePath, AUDIO_SETTINGS, true);
      filePath = decodeURI(fileUri.replace('file://', ''));
    },
    async stopRecording() {
      Sound.removeRecordBackListener();
      const fileUri = await stopRecorder();
      if (!fileUri.startsWith('file://')) {
        throw new Error(
          `stopRecorder must return a file URI, received "${fileUri}"`,
        );
      }
      return {
        mimeType: 'audio/mp4',
        contentBase64: await readFileAsBase64(fileUri),
      };
    },
  };
}
