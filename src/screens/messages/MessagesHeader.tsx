import { isWatchOnline } from '@pipit/domain/watchStatus';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { BackButton, HeaderRow } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatTimeWithDay } from '../../format/time';
import { useCallWatch } from '../../hooks/useCallWatch';
import { useIsConnected } from '../../hooks/useConnection';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useWatch } from '../../hooks/useWatch';
import { sizes } from '../../theme/tokens';

export function MessagesHeader({ watchId }: { watchId: string }): ReactNode {
  const watch = useWatch(watchId);
  const currentTime = useCurrentTime();
  const callWatch = useCallWatch(watchId);
  const isNarrow = useIsNarrowWindow();
  const isOnline = useIsConnected() && isWatchOnline(watch, currentTime);
  const lastSeen =
    watch.lastSeenAt === null
      ? 'Offline'
      : `Last seen ${formatTimeWithDay(watch.lastSeenAt, currentTime)}`;
  return (
    <HeaderRow>
      <BackButton />
      {!isNarrow && <WatchAvatar watchId={watchId} size={sizes.touchTarget} />}
      <View style={styles.title}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {watch.nickname}
        </Text>
        <Text
          variant="secondary"
          color={isOnline ? 'success' : 'textSecondary'}
          numberOfLines={2}
        >
          {isOnline ? 'Online' : lastSeen}
        </Text>
      </View>
      <IconButton
        icon={Phone}
        label={`Call ${watch.nickname}`}
        variant="tinted"
        onPress={callWatch}
      />
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
