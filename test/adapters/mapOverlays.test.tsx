import './support/nativeModules';
import { act, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import type { MapMarkerProps } from '../../src/platform/map';
import { MapMarker } from '../../src/platform/native/map/MapMarker';
import {
  MapCircle,
  MapPolyline,
} from '../../src/platform/native/map/MapShapes';
import {
  emitNativeEvent,
  getNativeProps,
  getNativeView,
} from './support/nativeViews';

const MARKER = 'RNMapsMarker';
const CIRCLE = Platform.OS === 'ios' ? 'AIRMapCircle' : 'RNMapsCircle';
const POLYLINE = Platform.OS === 'ios' ? 'AIRMapPolyline' : 'RNMapsPolyline';
const COORDINATE = { lat: 44, lng: -123 };
const LAT_LNG = { latitude: 44, longitude: -123 };
const STROKE = { strokeColor: '#19A474', strokeWidth: 2 };

jest.useFakeTimers();

function createMarker(props: Partial<MapMarkerProps> = {}) {
  return (
    <MapMarker
      coordinate={COORDINATE}
      size={{ width: 40, height: 60 }}
      anchor={{ x: 0.5, y: 1 }}
      contentKey="fox"
      {...props}
    >
      <View />
    </MapMarker>
  );
}

describe('MapMarker', () => {
  it('anchors the same point on Google Maps and Apple Maps', () => {
    render(createMarker());

    expect(getNativeProps(MARKER)).toMatchObject({
      coordinate: LAT_LNG,
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -30 },
    });
  });

  it('stops rasterizing its children once they are drawn', () => {
    render(createMarker());

    act(() => jest.advanceTimersByTime(500));

    expect(getNativeProps(MARKER).tracksViewChanges).toBe(false);
  });

  it('rasterizes its children again when contentKey changes', () => {
    render(createMarker());
    act(() => jest.advanceTimersByTime(500));

    screen.rerender(createMarker({ contentKey: 'bear' }));

    expect(getNativeProps(MARKER).tracksViewChanges).toBe(true);
  });

  it('replaces the native marker when size changes', () => {
    render(createMarker());
    const initialMarker = getNativeView(MARKER);

    screen.rerender(createMarker({ size: { width: 20, height: 20 } }));

    expect(getNativeView(MARKER)).not.toBe(initialMarker);
  });

  it('is not draggable without onDragEnd', () => {
    render(createMarker());

    expect(getNativeProps(MARKER).draggable).toBe(false);
  });

  it('is draggable with onDragEnd', () => {
    render(createMarker({ onDragEnd: jest.fn() }));

    expect(getNativeProps(MARKER).draggable).toBe(true);
  });

  it.each(['onDrag', 'onDragEnd'])(
    'calls %s with the coordinate',
    eventName => {
      const listener = jest.fn();
      render(createMarker({ [eventName]: listener }));

      emitNativeEvent(MARKER, eventName, { coordinate: LAT_LNG });

      expect(listener).toHaveBeenCalledWith(COORDINATE);
    },
  );
});

describe('MapCircle', () => {
  beforeEach(() => {
    render(
      <MapCircle
        {...STROKE}
        center={COORDINATE}
        radiusM={200}
        fillColor="#FFFFFF"
      />,
    );
  });

  it('passes its center and its radius in meters', () => {
    expect(getNativeProps(CIRCLE)).toMatchObject({
      center: LAT_LNG,
      radius: 200,
    });
  });

  it('measures strokeWidth in points on iOS and in pixels on Android', () => {
    expect(getNativeProps(CIRCLE).strokeWidth).toBe(
      Platform.select({ ios: 2, android: 4 }),
    );
  });
});

describe('MapPolyline', () => {
  it('draws geodesic segments', () => {
    render(<MapPolyline {...STROKE} coordinates={[COORDINATE]} />);

    expect(getNativeProps(POLYLINE)).toMatchObject({
      ...STROKE,
      coordinates: [LAT_LNG],
      geodesic: true,
    });
  });

  it('measures dashes in points on iOS and in pixels on Android', () => {
    render(<MapPolyline {...STROKE} coordinates={[COORDINATE]} isDashed />);

    expect(getNativeProps(POLYLINE).lineDashPattern).toEqual(
      Platform.select({ ios: [4, 8], android: [8, 16] }),
    );
  });
});
