import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { BatteryBadge } from '../../components/BatteryBadge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatSpokenBattery } from '../../format/battery';
import { useUnreadMessageCount } from '../../hooks/messages/useUnreadMessageCount';
import { useIsWatchLoaded, useWatch } from '../../hooks/useWatch';
import { useWatchStatus } from '../../hooks/useWatchStatus';
import { spacing } from '../../theme/tokens';
import { WatchCardSkeleton } from './WatchCardSkeleton';
import { WatchThumbnail } from './WatchThumbnail';

interface WatchCardProps {
  watchId: string;
  hasLargeMap: boolean;
}

export const WatchCard = memo((props: WatchCardProps): ReactNode =>
  useIsWatchLoaded(props.watchId) ? (
    <LoadedWatchCard {...props} />
  ) : (
    <WatchCardSkeleton />
  ),
);

function LoadedWatchCard({ watchId, hasLargeMap }: WatchCardProps): ReactNode {
  const navigation = useNavigation();
  const watch = useWatch(watchId);
  const { isOnline, summary } = useWatchStatus(watchId);
  const unreadCount = useUnreadMessageCount(watchId);
  const spokenUnreadCount =
    unreadCount > 0 &&
    `${unreadCount} new ${unreadCount === 1 ? 'message' : 'messages'}`;
  return (
    <Touchable
      aria-label={[
        watch.nickname,
        summary,
        spokenUnreadCount,
        formatSpokenBattery(watch),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('MapHome', { watchId })}
    >
      <Card isPadded={false}>
        {watch.latestFix && (
          <WatchThumbnail
            watchId={watchId}
            fix={watch.latestFix}
            description={summary}
            isLarge={hasLargeMap}
          />
        )}
        <View style={styles.row}>
          <WatchAvatar watchId={watchId} isOnline={isOnline} />
          <View style={styles.text}>
            <Text variant="heading" numberOfLines={2}>
              {watch.nickname}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {summary}
            </Text>
            {unreadCount > 0 && (
              <View style={styles.unread}>
                <Badge
                  icon={MessageCircle}
                  tone="primary"
                  label={`${unreadCount} new`}
                />
              </View>
            )}
          </View>
          <BatteryBadge watch={watch} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  unread: { marginTop: spacing.xs, alignItems: 'flex-start' },
});
