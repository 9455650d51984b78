import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { type MapPressEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapPadding, MapViewProps } from '../../map';
import { convertToCoordinate, convertToNativeRegion } from './coordinates';
import { GOOGLE_MAP_STYLES } from './googleMapStyles';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
const FIT_ANIMATION_MS = 250;

export function MapView({
  region,
  padding = NO_PADDING,
  colorScheme,
  isInteractive,
  onPress,
  onPanStart,
  onVisibleSpanChange,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const hasFittedRef = useRef(false);
  const isPanningRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const isAnimated = !useReducedMotion() && isInteractive;
  const { top, right, bottom, left } = padding;

  useEffect(() => {
    // Google Maps throws when it fits bounds into a viewport without an area.
    if (!isReady || height <= top + bottom) {
      return;
    }
    // fitToCoordinates would span the globe across the antimeridian on iOS.
    mapRef.current?.animateToRegion(
      convertToNativeRegion(region),
      isAnimated && hasFittedRef.current ? FIT_ANIMATION_MS : 0,
    );
    hasFittedRef.current = true;
    isPanningRef.current = false;
  }, [isReady, isAnimated, height, region, top, right, bottom, left]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertToCoordinate(nativeEvent.coordinate));
    }
  }

  // Apple Maps does not report isGesture in onRegionChangeStart.
  function handlePanDrag(): void {
    if (!isPanningRef.current) {
      isPanningRef.current = true;
      onPanStart?.();
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToNativeRegion(region)}
        mapPadding={padding}
        userInterfaceStyle={colorScheme}
        customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
        liteMode={!isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        onPanDrag={handlePanDrag}
        onRegionChangeComplete={({ longitudeDelta }) => {
          isPanningRef.current = false;
          onVisibleSpanChange?.(longitudeDelta);
        }}
      >
        {children}
      </NativeMapView>
    </View>
  );
}
