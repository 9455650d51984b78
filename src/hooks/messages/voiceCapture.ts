import {
  MAX_VOICE_DURATION_S,
  MAX_WAVEFORM_LEVELS,
  SECOND_MS,
} from '@pipit/domain/limits';
import { downsampleLevels } from '@pipit/domain/waveform';
import type { VoiceRecorder } from '../../platform/audio';
import type { Recording } from '../../store/outboxThunks';

export const MAX_DURATION_MS = MAX_VOICE_DURATION_S * SECOND_MS;

export interface CaptureProgress {
  elapsedMs: number;
  /** Every level measured so far. */
  levels: number[];
  isStopped: boolean;
}

export const INITIAL_PROGRESS: CaptureProgress = {
  elapsedMs: 0,
  levels: [],
  isStopped: false,
};

export interface VoiceCapture {
  /** Can be called at any time, and more than once. */
  stopCapture: () => void;
  /** Resolves after the capture has stopped, to null if it lasted under 0.5 s. Rejects if the recorder fails. */
  result: Promise<Recording | null>;
}

/** Records until stopCapture is called or MAX_VOICE_DURATION_S has elapsed. */
export function startCapture(
  recorder: VoiceRecorder,
  onProgress: (progress: CaptureProgress) => void,
): VoiceCapture {
  let progress = INITIAL_PROGRESS;
  let stopCapture!: () => void;
  const stopRequest = new Promise<void>(resolve => {
    stopCapture = resolve;
  });

  async function recordClip(): Promise<Recording | null> {
    onProgress(progress);
    await recorder.startRecording(({ elapsedMs, level }) => {
      progress = {
        ...progress,
        elapsedMs: Math.min(elapsedMs, MAX_DURATION_MS),
        levels: [...progress.levels, level],
      };
      onProgress(progress);
      if (elapsedMs >= MAX_DURATION_MS) {
        stopCapture();
      }
    });
    await stopRequest;
    progress = { ...progress, isStopped: true };
    onProgress(progress);
    const durationS = Math.round(progress.elapsedMs / SECOND_MS);
    if (durationS === 0) {
      // Android's recorder rejects when it is stopped before it has any audio.
      await recorder.stopRecording().catch(() => {});
      return null;
    }
    return {
      clip: await recorder.stopRecording(),
      durationS,
      levels: downsampleLevels(progress.levels, MAX_WAVEFORM_LEVELS).map(
        level => Number(level.toFixed(2)),
      ),
    };
  }

  return { stopCapture, result: recordClip() };
}
