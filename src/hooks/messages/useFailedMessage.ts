import { discardMessage, retryMessage } from '../../store/slices/outboxSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

interface FailedMessage {
  /** False for a stored message that the server could not deliver. */
  isInOutbox: boolean;
  retryMessage: () => void;
  discardMessage: () => void;
}

export function useFailedMessage(
  watchId: string,
  messageId: string,
): FailedMessage {
  const dispatch = useAppDispatch();
  return {
    isInOutbox: useAppSelector(
      state =>
        state.outbox[watchId]?.items.some(
          ({ message }) => message.id === messageId,
        ) ?? false,
    ),
    retryMessage: () => dispatch(retryMessage({ watchId, messageId })),
    discardMessage: () => dispatch(discardMessage({ watchId, messageId })),
  };
}
