import type { ReactNode } from 'react';
import { useOpenedGeofence } from '../../hooks/geofences/useOpenedGeofence';
import { useUserId } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { GeofenceEditor } from './GeofenceEditor';
import { ReadOnlyGeofence } from './ReadOnlyGeofence';

export function GeofenceEditorScreen({
  route,
}: ScreenProps<'GeofenceEditor'>): ReactNode {
  const { watchId, geofenceId, center } = route.params;
  const userId = useUserId();
  const { geofence, isDeleted } = useOpenedGeofence(watchId, geofenceId);
  return geofence && geofence.ownerId !== userId ? (
    <ReadOnlyGeofence watchId={watchId} geofence={geofence} />
  ) : (
    <GeofenceEditor
      watchId={watchId}
      geofence={geofence}
      initialCenter={center}
      isDeleted={isDeleted}
    />
  );
}
