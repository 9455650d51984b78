import { Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type RefObject } from 'react';

/** Returns a map that follows its container's size, or null until the container has a size. */
export function useLeafletMap(
  containerRef: RefObject<HTMLElement | null>,
): LeafletMap | null {
  const [sizedMap, setSizedMap] = useState<LeafletMap | null>(null);

  useEffect(() => {
    const container = containerRef.current!;
    const map = new LeafletMap(container, {
      center: [0, 0],
      zoom: 1,
      minZoom: 1,
      maxZoom: 19,
      zoomSnap: 0,
      // A CSS zoom animation fires no move events, which the basemap is redrawn on.
      zoomAnimation: false,
      trackResize: false,
      keyboard: false,
      zoomControl: false,
      attributionControl: false,
    });
    const observer = new ResizeObserver(() => {
      // The size is zero while the navigator hides the screen.
      if (container.clientWidth > 0 && container.clientHeight > 0) {
        map.invalidateSize();
        setSizedMap(map);
      }
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, [containerRef]);

  return sizedMap;
}
