import { useEffect, useMemo } from 'react';
import { selectUnreadMessages } from '../../store/messageSelectors';
import { setReadAt } from '../../store/slices/messagesSlice';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useAppDispatch, useAppSelector } from '../useStore';
import { buildThreadRows, type ThreadRow } from './threadRows';
import { useMessagePages, type MessagePages } from './useMessagePages';

const EMPTY_PAGE: never[] = [];

export interface Thread extends Omit<MessagePages, 'messages'> {
  /** False until the latest page is in the store. */
  isLoaded: boolean;
  /** Newest first, starting with the outbox. */
  rows: ThreadRow[];
}

/** Marks the latest messages as read while the screen is visible. */
function useReadMarker(watchId: string): void {
  const dispatch = useAppDispatch();
  const isScreenVisible = useIsScreenVisible();
  const newestUnreadTime = useAppSelector(
    state => selectUnreadMessages(state, watchId).at(0)?.createdAt,
  );
  useEffect(() => {
    if (isScreenVisible && newestUnreadTime) {
      // A server timestamp has a fraction of a millisecond, which a saved marker could lose.
      dispatch(setReadAt({ watchId, readAt: Math.ceil(newestUnreadTime) }));
    }
  }, [dispatch, isScreenVisible, newestUnreadTime, watchId]);
}

export function useThread(watchId: string): Thread {
  const latestPage = useAppSelector(
    state => state.messages[watchId]?.latestMessages,
  );
  const outboxItems = useAppSelector(state => state.outbox[watchId]?.items);
  const { messages, ...paging } = useMessagePages(
    watchId,
    latestPage ?? EMPTY_PAGE,
  );
  const rows = useMemo(() => {
    const unsentMessages = (outboxItems ?? [])
      .map(({ message }) => message)
      .reverse();
    return buildThreadRows([...unsentMessages, ...messages]);
  }, [messages, outboxItems]);
  useReadMarker(watchId);
  return { ...paging, isLoaded: latestPage !== undefined, rows };
}
