import type { Coordinate, WithId } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { BackButton, HeaderRow } from '../../components/Header';
import { GeofenceOutline } from '../../components/map/GeofenceOutline';
import { MapCaption } from '../../components/map/MapCaption';
import { MapScreen } from '../../components/map/MapScreen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { formatRadius } from '../../format/geofence';
import { useEditorRegion } from '../../hooks/geofences/useEditorRegion';
import { useGeofenceForm } from '../../hooks/geofences/useGeofenceForm';
import { useGeofences } from '../../hooks/useWatch';
import { spacing } from '../../theme/tokens';
import { DraggableCircle } from './DraggableCircle';
import { GeofenceFormPanel } from './GeofenceFormPanel';
import { PlaceSearchBar } from './PlaceSearchBar';

interface GeofenceEditorProps {
  watchId: string;
  /** Undefined for a new geofence. */
  geofence?: WithId<Geofence>;
  initialCenter?: Coordinate;
  isDeleted: boolean;
}

export function GeofenceEditor({
  watchId,
  geofence,
  initialCenter,
  isDeleted,
}: GeofenceEditorProps): ReactNode {
  const form = useGeofenceForm(watchId, geofence, initialCenter);
  const { center, radiusM } = form.draft;
  const region = useEditorRegion(watchId, center, radiusM);
  const otherGeofences = useGeofences(watchId).filter(
    ({ id }) => id !== geofence?.id,
  );
  const [isHintVisible, setIsHintVisible] = useState(!geofence);

  function moveCircle(coordinate: Coordinate): void {
    setIsHintVisible(false);
    form.updateDraft({ center: coordinate });
  }

  return (
    <>
      <MapScreen
        description={
          center
            ? `Map of a fence with a radius of ${formatRadius(radiusM)}`
            : 'Map'
        }
        region={region}
        onPress={coordinate =>
          Keyboard.isVisible() ? Keyboard.dismiss() : moveCircle(coordinate)
        }
        header={
          <>
            <HeaderRow>
              <BackButton />
              <PlaceSearchBar
                onSelect={place => form.updateDraft({ center: place })}
              />
            </HeaderRow>
            {center && isHintVisible && (
              <MapCaption
                icon={Move}
                tone="primary"
                label="Tap the map, or hold and drag"
                style={styles.hint}
              />
            )}
          </>
        }
        panel={
          <GeofenceFormPanel
            watchId={watchId}
            geofence={geofence}
            form={form}
          />
        }
      >
        {otherGeofences.map(other => (
          // Drawn in the disabled style, so that only the edited circle is green.
          <GeofenceOutline
            key={other.id}
            geofence={{ ...other, enabled: false }}
          />
        ))}
        {center && (
          <DraggableCircle
            center={center}
            radiusM={radiusM}
            onMove={moveCircle}
          />
        )}
      </MapScreen>
      <UnsavedChangesGuard hasChanges={form.hasChanges && !isDeleted} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center', marginHorizontal: spacing.screen },
});
