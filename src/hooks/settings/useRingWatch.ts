import { useToast } from '../../contexts/ToastContext';
import { useCommand, type CommandProgress } from '../useCommand';
import { useNickname } from '../useWatch';

export function useRingWatch(watchId: string): CommandProgress {
  const showToast = useToast();
  const messagesByResult = {
    acked: `${useNickname(watchId)}’s watch is ringing`,
    failed: 'The watch couldn’t ring. Try again.',
    timeout: 'Watch did not respond',
  };
  return useCommand(watchId, 'ring', result =>
    showToast(
      messagesByResult[result],
      result === 'acked' ? 'success' : 'danger',
    ),
  );
}
