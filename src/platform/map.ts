import type { Region } from '@pipit/domain/geo';
import type { Coordinate } from '@pipit/domain/types/common';
import type { ComponentType, ReactNode } from 'react';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  /**
   * Fitted inside padding on mount and when the object's identity changes. Until
   * the user pans, it is also fitted when padding or the map's size changes.
   */
  region: Region;
  /** The edges that headers and sheets cover, in points. */
  padding?: MapPadding;
  colorScheme: 'light' | 'dark';
  /** False renders a static thumbnail that receives no touches. */
  isInteractive: boolean;
  onPress?: (coordinate: Coordinate) => void;
  /** Called when the user starts to pan. */
  onPanStart?: () => void;
  /** Called after each fit, pan or zoom with the visible width in degrees. */
  onVisibleSpanChange?: (lngDelta: number) => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinate: Coordinate;
  /** The fixed size of the box that holds children, in points. */
  size: { width: number; height: number };
  /** The point of the box that lies on coordinate, as fractions of size. */
  anchor: { x: number; y: number };
  /** Native maps rasterize children and redraw them only when this value changes. */
  contentKey: string;
  zIndex?: number;
  onPress?: () => void;
  onDrag?: (coordinate: Coordinate) => void;
  /** The marker is draggable when this is set. */
  onDragEnd?: (coordinate: Coordinate) => void;
  children: ReactNode;
}

interface StrokeProps {
  strokeColor: string;
  strokeWidth: number;
  isDashed?: boolean;
  zIndex?: number;
}

export interface MapCircleProps extends StrokeProps {
  center: Coordinate;
  radiusM: number;
  fillColor: string;
}

export interface MapPolylineProps extends StrokeProps {
  /** Each segment takes the shorter direction around the antimeridian. */
  coordinates: readonly Coordinate[];
}

/** View fills its parent. The overlays are rendered as its descendants. */
export interface MapAdapter {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
  Polyline: ComponentType<MapPolylineProps>;
}
