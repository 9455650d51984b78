import { useEffect } from 'react';
import {
  saveMessagesReadAt,
  subscribeToLatestMessages,
} from '../../services/messageService';
import { requestWithRetry } from '../../services/retry';
import { selectUnsavedReadAt } from '../../store/messageSelectors';
import { deleteUnreferencedClips } from '../../store/outboxThunks';
import { setLatestMessages } from '../../store/slices/messagesSlice';
import { useWatchStoreSubscription } from '../sync/useStoreSubscription';
import { useIsConnected } from '../useConnection';
import { useSession } from '../useSession';
import { useAppDispatch, useAppSelector } from '../useStore';
import { useOutboxSender } from './useOutboxSender';

function useReadMarkerUpload(watchId: string): void {
  const session = useSession();
  const isConnected = useIsConnected();
  const readAt = useAppSelector(state => selectUnsavedReadAt(state, watchId));
  useEffect(() => {
    if (readAt && isConnected) {
      return requestWithRetry(() =>
        saveMessagesReadAt(session, watchId, readAt),
      );
    }
  }, [isConnected, readAt, session, watchId]);
}

/** Deletes clips after each outbox change and on unmount, which follows sign-out and the loss of the watch. */
function useClipCleanup(watchId: string): void {
  const dispatch = useAppDispatch();
  const items = useAppSelector(state => state.outbox[watchId]?.items);
  useEffect(
    () => () => {
      dispatch(deleteUnreferencedClips());
    },
    [dispatch, items],
  );
}

/** Keeps the watch's latest messages in the store, and sends its outbox and read marker. */
export function useMessageSync(watchId: string): void {
  useWatchStoreSubscription(watchId, subscribeToLatestMessages, messages =>
    setLatestMessages({ watchId, messages }),
  );
  useOutboxSender(watchId);
  useReadMarkerUpload(watchId);
  useClipCleanup(watchId);
}
