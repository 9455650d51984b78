import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { enqueueRecording } from '../../store/outboxThunks';
import { useIsScreenVisible } from '../useIsScreenVisible';
import {
  useObservableValue,
  type ObservableValue,
} from '../useObservableValue';
import { useAppDispatch } from '../useStore';
import {
  INITIAL_PROGRESS,
  startCapture,
  type CaptureProgress,
} from './voiceCapture';

type Outcome = 'send' | 'discard';

export interface VoiceRecording {
  /** True from startRecording until finishRecording, also after the capture has stopped. */
  isRecording: boolean;
  progress: ObservableValue<CaptureProgress>;
  /** Requires the microphone permission. */
  startRecording: () => Promise<void>;
  finishRecording: (outcome: Outcome) => void;
}

interface ActiveRecording {
  stopCapture: () => void;
  resolveOutcome: (outcome: Outcome) => void;
}

/** The time limit and a hidden screen stop the microphone, but only finishRecording sends or discards the clip. */
export function useVoiceRecording(watchId: string): VoiceRecording {
  const { voiceRecorder } = useAdapters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isScreenVisible = useIsScreenVisible();
  const progress = useObservableValue(INITIAL_PROGRESS);
  const activeRecordingRef = useRef<ActiveRecording>(null);
  const [isRecording, setIsRecording] = useState(false);

  useEffect(
    () => () => activeRecordingRef.current?.stopCapture(),
    [isScreenVisible],
  );

  async function recordMessage(): Promise<void> {
    const { stopCapture, result } = startCapture(
      voiceRecorder,
      progress.setValue,
    );
    const outcome = new Promise<Outcome>(resolveOutcome => {
      activeRecordingRef.current = { stopCapture, resolveOutcome };
    });
    const recording = await result;
    if ((await outcome) === 'discard') {
      return;
    }
    if (!recording) {
      showToast(
        'That was too short. Hold the button while you speak.',
        'danger',
      );
      return;
    }
    await dispatch(enqueueRecording(watchId, recording));
  }

  async function startRecording(): Promise<void> {
    // The recorder handles one recording at a time.
    if (activeRecordingRef.current) {
      return;
    }
    setIsRecording(true);
    try {
      await recordMessage();
    } catch {
      showToast('We couldn’t record that. Please try again.', 'danger');
    }
    activeRecordingRef.current = null;
    setIsRecording(false);
  }

  function finishRecording(outcome: Outcome): void {
    activeRecordingRef.current?.stopCapture();
    activeRecordingRef.current?.resolveOutcome(outcome);
    setIsRecording(false);
  }

  return { isRecording, progress, startRecording, finishRecording };
}
