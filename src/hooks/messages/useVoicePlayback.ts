import { useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useToast } from '../../contexts/ToastContext';
import { createVoiceClipUrl } from '../../services/messageService';
import { useIsScreenVisible } from '../useIsScreenVisible';
import {
  useObservableValue,
  type ObservableValue,
} from '../useObservableValue';
import { useSession } from '../useSession';

export interface VoicePlayback {
  /** The one message that is loading or playing. */
  activeMessageId: string | null;
  /** Null stops playback. */
  setActiveMessageId: (messageId: string | null) => void;
  /** Null until the active clip has loaded. */
  positionMs: ObservableValue<number | null>;
}

/** Plays one clip at a time. Playback stops while isRecording, and when the screen is hidden. */
export function useVoicePlayback(
  watchId: string,
  isRecording: boolean,
): VoicePlayback {
  const session = useSession();
  const { voicePlayer } = useAdapters();
  const showToast = useToast();
  const canPlay = useIsScreenVisible() && !isRecording;
  const positionMs = useObservableValue<number | null>(null);
  const [activeMessageId, setActiveMessageId] = useState<string | null>(null);

  if (activeMessageId && !canPlay) {
    setActiveMessageId(null);
  }

  useEffect(() => {
    if (!activeMessageId) {
      return;
    }
    let isCancelled = false;

    async function playClip(messageId: string): Promise<void> {
      const url = await createVoiceClipUrl(session, watchId, messageId);
      if (!isCancelled) {
        await voicePlayer.startPlayback(url, {
          onProgress: positionMs.setValue,
          onEnd: () => setActiveMessageId(null),
        });
      }
    }

    playClip(activeMessageId).catch(() => {
      if (!isCancelled) {
        setActiveMessageId(null);
        showToast(
          'We couldn’t play this message. Check your connection and try again.',
          'danger',
        );
      }
    });
    return () => {
      isCancelled = true;
      voicePlayer.stopPlayback();
      positionMs.setValue(null);
    };
  }, [activeMessageId, positionMs, session, showToast, voicePlayer, watchId]);

  return useMemo(
    () => ({ activeMessageId, setActiveMessageId, positionMs }),
    [activeMessageId, positionMs],
  );
}
