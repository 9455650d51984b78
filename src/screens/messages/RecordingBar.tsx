import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatTimer } from '../../format/time';
import type { HoldState } from '../../hooks/messages/useRecordButton';
import type { VoiceRecording } from '../../hooks/messages/useVoiceRecording';
import { MAX_DURATION_MS } from '../../hooks/messages/voiceCapture';
import { useObservedValue } from '../../hooks/useObservableValue';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Waveform } from './Waveform';

const BAR_COUNT = 22;
const SILENT_LEVELS: number[] = new Array(BAR_COUNT).fill(0);

interface RecordingProps {
  recording: VoiceRecording;
  holdState: HoldState;
}

/** The timer and the most recent input levels. */
export function RecordingBar({
  recording,
  holdState,
}: RecordingProps): ReactNode {
  const styles = useStyles();
  const { elapsedMs, levels, isStopped } = useObservedValue(
    recording.progress,
    progress => progress,
  );
  const isCancelling = holdState === 'cancelling';
  return (
    <>
      {holdState === 'released' && (
        <IconButton
          icon={Trash2}
          label="Delete recording"
          variant="dangerTinted"
          size={sizes.field}
          onPress={() => recording.finishRecording('discard')}
        />
      )}
      <View style={[styles.bar, isCancelling && styles.cancellingBar]}>
        {!isStopped && <View style={styles.indicator} />}
        <Text role="timer" variant="label" style={styles.timer}>
          {formatTimer(elapsedMs)}
          <Text
            variant="secondary"
            color="textSecondary"
          >{` / ${formatTimer(MAX_DURATION_MS)}`}</Text>
        </Text>
        <Waveform
          levels={[...SILENT_LEVELS, ...levels].slice(-BAR_COUNT)}
          progress={1}
          color={isCancelling ? 'textSecondary' : 'primary'}
        />
      </View>
    </>
  );
}

export function RecordingHint({
  recording,
  holdState,
}: RecordingProps): ReactNode {
  const styles = useStyles();
  const isStopped = useObservedValue(
    recording.progress,
    progress => progress.isStopped,
  );
  const hints = {
    holding: isStopped
      ? 'Time’s up. Release to send'
      : 'Slide to cancel, release to send',
    cancelling: 'Release to cancel',
    released: isStopped
      ? 'Recording stopped. Send it?'
      : 'Recording. Tap send when you’re done',
  };
  return (
    <View style={styles.hint}>
      {holdState === 'holding' && !isStopped && (
        <Icon glyph={ChevronsLeft} size={18} color="textSecondary" />
      )}
      {holdState === 'cancelling' && (
        <Icon glyph={Trash2} size={18} color="danger" />
      )}
      <Text
        variant="label"
        color={holdState === 'cancelling' ? 'danger' : 'textSecondary'}
        isCentered
        style={styles.hintText}
      >
        {hints[holdState]}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flex: 1,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  cancellingBar: { backgroundColor: colors.inset },
  indicator: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  timer: { fontVariant: ['tabular-nums'] },
  hint: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  hintText: { flexShrink: 1 },
}));
