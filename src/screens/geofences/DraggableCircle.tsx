import type { Coordinate } from '@pipit/domain/types/common';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useAdapters } from '../../contexts/DependenciesContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../theme/tokens';

const MARKER_SIZE = { width: 64, height: 64 };
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };

interface DraggableCircleProps {
  center: Coordinate;
  radiusM: number;
  onMove: (center: Coordinate) => void;
}

/** A native circle cannot be dragged, so it follows a marker at its center. */
export function DraggableCircle({
  center,
  radiusM,
  onMove,
}: DraggableCircleProps): ReactNode {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const styles = useStyles();
  const [dragCoordinate, setDragCoordinate] = useState<Coordinate | null>(null);
  return (
    <>
      <map.Circle
        center={dragCoordinate ?? center}
        radiusM={radiusM}
        strokeWidth={2}
        strokeColor={colors.geofence}
        fillColor={colors.geofenceFill}
        zIndex={2}
      />
      <map.Marker
        coordinate={center}
        size={MARKER_SIZE}
        anchor={MARKER_ANCHOR}
        contentKey="handle"
        zIndex={20}
        onDrag={setDragCoordinate}
        onDragEnd={coordinate => {
          setDragCoordinate(null);
          onMove(coordinate);
        }}
      >
        <View testID="geofence-handle" style={styles.box}>
          <View style={styles.handle}>
            <Icon glyph={Move} color="onFill" />
          </View>
        </View>
      </map.Marker>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  box: { ...MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.floating,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
