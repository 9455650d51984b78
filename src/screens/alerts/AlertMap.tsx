import type { WatchAlert } from '@pipit/domain/alertFeed';
import type { AlertPosition } from '@pipit/domain/alertPosition';
import { getDistanceM, interpolateCoordinate } from '@pipit/domain/geo';
import { getGeofenceCenter } from '@pipit/domain/geofence';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton, HeaderRow } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { GeofenceOutline } from '../../components/map/GeofenceOutline';
import { MapScreen } from '../../components/map/MapScreen';
import { PositionOverlay } from '../../components/map/PositionOverlay';
import { describePosition } from '../../format/watchStatus';
import { useCircleRegion } from '../../hooks/useCircleRegion';
import { useSharePosition } from '../../hooks/useSharePosition';
import { useGeofences } from '../../hooks/useWatch';
import { AlertPanel } from './AlertPanel';

const MIN_VIEWPORT_RADIUS_M = 300;
const VIEWPORT_SCALE = 1.2;

interface AlertMapProps {
  alert: WatchAlert;
  position: AlertPosition;
}

/** Shows the position of an alert together with its geofence, if that still exists. */
export function AlertMap({ alert, position }: AlertMapProps): ReactNode {
  const { watchId } = alert;
  const sharePosition = useSharePosition(watchId);
  const geofences = useGeofences(watchId);
  const geofence = geofences.find(({ id }) => id === alert.geofenceId);
  const center = geofence
    ? interpolateCoordinate(position, getGeofenceCenter(geofence), 0.5)
    : position;
  const extentM =
    getDistanceM(center, position) +
    Math.max(position.accuracyM, geofence?.radiusM ?? 0);
  const region = useCircleRegion(
    center,
    Math.max(MIN_VIEWPORT_RADIUS_M, extentM * VIEWPORT_SCALE),
  );
  return (
    <MapScreen
      description={`Map. The watch was ${describePosition(position, geofences) ?? 'here'}`}
      region={region}
      header={
        <HeaderRow>
          <BackButton />
          <View style={styles.share}>
            <IconButton
              icon={Share}
              label="Share position"
              onPress={() => sharePosition(position)}
            />
          </View>
        </HeaderRow>
      }
      panel={<AlertPanel alert={alert} />}
    >
      {geofence && <GeofenceOutline geofence={geofence} hasLabel />}
      <PositionOverlay watchId={watchId} position={position} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  share: { marginLeft: 'auto' },
});
