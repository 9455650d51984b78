import { createSound } from 'react-native-nitro-sound';
import type { VoicePlayer } from '../audio';

export function createVoicePlayer(): VoicePlayer {
  let currentSound: ReturnType<typeof createSound> | null = null;

  async function replaceSound(nextSound: typeof currentSound): Promise<void> {
    const previousSound = currentSound;
    currentSound = nextSound;
    previousSound?.removePlayBackListener();
    previousSound?.removePlaybackEndListener();
    await previousSound?.stopPlayer();
  }

  return {
    async startPlayback(url, listener) {
      const sound = createSound();
      sound.addPlayBackListener(({ currentPosition }) =>
        listener.onProgress(currentPosition),
      );
      sound.addPlaybackEndListener(() => listener.onEnd());
      await replaceSound(sound);
      // When a clip is stopped during its download, Android rejects
      // startPlayer and iOS plays the clip regardless.
      try {
        await sound.startPlayer(url);
      } catch (error) {
        if (sound === currentSound) {
          throw error;
        }
      }
      if (sound !== currentSound) {
        await sound.stopPlayer();
      }
    },
    stopPlayback: () => replaceSound(null),
  };
}
