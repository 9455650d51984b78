import './support/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import NativeMapView from 'react-native-maps';
import type { MapViewProps } from '../../src/platform/map';
import { MapView } from '../../src/platform/native/map/MapView';
import { emitNativeEvent, getNativeProps } from './support/nativeViews';

const MAP = 'RNMapsMapView';
const REGION = { lat: -16.8, lng: 180, latDelta: 0.01, lngDelta: 0.02 };
const NATIVE_REGION = {
  latitude: -16.8,
  longitude: 180,
  latitudeDelta: 0.01,
  longitudeDelta: 0.02,
};
const PADDING = { top: 100, right: 0, bottom: 300, left: 0 };
const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion');

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <MapView
      region={REGION}
      padding={{ ...PADDING }}
      colorScheme="light"
      isInteractive
      {...props}
    />
  );
}

function layOutMap(height: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(createMap(props));
  emitNativeEvent(MAP, 'onMapReady');
  layOutMap(800);
}

it('fits a region on the antimeridian without animation at first', () => {
  renderReadyMap();

  expect(animateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
});

it('does not fit the region before the map is ready', () => {
  render(createMap());

  layOutMap(800);

  expect(animateToRegion).not.toHaveBeenCalled();
});

it.each([0, 400])(
  'does not fit the region into a height of %i with 400 of padding',
  height => {
    render(createMap());

    emitNativeEvent(MAP, 'onMapReady');
    layOutMap(height);

    expect(animateToRegion).not.toHaveBeenCalled();
  },
);

it.each([
  ['region', { region: { ...REGION } }],
  ['padding', { padding: { ...PADDING, bottom: 200 } }],
])('animates to the region when %s changes', (_name, props) => {
  renderReadyMap();

  screen.rerender(createMap(props));

  expect(animateToRegion).toHaveBeenLastCalledWith(NATIVE_REGION, 250);
});

it('keeps the viewport when it renders with equal padding', () => {
  renderReadyMap();

  screen.rerender(createMap());

  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

it('passes the padding to the map', () => {
  renderReadyMap();

  expect(getNativeProps(MAP).mapPadding).toEqual(PADDING);
});

it('applies the dark style', () => {
  renderReadyMap({ colorScheme: 'dark' });

  expect(getNativeProps(MAP)).toMatchObject({
    userInterfaceStyle: 'dark',
    customMapStyleString: expect.stringContaining('#1E2130'),
  });
});

it('renders a thumbnail as a lite map that receives no touches', () => {
  render(createMap({ isInteractive: false }));

  expect(getNativeProps(MAP).liteMode).toBe(true);
  expect(screen.root).toHaveProp('pointerEvents', 'none');
});

it.each([
  ['press', [[{ lat: 44, lng: -123 }]]],
  ['marker-press', []],
])('maps the action %s to the onPress calls %j', (action, expectedCalls) => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  emitNativeEvent(MAP, 'onPress', {
    action,
    coordinate: { latitude: 44, longitude: -123 },
  });

  expect(onPress.mock.calls).toEqual(expectedCalls);
});

it('calls onPanStart once per gesture', () => {
  const onPanStart = jest.fn();
  renderReadyMap({ onPanStart });

  emitNativeEvent(MAP, 'onPanDrag');
  emitNativeEvent(MAP, 'onPanDrag');
  emitNativeEvent(MAP, 'onRegionChangeComplete', { region: NATIVE_REGION });
  emitNativeEvent(MAP, 'onPanDrag');

  expect(onPanStart).toHaveBeenCalledTimes(2);
});

it('reports the visible longitude span after a region change', () => {
  const onVisibleSpanChange = jest.fn();
  renderReadyMap({ onVisibleSpanChange });

  emitNativeEvent(MAP, 'onRegionChangeComplete', { region: NATIVE_REGION });

  expect(onVisibleSpanChange.mock.calls).toEqual([[0.02]]);
});
