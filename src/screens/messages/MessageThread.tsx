import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { createThemedStyles } from '../../contexts/ThemeContext';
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
  const styles = useStyles();
  const thread = useThread(watchId);
  const playback = useVoicePlayback(watchId, isRecording);
  if (thread.rows.length > 0) {
    return (
      <View style={styles.list}>
        <MessageList watchId={watchId} thread={thread} playback={playback} />
      </View>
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
  const nickname = useNickname(watchId);
  return (
    <EmptyState
      image={<Illustration name="messages" />}
      title="No messages yet"
      message={`Write a short note, or hold the microphone to talk. ${nickname} answers by voice.`}
    />
  );
}

function UnloadedThread(): ReactNode {
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  skeleton: { paddingTop: spacing.xl, gap: spacing.xl },
  trailing: { alignItems: 'flex-end' },
}));
