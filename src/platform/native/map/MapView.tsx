import type { Region } from '@pipit/domain/geo';
import {
  Fragment,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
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
  const pannedRegionRef = useRef<Region>(null);
  // Android emits onMapReady again when a hidden screen returns, after restoring
  // the camera from before it was hidden and each shape from its initial props.
  const [readyCount, setReadyCount] = useState(0);
  const [height, setHeight] = useState(0);
  const isAnimated = !useReducedMotion() && isInteractive;
  const { top, right, bottom, left } = padding;

  useEffect(() => {
    if (pannedRegionRef.current === region) {
      return;
    }
    // Google Maps throws when it fits bounds into a viewport without an area.
    if (readyCount === 0 || height <= top + bottom) {
      return;
    }
    // Android runs a view command before it mounts the size and padding of the same frame.
    const frameId = requestAnimationFrame(() => {
      // fitToCoordinates would span the globe across the antimeridian on iOS.
      mapRef.current?.animateToRegion(
        convertToNativeRegion(region),
        isAnimated && hasFittedRef.current ? FIT_ANIMATION_MS : 0,
      );
      hasFittedRef.current = true;
      isPanningRef.current = false;
    });
    return () => cancelAnimationFrame(frameId);
  }, [readyCount, isAnimated, height, region, top, right, bottom, left]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(convertToCoordinate(nativeEvent.coordinate));
    }
  }

  // Apple Maps does not report isGesture in onRegionChangeStart.
  function handlePanDrag(): void {
    if (!isPanningRef.current) {
      isPanningRef.current = true;
      pannedRegionRef.current = region;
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
        // Otherwise, a press on the label of a school or park does not reach onPress.
        poiClickEnabled={false}
        onMapReady={() => setReadyCount(count => count + 1)}
        onPress={handlePress}
        onPanDrag={handlePanDrag}
        onRegionChangeComplete={({ longitudeDelta }) => {
          isPanningRef.current = false;
          onVisibleSpanChange?.(longitudeDelta);
        }}
      >
        {readyCount > 0 && <Fragment key={readyCount}>{children}</Fragment>}
      </NativeMapView>
    </View>
  );
}
