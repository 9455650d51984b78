import type { WithId } from '@pipit/domain/types/common';
import type { Watch } from '@pipit/domain/types/watch';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { BatteryBadge } from '../../components/BatteryBadge';
import { FixQualityBadge } from '../../components/FixQualityBadge';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/numbers';
import type { WatchStatus } from '../../format/watchStatus';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { spacing } from '../../theme/tokens';

const LONG_HEADLINE_LENGTH = 26;

interface WatchSummaryProps {
  watch: WithId<Watch>;
  status: WatchStatus;
}

export function WatchSummary({ watch, status }: WatchSummaryProps): ReactNode {
  const isCompact = useIsCompactWindow();
  const { latestFix } = watch;
  const steps = latestFix?.steps ?? null;
  return (
    <>
      <View style={styles.heading}>
        <WatchAvatar watchId={watch.id} size={52} isOnline={status.isOnline} />
        <View style={styles.text}>
          <Text
            role="heading"
            variant={
              isCompact || status.headline.length > LONG_HEADLINE_LENGTH
                ? 'heading'
                : 'title'
            }
          >
            {status.headline}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {status.detail}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        {latestFix && <FixQualityBadge fix={latestFix} />}
        <BatteryBadge watch={watch} />
        {steps !== null && (
          <Badge
            icon={Footprints}
            label={formatNumber(steps)}
            accessibilityLabel={`${formatNumber(steps)} steps`}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
