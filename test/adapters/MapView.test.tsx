import './support/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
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

jest.useFakeTimers();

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

/** Runs the next animation frame and returns the arguments of every fit so far. */
function collectFitCalls() {
  jest.runOnlyPendingTimers();
  return animateToRegion.mock.calls;
}

function layOutMap(height: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(createMap(props));
  emitNativeEvent(MAP, 'onMapReady');
  layOutMap(800);
  jest.runOnlyPendingTimers();
}

it('fits a region on the antimeridian without animation at first', () => {
  renderReadyMap();

  expect(collectFitCalls()).toEqual([[NATIVE_REGION, 0]]);
});

it('does not fit the region before the map is ready', () => {
  render(createMap());

  layOutMap(800);

  expect(collectFitCalls()).toEqual([]);
});

it.each([0, 400])(
  'does not fit the region into a height of %i with 400 of padding',
  height => {
    render(createMap());

    emitNativeEvent(MAP, 'onMapReady');
    layOutMap(height);

    expect(collectFitCalls()).toEqual([]);
  },
);

it.each([
  ['region', { region: { ...REGION } }],
  ['padding', { padding: { ...PADDING, bottom: 200 } }],
])('animates to the region when %s changes', (_name, props) => {
  renderReadyMap();

  screen.rerender(createMap(props));

  expect(collectFitCalls().at(-1)).toEqual([NATIVE_REGION, 250]);
});

it('keeps the viewport when it renders with equal padding', () => {
  renderReadyMap();

  screen.rerender(createMap());

  expect(collectFitCalls()).toHaveLength(1);
});

it('keeps a panned viewport when its height changes', () => {
  renderReadyMap();
  emitNativeEvent(MAP, 'onPanDrag');

  layOutMap(700);

  expect(collectFitCalls()).toHaveLength(1);
});

it('fits a new region after a pan', () => {
  renderReadyMap();
  emitNativeEvent(MAP, 'onPanDrag');

  screen.rerender(createMap({ region: { ...REGION } }));

  expect(collectFitCalls()).toHaveLength(2);
});

it('fits the region again when the native map is recreated', () => {
  renderReadyMap();

  emitNativeEvent(MAP, 'onMapReady');

  expect(collectFitCalls()).toHaveLength(2);
});

it('remounts its children when the native map is recreated', () => {
  renderReadyMap({ children: <Text>Overlay</Text> });
  const initialOverlay = screen.getByText('Overlay');

  emitNativeEvent(MAP, 'onMapReady');

  expect(screen.getByText('Overlay')).not.toBe(initialOverlay);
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

it('renders a thumbnail as a lite map', () => {
  render(createMap({ isInteractive: false }));

  expect(getNativeProps(MAP).liteMode).toBe(true);
});

it('passes no touches to a thumbnail', () => {
  render(createMap({ isInteractive: false }));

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
