import { MAX_VOICE_DURATION_S, SECOND_MS } from '@pipit/domain/limits';
import type { VoicePlayer, VoiceRecorder } from '../../../src/platform/audio';
import { getVoiceLevel, synthesizeVoice } from '../../audio/synthesizeVoice';
import { isBlockedByAirplaneMode } from '../phone/airplaneMode';

const PROGRESS_INTERVAL_MS = 100;

export function createVoiceRecorder(): VoiceRecorder {
  let startTime = 0;
  let progressTimer: number | undefined;
  return {
    async startRecording(onProgress) {
      window.clearInterval(progressTimer);
      startTime = Date.now();
      progressTimer = window.setInterval(() => {
        const elapsedMs = Date.now() - startTime;
        onProgress({ elapsedMs, level: getVoiceLevel(elapsedMs) });
      }, PROGRESS_INTERVAL_MS);
    },
    async stopRecording() {
      window.clearInterval(progressTimer);
      return synthesizeVoice(
        Math.min(Date.now() - startTime, MAX_VOICE_DURATION_S * SECOND_MS),
      );
    },
  };
}

export function createVoicePlayer(): VoicePlayer {
  const audio = new Audio();
  return {
    async startPlayback(url, listener) {
      if (isBlockedByAirplaneMode(url)) {
        throw new Error('Cannot load the voice clip: airplane mode is on');
      }
      audio.src = url;
      audio.ontimeupdate = () =>
        listener.onProgress(audio.currentTime * SECOND_MS);
      audio.onended = () => listener.onEnd();
      await audio.play();
    },
    async stopPlayback() {
      audio.ontimeupdate = null;
      audio.pause();
    },
  };
}
