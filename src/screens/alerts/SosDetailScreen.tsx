import type { WatchAlert } from '@pipit/domain/alertFeed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { HeroIcon } from '../../components/HeroIcon';
import { MapPanel } from '../../components/map/MapScreen';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useSosTracking } from '../../hooks/alerts/useSosTracking';
import { useCallWatch } from '../../hooks/useCallWatch';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { AlertLoader } from './AlertLoader';
import { DelayBanner } from './DelayBanner';
import { SosAcknowledgement } from './SosAcknowledgement';
import { SosBanner } from './SosBanner';
import { SosDeliveryStatus } from './SosDeliveryStatus';
import { SosMap } from './SosMap';

/** In a shorter window, or with larger text, the banner and the buttons shrink to leave space for the map. */
const MIN_REGULAR_WINDOW_HEIGHT = 740;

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
  const { height, fontScale } = useWindowDimensions();
  const { position, headline, detail } = tracking;
  const isCompact = height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View style={styles.screen}>
      <SosBanner alert={alert} position={position} isCompact={isCompact} />
      {position ? (
        <SosMap
          watchId={alert.watchId}
          position={position}
          tracking={tracking}
        />
      ) : (
        <View style={styles.noPosition}>
          {!isCompact && <HeroIcon icon={MapPinOff} tone="danger" size={120} />}
          <Text color="textSecondary" isCentered>
            The watch couldn’t find its position. Calling is the fastest way to
            learn more.
          </Text>
        </View>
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
            {detail}
          </Text>
        </View>
        <ConnectionBanner message="The position isn’t updating." />
        <DelayBanner alert={alert} />
        <SosDeliveryStatus alert={alert} />
      </MapPanel>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.inset },
  noPosition: {
    flex: 1,
    paddingHorizontal: spacing.xxl,
    justifyContent: 'center',
    gap: spacing.lg,
  },
  summary: { gap: 2 },
  actions: { gap: spacing.sm },
}));
