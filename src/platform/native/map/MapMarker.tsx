import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../../map';
import { convertToCoordinate, convertToLatLng } from './coordinates';

/** Covers the layout of children and the decoding of an image among them. */
const RASTERIZATION_DURATION_MS = 500;

export function MapMarker({
  coordinate,
  size,
  anchor,
  contentKey,
  zIndex,
  onPress,
  onDrag,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const [isRasterizing, setIsRasterizing] = useState(true);

  useEffect(() => {
    setIsRasterizing(true);
    const timer = setTimeout(
      () => setIsRasterizing(false),
      RASTERIZATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      // On iOS, a marker's frame never shrinks, which would displace smaller children.
      key={`${size.width}x${size.height}`}
      coordinate={convertToLatLng(coordinate)}
      // Google Maps reads anchor and Apple Maps reads centerOffset.
      anchor={anchor}
      centerOffset={{
        x: (0.5 - anchor.x) * size.width,
        y: (0.5 - anchor.y) * size.height,
      }}
      zIndex={zIndex}
      tracksViewChanges={isRasterizing}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDrag={event =>
        onDrag?.(convertToCoordinate(event.nativeEvent.coordinate))
      }
      onDragEnd={event =>
        onDragEnd?.(convertToCoordinate(event.nativeEvent.coordinate))
      }
    >
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}
