import type { WatchAlert } from '@pipit/domain/alertFeed';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { MapPanel } from '../../components/map/MapScreen';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useSosTracking } from '../../hooks/alerts/useSosTracking';
import { useCallWatch } from '../../hooks/useCallWatch';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { AlertLoader } from './AlertLoader';
import { DelayBanner } from './DelayBanner';
import { NoPositionNotice } from './NoPositionNotice';
import { SosAcknowledgement } from './SosAcknowledgement';
import { SosBanner } from './SosBanner';
import { SosDeliveryStatus } from './SosDeliveryStatus';
import { SosMap } from './SosMap';

export function SosDetailScreen({
  route,
}: ScreenProps<'SosDetail'>): ReactNode {
  // A newer SOS from the same watch replaces the route's params.
  return (
    <AlertLoader
      key={route.params.alertId}
      {...route.params}
      renderAlert={alert => <SosDetail alert={alert} />}
    />
  );
}

function SosDetail({ alert }: { alert: WatchAlert }): ReactNode {
  const styles = useStyles();
  const callWatch = useCallWatch(alert.watchId);
  const tracking = useSosTracking(alert);
  const { position, headline, detail, trackingLabel } = tracking;
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.screen}>
      <SosBanner alert={alert} position={position} isCompact={isCompact} />
      {position ? (
        <SosMap
          watchId={alert.watchId}
          position={position}
          tracking={tracking}
          isCompact={isCompact}
        />
      ) : (
        <NoPositionNotice
          tone="danger"
          message="The watch hasn’t sent a position. Call it to learn more."
        />
      )}
      <MapPanel
        maxHeight="50%"
        footer={
          <View style={styles.actions}>
            <Button
              label="Call watch"
              icon={Phone}
              variant="danger"
              isCompact={isCompact}
              onPress={callWatch}
            />
            <SosAcknowledgement alert={alert} isCompact={isCompact} />
          </View>
        }
      >
        <View style={styles.summary}>
          <Text role="heading" variant="heading">
            {headline}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {isCompact && position ? `${trackingLabel} · ${detail}` : detail}
          </Text>
        </View>
        <ConnectionBanner message="The position isn’t updating." />
        <SosDeliveryStatus alert={alert} />
        <DelayBanner alert={alert} />
      </MapPanel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.inset },
  summary: { gap: 2 },
  actions: { gap: spacing.sm },
}));
