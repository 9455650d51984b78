import { getGeofenceCenter } from '@pipit/domain/geofence';
import type { GeofenceSettings } from '@pipit/domain/types/geofence';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GeofenceOutline } from '../../components/map/GeofenceOutline';
import { MapView } from '../../components/map/MapView';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useCircleRegion } from '../../hooks/useCircleRegion';
import { radii } from '../../theme/tokens';

const VIEWPORT_SCALE = 1.45;
const MAX_SIZE = 88;
const MAX_WINDOW_FRACTION = 0.225;

export function GeofenceThumbnail({
  geofence,
}: {
  geofence: GeofenceSettings;
}): ReactNode {
  const styles = useStyles();
  const size = Math.min(
    MAX_SIZE,
    Math.round(useWindowDimensions().width * MAX_WINDOW_FRACTION),
  );
  const region = useCircleRegion(
    getGeofenceCenter(geofence),
    geofence.radiusM * VIEWPORT_SCALE,
  );
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <MapView
        description={`Map of ${geofence.name}`}
        region={region}
        isInteractive={false}
      >
        <GeofenceOutline geofence={geofence} />
      </MapView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
}));
