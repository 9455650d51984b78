import { filterEnabledGeofences } from '@pipit/domain/geofence';
import type { LocationFix } from '@pipit/domain/types/fix';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildMarker } from '../../components/map/ChildMarker';
import { GeofenceOutline } from '../../components/map/GeofenceOutline';
import { MapView } from '../../components/map/MapView';
import { usePositionRegion } from '../../hooks/map/usePositionRegion';
import { useGeofences } from '../../hooks/useWatch';
import { radii } from '../../theme/tokens';

export const THUMBNAIL_HEIGHT = 148;
const MIN_VISIBLE_RADIUS_M = 200;
/** The top padding leaves room for the marker above its coordinate. */
const MAP_PADDING = { top: 28, right: 0, bottom: 0, left: 0 };

interface WatchThumbnailProps {
  watchId: string;
  fix: LocationFix;
  description: string;
  isLarge: boolean;
}

export function WatchThumbnail({
  watchId,
  fix,
  description,
  isLarge,
}: WatchThumbnailProps): ReactNode {
  const geofences = filterEnabledGeofences(useGeofences(watchId));
  const region = usePositionRegion(fix, geofences, MIN_VISIBLE_RADIUS_M);
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, isLarge && styles.largeThumbnail]}
    >
      <MapView
        description={description}
        region={region}
        padding={MAP_PADDING}
        isInteractive={false}
      >
        {geofences.map(geofence => (
          <GeofenceOutline key={geofence.id} geofence={geofence} />
        ))}
        <ChildMarker watchId={watchId} coordinate={fix} isSmall />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  largeThumbnail: { height: 2 * THUMBNAIL_HEIGHT },
});
