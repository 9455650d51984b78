import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { RecordButtonState } from '../../hooks/messages/useRecordButton';
import { radii, sizes } from '../../theme/tokens';

interface RecordButtonProps {
  isRecording: boolean;
  state: RecordButtonState;
}

/** One button both starts and sends a recording, so a screen reader's focus stays on it. */
export function RecordButton({
  isRecording,
  state,
}: RecordButtonProps): ReactNode {
  const styles = useStyles();
  const isHeld = state.holdState !== 'released';
  return (
    <>
      <Pressable
        role="button"
        aria-label={
          isRecording ? 'Send voice message' : 'Record a voice message'
        }
        accessibilityHint={
          isRecording ? undefined : 'Starts recording. Activate again to send.'
        }
        style={({ pressed }) => [
          styles.button,
          (pressed || isHeld) && styles.pressed,
        ]}
        {...state.pressProps}
      >
        <Gradient name="primary" borderRadius={radii.pill} />
        <Icon
          glyph={isRecording && !isHeld ? SendHorizontal : Mic}
          size={22}
          color="onFill"
        />
      </Pressable>
      {state.isPermissionDialogOpen && (
        <ConfirmDialog
          icon={MicOff}
          title="The microphone is off"
          message="To record voice messages, allow Pipit to use the microphone in Settings."
          confirmLabel="Open Settings"
          cancelLabel="Not now"
          onConfirm={state.openSettings}
          onCancel={state.closePermissionDialog}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { transform: [{ scale: 1.15 }] },
}));
