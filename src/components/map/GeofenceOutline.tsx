import { offsetNorth } from '@pipit/domain/geo';
import { getGeofenceCenter } from '@pipit/domain/geofence';
import type { GeofenceSettings } from '@pipit/domain/types/geofence';
import type { ReactNode } from 'react';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { getGeofenceIcon } from '../geofenceIcons';
import { MapLabel } from './MapLabel';

interface GeofenceOutlineProps {
  geofence: GeofenceSettings;
  hasLabel?: boolean;
}

export function GeofenceOutline({
  geofence,
  hasLabel = false,
}: GeofenceOutlineProps): ReactNode {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const { enabled, iconId, name, radiusM } = geofence;
  const center = getGeofenceCenter(geofence);
  return (
    <>
      <map.Circle
        center={center}
        radiusM={radiusM}
        isDashed
        strokeWidth={2}
        strokeColor={enabled ? colors.geofence : colors.offline}
        fillColor={enabled ? colors.geofenceFill : colors.inactiveFill}
        zIndex={1}
      />
      {hasLabel && (
        <MapLabel
          coordinate={offsetNorth(center, radiusM)}
          icon={getGeofenceIcon(iconId)}
          tone={enabled ? 'success' : 'neutral'}
          label={name}
        />
      )}
    </>
  );
}
