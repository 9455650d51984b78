import type { WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { getInitial } from '../../format/text';
import { useSenderLabel } from '../../hooks/messages/useSenderLabel';
import type { VoicePlayback } from '../../hooks/messages/useVoicePlayback';
import { radii, spacing } from '../../theme/tokens';
import { MessageCaption } from './MessageCaption';
import { VoiceClip } from './VoiceClip';

const AVATAR_SIZE = 32;
const TAIL_RADIUS = 6;

interface MessageRowProps {
  watchId: string;
  message: WithId<Message>;
  /** Shown above the message as a separator. */
  dayLabel?: string;
  playback: VoicePlayback;
}

export const MessageRow = memo(function MessageRowContent({
  watchId,
  message,
  dayLabel,
  playback,
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  const senderLabel = useSenderLabel(watchId, message);
  const isOwn = senderLabel === null;
  return (
    <View role="listitem" style={styles.row}>
      {dayLabel !== undefined && (
        <Text
          role="heading"
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.day}
        >
          {dayLabel}
        </Text>
      )}
      <View style={[styles.line, isOwn ? styles.ownLine : styles.otherLine]}>
        {message.senderType === 'watch' && (
          <WatchAvatar watchId={watchId} size={AVATAR_SIZE} />
        )}
        {message.senderType === 'guardian' && !isOwn && (
          <View aria-hidden style={styles.initial}>
            <Text variant="label" color="info" allowFontScaling={false}>
              {getInitial(senderLabel)}
            </Text>
          </View>
        )}
        <View
          style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
        >
          {message.kind === 'voice' ? (
            <VoiceClip message={message} isOwn={isOwn} playback={playback} />
          ) : (
            <Text color={isOwn ? 'onFill' : 'text'} style={styles.text}>
              {message.text}
            </Text>
          )}
        </View>
      </View>
      <View style={isOwn ? styles.ownCaption : styles.otherCaption}>
        <MessageCaption
          watchId={watchId}
          message={message}
          senderLabel={senderLabel}
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: { paddingVertical: 5 },
  day: { marginTop: spacing.sm, marginBottom: spacing.md },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end', paddingLeft: '18%' },
  otherLine: { paddingRight: '10%' },
  initial: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.infoTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: { flexShrink: 1, borderRadius: radii.card },
  ownBubble: {
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primaryFill,
  },
  otherBubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.raised,
    boxShadow: shadows.card,
  },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
  ownCaption: { alignItems: 'flex-end' },
  otherCaption: { marginLeft: AVATAR_SIZE + spacing.sm },
}));
