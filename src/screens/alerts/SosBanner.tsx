import type { WatchAlert } from '@pipit/domain/alertFeed';
import type { AlertPosition } from '@pipit/domain/alertPosition';
import { formatAlertTitle } from '@pipit/domain/alertText';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WatchAvatar } from '../../components/Avatar';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatAge, formatTimeWithDay } from '../../format/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useSharePosition } from '../../hooks/useSharePosition';
import { useNickname } from '../../hooks/useWatch';
import { radii, sizes, spacing } from '../../theme/tokens';
import { SosRings } from './SosRings';

const LONG_TITLE_LENGTH = 24;

interface SosBannerProps {
  alert: WatchAlert;
  position: AlertPosition | null;
  isCompact: boolean;
}

export function SosBanner({
  alert,
  position,
  isCompact,
}: SosBannerProps): ReactNode {
  const { watchId, occurredAt } = alert;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const nickname = useNickname(watchId);
  const sharePosition = useSharePosition(watchId);
  const currentTime = useCurrentTime();

  const isOpen = alert.acknowledgedBy === null;
  const title = isOpen
    ? `${nickname} needs help`
    : formatAlertTitle(alert, nickname);
  const sentAt = `${isSameDay(occurredAt, currentTime) ? 'at ' : ''}${formatTimeWithDay(occurredAt, currentTime)}`;
  const [shortTitleVariant, longTitleVariant] = isCompact
    ? (['title', 'bodyStrong'] as const)
    : (['display', 'title'] as const);

  useEffect(() => {
    if (isOpen) {
      AccessibilityInfo.announceForAccessibility(`SOS. ${title}`);
    }
  }, [isOpen, title]);

  return (
    <View
      style={[styles.banner, isCompact && styles.compactBanner, { paddingTop }]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <Gradient name="danger" />
      <View style={styles.row}>
        <IconButton
          icon={X}
          label="Close"
          variant="onFill"
          onPress={navigation.goBack}
        />
        <SosRings ringWidth={isCompact ? 3 : 9} isPulsing={isOpen && isFocused}>
          <WatchAvatar watchId={watchId} size={isCompact ? 32 : 78} />
        </SosRings>
        <View style={styles.action}>
          {position && (
            <IconButton
              icon={Share}
              label="Share position"
              variant="onFill"
              onPress={() => sharePosition(position)}
            />
          )}
        </View>
      </View>
      <Text
        role="heading"
        variant={
          title.length > LONG_TITLE_LENGTH
            ? longTitleVariant
            : shortTitleVariant
        }
        color="onFill"
        isCentered
      >
        {title}
      </Text>
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        color="onFill"
        isCentered
      >
        SOS sent {sentAt} · {formatAge(occurredAt, currentTime)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    gap: spacing.xs,
    overflow: 'hidden',
    zIndex: 1,
  },
  action: { width: sizes.touchTarget },
  compactBanner: { paddingBottom: spacing.sm, gap: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
});
