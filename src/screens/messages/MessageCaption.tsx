import type { WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatTime } from '../../format/time';
import { useFailedMessage } from '../../hooks/messages/useFailedMessage';
import { spacing } from '../../theme/tokens';

const STATUS_ICONS = { sending: Clock, sent: Check, delivered: CheckCheck };

interface MessageCaptionProps {
  watchId: string;
  message: WithId<Message>;
  /** Null for the user's own message, which shows its status instead. */
  senderLabel: string | null;
}

export function MessageCaption({
  watchId,
  message,
  senderLabel,
}: MessageCaptionProps): ReactNode {
  const time = formatTime(message.createdAt);
  if (senderLabel !== null) {
    return (
      <View style={styles.caption}>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {`${senderLabel} · ${time}${message.status === 'failed' ? ' · Not delivered' : ''}`}
        </Text>
      </View>
    );
  }
  if (message.status === 'failed') {
    return <FailureCaption watchId={watchId} messageId={message.id} />;
  }
  const labels = {
    sending: 'Sending',
    sent: `${time} · Sent`,
    delivered: `${time} · Delivered`,
  };
  return (
    <View style={styles.caption}>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {labels[message.status]}
      </Text>
      <Icon
        glyph={STATUS_ICONS[message.status]}
        size={14}
        color="textSecondary"
      />
    </View>
  );
}

function FailureCaption({
  watchId,
  messageId,
}: {
  watchId: string;
  messageId: string;
}): ReactNode {
  const { isInOutbox, retryMessage, discardMessage } = useFailedMessage(
    watchId,
    messageId,
  );
  return (
    <View aria-live="polite" style={[styles.caption, styles.failure]}>
      <Icon glyph={CircleAlert} size={15} color="danger" />
      <Text variant="badge" color="danger" style={styles.failureText}>
        Failed
      </Text>
      {isInOutbox && (
        <>
          <Button
            label="Delete"
            variant="plain"
            isCompact
            onPress={discardMessage}
            style={styles.button}
          />
          <Button
            label="Retry"
            variant="link"
            isCompact
            onPress={retryMessage}
            style={styles.button}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    maxWidth: '100%',
    paddingTop: spacing.xs,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
  failure: {
    paddingTop: 0,
    paddingHorizontal: 0,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  failureText: { paddingVertical: spacing.xs, marginRight: spacing.sm },
  button: { paddingHorizontal: spacing.sm },
});
