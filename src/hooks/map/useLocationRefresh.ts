import type { EpochMs } from '@pipit/domain/types/common';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { useCommand } from '../useCommand';
import { useWatch } from '../useWatch';

const FAILURE_MESSAGES = {
  timeout: 'Watch did not respond',
  failed: 'The watch couldn’t find its position',
};

export interface LocationRefresh {
  isPending: boolean;
  /** Set from a failed refresh until the next refresh or fix. */
  failureMessage?: string;
  refreshLocation: () => void;
}

export function useLocationRefresh(watchId: string): LocationRefresh {
  const showToast = useToast();
  const fixTime = useWatch(watchId).latestFix?.recordedAt;
  const [failure, setFailure] = useState<{
    message: string;
    fixTime?: EpochMs;
  } | null>(null);

  const { isPending, sendCommand } = useCommand(watchId, 'locate', result => {
    if (result === 'acked') {
      showToast('Location updated');
    } else {
      setFailure({ message: FAILURE_MESSAGES[result], fixTime });
      AccessibilityInfo.announceForAccessibility(FAILURE_MESSAGES[result]);
    }
  });

  return {
    isPending,
    failureMessage: failure?.fixTime === fixTime ? failure?.message : undefined,
    refreshLocation() {
      setFailure(null);
      sendCommand();
    },
  };
}
