import type { Region } from '@pipit/domain/geo';
import type { LeafletEventHandlerFnMap } from 'leaflet';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import type { MapPadding, MapViewProps } from '../../../src/platform/map';
import { Basemap } from './Basemap';
import { fitRegion } from './fitRegion';
import {
  CenterLongitudeContext,
  MapContext,
  wrapCoordinate,
} from './mapContext';
import { MAP_PALETTES } from './palettes';
import { useLeafletMap } from './useLeafletMap';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export function MapView({
  region,
  padding: { top, right, bottom, left } = NO_PADDING,
  colorScheme,
  isInteractive,
  onPress,
  onPanStart,
  onVisibleSpanChange,
  children,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const hasFittedRef = useRef(false);
  const pannedRegionRef = useRef<Region>(null);
  const map = useLeafletMap(containerRef);
  const palette = MAP_PALETTES[colorScheme];
  const padding = useMemo(
    () => ({ top, right, bottom, left }),
    [top, right, bottom, left],
  );

  useLayoutEffect(() => {
    if (!map) {
      return;
    }
    const fitUnlessPanned = (isAnimated: boolean): void => {
      if (pannedRegionRef.current !== region) {
        fitRegion(map, region, padding, isAnimated);
      }
    };
    fitUnlessPanned(isInteractive && hasFittedRef.current);
    hasFittedRef.current = true;
    const refitRegion = (): void => fitUnlessPanned(false);
    map.on('resize', refitRegion);
    return () => {
      map.off('resize', refitRegion);
    };
  }, [map, region, padding, isInteractive]);

  useEffect(() => {
    if (!map) {
      return;
    }
    const handlers: LeafletEventHandlerFnMap = {
      click: ({ latlng }) => onPress?.(wrapCoordinate(latlng)),
      dragstart() {
        pannedRegionRef.current = region;
        onPanStart?.();
      },
      moveend: () =>
        onVisibleSpanChange?.(
          map.getBounds().getEast() - map.getBounds().getWest(),
        ),
    };
    map.on(handlers);
    return () => {
      map.off(handlers);
    };
  }, [map, region, onPress, onPanStart, onVisibleSpanChange]);

  return (
    <div
      className="map-view"
      data-interactive={isInteractive}
      style={{ background: palette.land }}
    >
      {map && (
        <MapContext value={map}>
          <Basemap palette={palette} padding={padding} />
          <CenterLongitudeContext value={Math.round(region.lng)}>
            {children}
          </CenterLongitudeContext>
        </MapContext>
      )}
      <div ref={containerRef} />
    </div>
  );
}
