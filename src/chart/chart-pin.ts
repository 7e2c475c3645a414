import type { Coordinate } from '@/geometry/coordinates';
import type { Rect } from '@/services/map';
import type { Spot } from '@/spots/spot';

export interface ChartPin extends Coordinate {
  id: string;
  name: string;
  /** One or two characters, such as a quality. A pin with a badge is drawn large, and one without as a dot. */
  badge?: string;
}

/** The tip is at the origin. The room above the head puts a label level with the head. */
const LARGE_PIN_FRAME: Rect = { x: -14, y: -47, width: 28, height: 47 };
const DOT_FRAME: Rect = { x: -6, y: -6, width: 12, height: 12 };

/** Returns the area that the pin covers, which its label sits beside. */
export function getPinFrame({ badge }: ChartPin): Rect {
  return badge === undefined ? DOT_FRAME : LARGE_PIN_FRAME;
}

/** Returns a pin for each spot. The selected one is large and shows its next wake's quality. */
export function createSpotPins(
  spots: readonly Spot[],
  selectedSpot: Spot | undefined,
  quality: number | undefined,
): ChartPin[] {
  return spots.map(({ id, name, lat, lon }) => ({
    id,
    name,
    lat,
    lon,
    badge: id === selectedSpot?.id ? String(quality ?? '–') : undefined,
  }));
}
