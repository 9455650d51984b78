import type { AlertPosition } from '@pipit/domain/alertPosition';
import { getDistanceM } from '@pipit/domain/geo';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { MapCaption } from '../../components/map/MapCaption';
import { MapView } from '../../components/map/MapView';
import { PositionOverlay } from '../../components/map/PositionOverlay';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { SosTracking } from '../../hooks/alerts/useSosTracking';
import { useFollowedRegion } from '../../hooks/map/useFollowedRegion';
import { useCircleRegion } from '../../hooks/useCircleRegion';
import type { MapPadding } from '../../platform/map';
import { radii, spacing } from '../../theme/tokens';

const MIN_SURROUNDINGS_RADIUS_M = 140;
const COMPACT_SURROUNDINGS_RADIUS_M = 50;
const VIEWPORT_SCALE = 1.15;
/** The marker extends above its coordinate by this much. */
const MARKER_HEIGHT = 64;
const MAP_PADDING: MapPadding = {
  top: radii.sheet + MARKER_HEIGHT,
  right: spacing.screen,
  bottom: radii.sheet,
  left: spacing.screen,
};

interface SosMapProps {
  watchId: string;
  position: AlertPosition;
  tracking: SosTracking;
  /** A short map omits the caption, which would cover the marker, and does not zoom out to the trail. */
  isCompact: boolean;
}

export function SosMap({
  watchId,
  position,
  tracking,
  isCompact,
}: SosMapProps): ReactNode {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const { trail, isLive, trackingLabel, headline } = tracking;
  const surroundingsRadiusM = isCompact
    ? COMPACT_SURROUNDINGS_RADIUS_M
    : Math.max(
        MIN_SURROUNDINGS_RADIUS_M,
        ...trail.map(point => getDistanceM(point, position)),
      );
  const { region, stopFollowing, resumeFollowing } = useFollowedRegion(
    useCircleRegion(
      position,
      Math.max(surroundingsRadiusM, position.accuracyM) * VIEWPORT_SCALE,
    ),
  );
  return (
    <View style={styles.container}>
      <MapView
        description={`Map. ${headline}`}
        region={region}
        padding={MAP_PADDING}
        isInteractive
        onPanStart={stopFollowing}
      >
        {trail.length > 1 && (
          <map.Polyline
            coordinates={trail}
            strokeColor={colors.sos}
            strokeWidth={5}
            zIndex={3}
          />
        )}
        <PositionOverlay watchId={watchId} position={position} variant="sos" />
      </MapView>
      <View style={styles.controls}>
        <IconButton
          icon={LocateFixed}
          label="Center the map"
          onPress={resumeFollowing}
        />
        {!isCompact && (
          <MapCaption
            icon={isLive ? Radio : Clock}
            tone={isLive ? 'danger' : 'neutral'}
            label={trackingLabel}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The map extends under the rounded corners of the banner and the panel.
  container: { flex: 1, marginVertical: -radii.sheet },
  controls: {
    marginTop: radii.sheet + spacing.sm,
    marginHorizontal: spacing.screen,
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
