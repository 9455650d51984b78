import { MINUTE_MS } from '@pipit/domain/limits';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { formatDay } from '../../format/time';
import type { ThreadRow } from '../../hooks/messages/threadRows';
import type { Thread } from '../../hooks/messages/useThread';
import type { VoicePlayback } from '../../hooks/messages/useVoicePlayback';
import type { Action } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { sizes, spacing } from '../../theme/tokens';
import { MessageRow } from './MessageRow';

/** In viewport heights. */
const RENDER_WINDOW_SIZE = 3;
/** A new message moves the list only if it is within this many points of the newest row. */
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 80,
};

interface MessageListProps {
  watchId: string;
  thread: Thread;
  playback: VoicePlayback;
}

export function MessageList({
  watchId,
  thread: { rows, hasOlderPage, olderPageRequest },
  playback,
}: MessageListProps): ReactNode {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const currentTime = useCurrentTime(MINUTE_MS);
  const newestMessage = rows[0].message;
  const outgoingMessageId =
    newestMessage.status === 'sending' ? newestMessage.id : null;

  useEffect(() => {
    if (outgoingMessageId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [outgoingMessageId]);

  return (
    <FlatList
      ref={listRef}
      role="list"
      aria-label="Messages"
      inverted
      data={rows}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item: { message, hasDaySeparator } }) => (
        <MessageRow
          watchId={watchId}
          message={message}
          dayLabel={
            hasDaySeparator
              ? formatDay(message.createdAt, currentTime)
              : undefined
          }
          playback={playback}
        />
      )}
      ListFooterComponent={
        hasOlderPage ? <OlderPageStatus request={olderPageRequest} /> : null
      }
      onEndReached={
        hasOlderPage && !olderPageRequest.errorMessage
          ? () => olderPageRequest.run()
          : null
      }
      onEndReachedThreshold={0.5}
      windowSize={RENDER_WINDOW_SIZE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function OlderPageStatus({ request }: { request: Action }): ReactNode {
  return (
    <View style={styles.pageStatus}>
      {request.errorMessage === undefined ? (
        <Spinner />
      ) : (
        <>
          <Text variant="secondary" color="textSecondary" isCentered>
            Couldn’t load earlier messages.
          </Text>
          <Button
            label="Retry"
            variant="link"
            isCompact
            onPress={request.run}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so flex-end aligns a short thread with the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  pageStatus: {
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
