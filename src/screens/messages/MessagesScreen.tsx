import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { SchoolModeBanner } from '../../components/SchoolModeBanner';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useVoiceRecording } from '../../hooks/messages/useVoiceRecording';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { Composer } from './Composer';
import { MessagesHeader } from './MessagesHeader';
import { MessageThread } from './MessageThread';

export function MessagesScreen({ route }: ScreenProps<'Messages'>): ReactNode {
  const { watchId } = route.params;
  const recording = useVoiceRecording(watchId);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen header={<MessagesHeader watchId={watchId} />} isScrollable={false}>
      {/* On a small phone, the banners would push the composer under the keyboard. */}
      {!isKeyboardVisible && (
        <ScrollView
          bounces={false}
          style={styles.bannerArea}
          contentContainerStyle={styles.banners}
        >
          <ConnectionBanner message="We’ll send when you’re back." />
          <SchoolModeBanner
            watchId={watchId}
            message="Messages wait until it ends."
          />
        </ScrollView>
      )}
      <MessageThread watchId={watchId} isRecording={recording.isRecording} />
      <Composer watchId={watchId} recording={recording} />
      <UnsavedChangesGuard hasChanges={recording.isRecording} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text, the banners would otherwise leave no height for the thread.
  bannerArea: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  banners: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    gap: spacing.sm,
  },
});
