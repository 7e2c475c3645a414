import type { ComponentType, ReactNode, Ref } from 'react';
import type { Coordinate } from '@/geometry/coordinates';

export type BoundingBox = [west: number, south: number, east: number, north: number];

/** Screen points, with y growing downward. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface MapHandle {
  fitBounds(bounds: BoundingBox, options: { isAnimated: boolean }): void;
}

/** A north-up Web Mercator map that fills its parent. Its children are markers and polylines. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialBounds: BoundingBox;
  isInteractive: boolean;
  size: Size;
  /** Width of the left edge that is drawn over. The provider's logo moves clear of it. */
  coveredLeftWidth: number;
  /** Called with the visible bounds when the map comes to rest. */
  onBoundsChange(bounds: BoundingBox): void;
  onLongPress?(coordinate: Coordinate): void;
  children?: ReactNode;
}

export interface MarkerHandle {
  /** Moves the marker without a React render. */
  setCoordinate(coordinate: Coordinate): void;
}

export interface MarkerProps {
  ref?: Ref<MarkerHandle>;
  coordinate: Coordinate;
  /** The box that holds `children`, relative to `coordinate`. Android clips anything outside it. */
  frame: Rect;
  zIndex: number;
  /** A marker without a label is decoration, which screen readers skip. */
  accessibilityLabel?: string;
  onPress?(): void;
  children: ReactNode;
}

export interface PolylineProps {
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  /** Solid when omitted. */
  dashPattern?: readonly [dashLength: number, gapLength: number];
}

export interface MapComponents {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
  Polyline: ComponentType<PolylineProps>;
}
