import { SECOND_MS } from '@pipit/domain/limits';
import type { WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import { downsampleLevels } from '@pipit/domain/waveform';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import { formatTimer } from '../../format/time';
import type { VoicePlayback } from '../../hooks/messages/useVoicePlayback';
import { useObservedValue } from '../../hooks/useObservableValue';
import { radii, spacing } from '../../theme/tokens';
import { Waveform } from './Waveform';

const MAX_BAR_COUNT = 20;

interface VoiceClipProps {
  message: WithId<Message>;
  isOwn: boolean;
  playback: VoicePlayback;
}

export function VoiceClip({
  message,
  isOwn,
  playback,
}: VoiceClipProps): ReactNode {
  const { colors } = useTheme();
  const isActive = playback.activeMessageId === message.id;
  const positionMs = useObservedValue(playback.positionMs, value =>
    isActive ? value : null,
  );
  const durationS = Math.ceil(message.durationS ?? 0);
  const durationMs = durationS * SECOND_MS;
  const levels = downsampleLevels(message.levels ?? [], MAX_BAR_COUNT);
  const idleProgress = levels.length > 0 ? 1 : 0;
  // The player accepts only a URL, which a clip has once the server stores it.
  const isPlayable =
    message.status === 'sent' || message.status === 'delivered';
  const color = isOwn ? 'onFill' : 'primary';

  function renderIcon(): ReactNode {
    if (!isPlayable) {
      return <Icon glyph={Mic} size={18} color={color} />;
    }
    if (!isActive) {
      return <Icon glyph={Play} size={16} color={color} isFilled />;
    }
    return positionMs === null ? (
      <Spinner color={color} />
    ) : (
      <Icon glyph={Square} size={14} color={color} isFilled />
    );
  }

  return (
    <Touchable
      aria-label={`${isActive ? 'Stop' : 'Play'} ${durationS}-second voice message`}
      disabled={!isPlayable}
      onPress={() => playback.setActiveMessageId(isActive ? null : message.id)}
      style={styles.clip}
    >
      <View style={[styles.icon, { backgroundColor: colors[`${color}Tint`] }]}>
        {renderIcon()}
      </View>
      <Waveform
        levels={levels}
        progress={
          positionMs === null
            ? idleProgress
            : Math.min(1, positionMs / durationMs)
        }
        color={color}
      />
      <Text
        variant="secondary"
        color={isOwn ? 'onFill' : 'textSecondary'}
        style={styles.timer}
      >
        {formatTimer(positionMs ?? durationMs)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clip: {
    width: 228,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  icon: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  timer: { fontVariant: ['tabular-nums'] },
});
