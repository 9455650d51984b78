import { useState } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useCommand } from '../useCommand';
import { useNickname } from '../useWatch';

export interface Listen {
  isOpen: boolean;
  stage: 'confirmation' | 'requested' | 'calling';
  openSheet: () => void;
  closeSheet: () => void;
  requestCall: () => void;
}

/** Outlives the sheet, so the result toast also appears after the sheet is closed. */
export function useListen(watchId: string): Listen {
  const showToast = useToast();
  const nickname = useNickname(watchId);
  const [isOpen, setIsOpen] = useState(false);
  const [isAcked, setIsAcked] = useState(false);

  const { isPending, isDelivered, sendCommand } = useCommand(
    watchId,
    'listen',
    result => {
      if (result === 'acked') {
        setIsAcked(true);
        showToast(`${nickname}’s watch is calling you`);
      } else {
        setIsOpen(false);
        showToast(
          result === 'timeout'
            ? 'Watch did not respond'
            : 'The watch couldn’t place the call',
          'danger',
        );
      }
    },
  );

  function getStage(): Listen['stage'] {
    if (isDelivered || isAcked) {
      return 'calling';
    }
    return isPending ? 'requested' : 'confirmation';
  }

  return {
    isOpen,
    stage: getStage(),
    openSheet() {
      setIsAcked(false);
      setIsOpen(true);
    },
    closeSheet: () => setIsOpen(false),
    requestCall: sendCommand,
  };
}
