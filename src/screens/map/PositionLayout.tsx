import { filterEnabledGeofences } from '@pipit/domain/geofence';
import type { LocationFix } from '@pipit/domain/types/fix';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BackButton, HeaderRow } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { GeofenceOutline } from '../../components/map/GeofenceOutline';
import { MapScreen } from '../../components/map/MapScreen';
import { PositionOverlay } from '../../components/map/PositionOverlay';
import { formatFixQuality } from '../../format/position';
import { type WatchStatus } from '../../format/watchStatus';
import { useFollowedRegion } from '../../hooks/map/useFollowedRegion';
import { usePositionRegion } from '../../hooks/map/usePositionRegion';
import { useSharePosition } from '../../hooks/useSharePosition';
import { useGeofences } from '../../hooks/useWatch';
import { selectLabelledGeofences } from './geofenceLabels';

const MIN_VISIBLE_RADIUS_M = 300;

interface PositionLayoutProps {
  watchId: string;
  fix: LocationFix;
  status: WatchStatus;
  refreshButton: ReactNode;
  panel: ReactNode;
}

export function PositionLayout({
  watchId,
  fix,
  status,
  refreshButton,
  panel,
}: PositionLayoutProps): ReactNode {
  const geofences = filterEnabledGeofences(useGeofences(watchId));
  const { region, stopFollowing, resumeFollowing } = useFollowedRegion(
    usePositionRegion(fix, geofences, MIN_VISIBLE_RADIUS_M),
  );
  const [visibleLngDelta, setVisibleLngDelta] = useState(region.lngDelta);
  const labelledGeofences = selectLabelledGeofences(
    geofences,
    fix,
    visibleLngDelta,
    useWindowDimensions().width,
  );
  const sharePosition = useSharePosition(watchId);
  return (
    <MapScreen
      description={`Map. ${status.headline}. ${formatFixQuality(fix)}`}
      region={region}
      onPanStart={stopFollowing}
      onVisibleSpanChange={setVisibleLngDelta}
      floatingAction={refreshButton}
      panel={panel}
      header={
        <HeaderRow>
          <BackButton />
          <View style={styles.spacer} />
          <IconButton
            icon={Share}
            label="Share position"
            onPress={() => sharePosition(fix)}
          />
          <IconButton
            icon={LocateFixed}
            label="Center the map"
            onPress={resumeFollowing}
          />
        </HeaderRow>
      }
    >
      {geofences.map(geofence => (
        <GeofenceOutline
          key={geofence.id}
          geofence={geofence}
          hasLabel={labelledGeofences.includes(geofence)}
        />
      ))}
      <PositionOverlay
        watchId={watchId}
        position={fix}
        variant={status.isPositionCurrent ? 'current' : 'stale'}
      />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1 },
});
