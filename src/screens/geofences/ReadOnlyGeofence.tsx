import { getGeofenceCenter } from '@pipit/domain/geofence';
import type { WithId } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton, HeaderRow } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { GeofenceOutline } from '../../components/map/GeofenceOutline';
import { MapPanel, MapScreen } from '../../components/map/MapScreen';
import { Text } from '../../components/Text';
import {
  formatExpectedArrival,
  formatGeofenceSummary,
} from '../../format/geofence';
import { useGeofenceOwner } from '../../hooks/geofences/useGeofenceOwner';
import { useCircleRegion } from '../../hooks/useCircleRegion';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsPrimaryGuardian } from '../../hooks/useWatch';
import { spacing } from '../../theme/tokens';
import { DeleteGeofenceButton } from './DeleteGeofenceButton';

const VIEWPORT_SCALE = 1.4;

interface ReadOnlyGeofenceProps {
  watchId: string;
  geofence: WithId<Geofence>;
}

/** Another guardian's geofence. The primary guardian can delete it. */
export function ReadOnlyGeofence({
  watchId,
  geofence,
}: ReadOnlyGeofenceProps): ReactNode {
  const isPrimaryGuardian = useIsPrimaryGuardian(watchId);
  const currentTime = useCurrentTime();
  const { ownerLabel } = useGeofenceOwner(watchId, geofence);
  const { name, radiusM, enabled, expectedArrival } = geofence;
  const region = useCircleRegion(
    getGeofenceCenter(geofence),
    radiusM * VIEWPORT_SCALE,
  );
  return (
    <MapScreen
      description={`Map of ${name}`}
      region={region}
      header={
        <HeaderRow>
          <BackButton />
        </HeaderRow>
      }
      panel={
        <MapPanel>
          <View style={styles.heading}>
            <View style={styles.text}>
              <Text role="heading" variant="title">
                {name}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {formatGeofenceSummary(geofence)}
              </Text>
            </View>
            {isPrimaryGuardian && (
              <DeleteGeofenceButton watchId={watchId} geofence={geofence} />
            )}
          </View>
          <ListCard isInset>
            {!enabled && (
              <ListRow
                icon={Pause}
                tone="warning"
                title="Paused"
                subtitle="This fence sends no alerts."
              />
            )}
            {enabled && expectedArrival && (
              <ListRow
                icon={Clock}
                tone="info"
                title="Expected here"
                subtitle={formatExpectedArrival(expectedArrival, currentTime)}
              />
            )}
            <ListRow
              icon={Lock}
              tone="info"
              title={`Added by ${ownerLabel}`}
              subtitle="Only they can change this fence."
            />
          </ListCard>
        </MapPanel>
      }
    >
      <GeofenceOutline geofence={geofence} hasLabel />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
