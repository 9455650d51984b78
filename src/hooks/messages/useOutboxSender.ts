import { SECOND_MS } from '@pipit/domain/limits';
import { useEffect } from 'react';
import { useToast } from '../../contexts/ToastContext';
import type { Unsubscribe } from '../../platform/adapters';
import { sendMessage, type SendResult } from '../../services/messageService';
import { requestWithRetry } from '../../services/retry';
import { selectNextOutboxItem } from '../../store/messageSelectors';
import { addSentMessage } from '../../store/slices/messagesSlice';
import { recordSendFailure } from '../../store/slices/outboxSlice';
import { useIsConnected } from '../useConnection';
import { useSession } from '../useSession';
import { useAppDispatch, useAppSelector } from '../useStore';

const DELAY_PER_FAILURE_MS = SECOND_MS;

/**
 * Sends the watch's outbox in order, one message at a time. An attempt that
 * does not reach the server is repeated without counting as a failure.
 */
export function useOutboxSender(watchId: string): void {
  const session = useSession();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isConnected = useIsConnected();
  const item = useAppSelector(state => selectNextOutboxItem(state, watchId));

  useEffect(() => {
    if (!item || !isConnected) {
      return;
    }
    const { message, failureCount } = item;

    function recordResult(result: SendResult): void {
      if (result === 'denied') {
        showToast('Not allowed', 'danger');
      }
      dispatch(
        result === 'sent'
          ? addSentMessage({ watchId, message })
          : recordSendFailure({ watchId, messageId: message.id }),
      );
    }

    let cancelRequest: Unsubscribe | undefined;
    const timer = setTimeout(() => {
      cancelRequest = requestWithRetry(
        () => sendMessage(session, watchId, message),
        recordResult,
      );
    }, failureCount * DELAY_PER_FAILURE_MS);
    return () => {
      clearTimeout(timer);
      cancelRequest?.();
    };
  }, [dispatch, isConnected, item, session, showToast, watchId]);
}
