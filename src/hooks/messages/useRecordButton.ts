import { useRef, useState } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { usePermission } from '../usePermission';
import type { VoiceRecording } from './useVoiceRecording';

const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 90;
/** Larger than any screen, so that the press lasts until the finger lifts. */
const PRESS_RETENTION_OFFSET = 2000;

/** `cancelling` is a hold that has slid CANCEL_DISTANCE to the left. */
export type HoldState = 'released' | 'holding' | 'cancelling';

export interface RecordButtonState {
  holdState: HoldState;
  pressProps: Omit<PressableProps, 'style'>;
  isPermissionDialogOpen: boolean;
  closePermissionDialog: () => void;
  openSettings: () => void;
}

/**
 * A hold records until it is released. A tap, which is all that a screen reader
 * or a switch can produce, records until the next tap.
 */
export function useRecordButton({
  isRecording,
  startRecording,
  finishRecording,
}: VoiceRecording): RecordButtonState {
  const showToast = useToast();
  const permission = usePermission('microphone');
  const pressStartXRef = useRef(0);
  const [holdState, setHoldState] = useState<HoldState>('released');
  const [isPermissionDialogOpen, setIsPermissionDialogOpen] = useState(false);

  async function requestRecording(initialHoldState: HoldState): Promise<void> {
    if (permission.status === 'granted') {
      setHoldState(initialHoldState);
      await startRecording();
    } else if ((await permission.requestPermission()) === 'granted') {
      // The system prompt has ended the press.
      showToast('The microphone is ready. Hold the button to record.');
    } else {
      setIsPermissionDialogOpen(true);
    }
  }

  function updateHold({ nativeEvent }: GestureResponderEvent): void {
    if (holdState !== 'released') {
      setHoldState(
        pressStartXRef.current - nativeEvent.pageX >= CANCEL_DISTANCE
          ? 'cancelling'
          : 'holding',
      );
    }
  }

  function releaseHold(): void {
    if (holdState !== 'released') {
      finishRecording(holdState === 'holding' ? 'send' : 'discard');
      setHoldState('released');
    }
  }

  return {
    holdState,
    pressProps: {
      delayLongPress: HOLD_DELAY_MS,
      pressRetentionOffset: PRESS_RETENTION_OFFSET,
      onPressIn({ nativeEvent }) {
        pressStartXRef.current = nativeEvent.pageX;
      },
      onPress: () =>
        isRecording ? finishRecording('send') : requestRecording('released'),
      onLongPress: () => requestRecording('holding'),
      onPressMove: updateHold,
      onPressOut: releaseHold,
    },
    isPermissionDialogOpen,
    closePermissionDialog: () => setIsPermissionDialogOpen(false),
    openSettings() {
      setIsPermissionDialogOpen(false);
      permission.openSettings();
    },
  };
}
