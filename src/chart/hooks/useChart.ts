import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinate } from '@/geometry/coordinates';
import { snapBounds } from '@/map/bounds';
import {
  createViewport,
  fitViewport,
  getViewportBounds,
  type Insets,
  NO_INSETS,
  type Viewport,
} from '@/map/projection';
import type { BoundingBox, MapHandle, Size } from '@/services/map';
import { type Traffic, useTraffic } from '@/vessels/hooks/useTraffic';

/** About 20 km across a phone, which shows a ship half an hour before it passes. */
export const DEFAULT_ZOOM = 11;
/** From this zoom the chart names the shore and shows its scale. */
export const DETAIL_ZOOM = 11.5;
/** Seattle's main channel, for a rider who has no spot yet. */
const DEFAULT_CENTER: Coordinate = { lat: 47.65, lon: -122.45 };

interface ChartOptions {
  /** The camera starts here, and follows when it changes. */
  center: Coordinate | undefined;
  zoom?: number;
  /** The edges that cards cover. `center` goes in the middle of the rest. */
  insets?: Partial<Insets>;
  /** False while another screen covers the chart, which stops polling and gliding. */
  isActive?: boolean;
}

export interface Chart {
  /** Null until the chart has a size. It changes when the map comes to rest. */
  viewport: Viewport | null;
  /** The area to load data for, which is larger than the viewport and changes less often. */
  dataBounds: BoundingBox | null;
  traffic: Traffic;
  isActive: boolean;
  recenter: () => void;
  showViewport: (viewport: Viewport) => void;
  // For `ChartMap`.
  setSize: (size: Size) => void;
  setVisibleBounds: (bounds: BoundingBox) => void;
  setMap: (map: MapHandle | null) => void;
}

/** The camera and the ships of one `ChartMap`. */
export function useChart({
  center = DEFAULT_CENTER,
  zoom = DEFAULT_ZOOM,
  insets: partialInsets,
  isActive = true,
}: ChartOptions): Chart {
  const isMotionReduced = useReducedMotion();
  const [map, setMap] = useState<MapHandle | null>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [visibleBounds, setVisibleBounds] = useState<BoundingBox | null>(null);

  const insets = { ...NO_INSETS, ...partialInsets };
  const homeViewport = size && createViewport({ center, zoom }, size, insets);
  const viewport = size && visibleBounds ? fitViewport(visibleBounds, size) : homeViewport;
  const dataBounds = viewport && snapBounds(getViewportBounds(viewport));
  const traffic = useTraffic(dataBounds, isActive);

  function showViewport(nextViewport: Viewport): void {
    // `nextViewport` may predate a rotation, so only its camera is used.
    map?.fitBounds(getViewportBounds({ ...nextViewport, ...size }), {
      isAnimated: isActive && !isMotionReduced,
    });
  }

  function recenter(): void {
    if (homeViewport) showViewport(homeViewport);
  }

  // A map that is off screen may ignore a camera move, so the move waits until the chart is active.
  const [followedCenter, setFollowedCenter] = useState(center);
  if (isActive && (center.lat !== followedCenter.lat || center.lon !== followedCenter.lon))
    setFollowedCenter(center);
  const followCenter = useEffectEvent(recenter);
  useEffect(() => followCenter(), [followedCenter, size?.width]);

  return {
    viewport,
    dataBounds,
    traffic,
    isActive,
    recenter,
    showViewport,
    setSize,
    setVisibleBounds,
    setMap,
  };
}
