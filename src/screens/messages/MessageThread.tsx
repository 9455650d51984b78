import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useThread } from '../../hooks/messages/useThread';
import { useVoicePlayback } from '../../hooks/messages/useVoicePlayback';
import { useSyncStatus } from '../../hooks/useConnection';
import { useNickname } from '../../hooks/useWatch';
import { radii, sizes, spacing } from '../../theme/tokens';
import { MessageList } from './MessageList';

const SKELETON_WIDTHS = ['64%', '58%', '42%', '70%', '50%'] as const;

interface MessageThreadProps {
  watchId: string;
  isRecording: boolean;
}

export function MessageThread({
  watchId,
  isRecording,
}: MessageThreadProps): ReactNode {
  const thread = useThread(watchId);
  const playback = useVoicePlayback(watchId, isRecording);
  if (thread.rows.length > 0) {
    return (
      <MessageList watchId={watchId} thread={thread} playback={playback} />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {thread.isLoaded ? <EmptyThread watchId={watchId} /> : <UnloadedThread />}
    </ScrollView>
  );
}

function EmptyThread({ watchId }: { watchId: string }): ReactNode {
  return (
    <EmptyState
      image={<Illustration name="messages" />}
      title="No messages yet"
      message={`Write a short note, or hold the microphone to talk. ${useNickname(watchId)} answers by voice.`}
    />
  );
}

function UnloadedThread(): ReactNode {
  const { hasSyncFailed, retrySync } = useSyncStatus();
  if (hasSyncFailed) {
    return <ErrorState title="Couldn’t load messages" onRetry={retrySync} />;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      {SKELETON_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 0 && styles.trailing}>
          <Skeleton
            width={width}
            height={sizes.touchTarget}
            borderRadius={radii.card}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  skeleton: { paddingTop: spacing.xl, gap: spacing.xl },
  trailing: { alignItems: 'flex-end' },
});
