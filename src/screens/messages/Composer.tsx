import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../components/fields/Field';
import { IconButton } from '../../components/IconButton';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useComposer } from '../../hooks/messages/useComposer';
import { useRecordButton } from '../../hooks/messages/useRecordButton';
import type { VoiceRecording } from '../../hooks/messages/useVoiceRecording';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useNickname } from '../../hooks/useWatch';
import { sizes, spacing } from '../../theme/tokens';
import { MessageInput } from './MessageInput';
import { QuickReplies } from './QuickReplies';
import { RecordButton } from './RecordButton';
import { RecordingBar, RecordingHint } from './RecordingBar';

interface ComposerProps {
  watchId: string;
  recording: VoiceRecording;
}

export function Composer({ watchId, recording }: ComposerProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const nickname = useNickname(watchId);
  const composer = useComposer(watchId);
  const recordButton = useRecordButton(recording);
  const { holdState } = recordButton;

  function renderAccessoryRow(): ReactNode {
    if (recording.isRecording) {
      return <RecordingHint recording={recording} holdState={holdState} />;
    }
    if (composer.errorMessage === undefined) {
      return <QuickReplies onSelect={composer.sendQuickReply} />;
    }
    return (
      <View style={styles.error}>
        <FieldError message={`Too long. ${composer.errorMessage}`} />
      </View>
    );
  }

  return (
    <View style={[styles.composer, { paddingBottom }]}>
      {renderAccessoryRow()}
      <View style={styles.inputRow}>
        {recording.isRecording ? (
          <RecordingBar recording={recording} holdState={holdState} />
        ) : (
          <MessageInput nickname={nickname} composer={composer} />
        )}
        {composer.length > 0 ? (
          <IconButton
            icon={SendHorizontal}
            label="Send"
            variant="primary"
            size={sizes.field}
            isDisabled={composer.errorMessage !== undefined}
            onPress={composer.submitText}
          />
        ) : (
          <RecordButton
            isRecording={recording.isRecording}
            state={recordButton}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    gap: 6,
  },
  inputRow: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
  },
  error: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
    justifyContent: 'center',
  },
}));
