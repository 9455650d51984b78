import type { WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import { useState } from 'react';
import {
  fetchOlderMessages,
  MESSAGE_PAGE_SIZE,
} from '../../services/messageService';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useSession';
import { mergeLatestPage } from './threadRows';

export interface MessagePages {
  /** Newest first. */
  messages: WithId<Message>[];
  hasOlderPage: boolean;
  olderPageRequest: Action;
}

/** Extends latestPage with older pages on request. They are not live, and are kept only while mounted. */
export function useMessagePages(
  watchId: string,
  latestPage: WithId<Message>[],
): MessagePages {
  const session = useSession();
  const [mergedPage, setMergedPage] = useState(latestPage);
  const [messages, setMessages] = useState(latestPage);
  const [firstMessageId, setFirstMessageId] = useState<string>();

  if (latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setMessages(mergeLatestPage(messages, latestPage));
  }

  const olderPageRequest = useAction(
    async () => {
      const cursorId = messages[messages.length - 1].id;
      const page = await fetchOlderMessages(session, watchId, cursorId);
      // mergeLatestPage may have dropped the cursor during the request.
      setMessages(current =>
        current.at(-1)?.id === cursorId ? [...current, ...page] : current,
      );
      if (page.length < MESSAGE_PAGE_SIZE) {
        setFirstMessageId(page.at(-1)?.id ?? cursorId);
      }
    },
    { isErrorInline: true },
  );

  return {
    messages,
    hasOlderPage:
      messages.length >= MESSAGE_PAGE_SIZE &&
      messages.at(-1)?.id !== firstMessageId,
    olderPageRequest,
  };
}
