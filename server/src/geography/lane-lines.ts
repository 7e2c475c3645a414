import { once } from 'es-toolkit';
import { clipPolyline } from 'lineclip';
import type { BoundingBox, LonLat } from '../common/geometry.js';
import type { LaneLines } from './geography.schemas.js';
import { getLaneLegs, getLegLines } from './lanes.js';
import { encodePolyline } from './polyline.js';

export interface LaneLine {
  id: string;
  name: string;
  points: LonLat[];
}

/** Lanes share segments. Each is listed once, because dashed lines drawn over each other look solid. */
const getLaneLines = once((): LaneLine[] => {
  const segmentKeys = new Set<string>();
  const lines: LaneLine[] = [];
  for (const leg of getLaneLegs()) {
    for (const waypoints of getLegLines(leg)) {
      for (const [index, end] of waypoints.entries()) {
        const start = waypoints[index - 1];
        const segmentKey = String([start, end]);
        if (!start || segmentKeys.has(segmentKey)) continue;
        segmentKeys.add(segmentKey);

        const currentPoints = lines.at(-1)?.points;
        if (currentPoints?.at(-1) === start) currentPoints.push(end);
        else lines.push({ id: `${leg.id}-${lines.length}`, name: leg.name, points: [start, end] });
      }
    }
  }
  return lines;
});

/** Returns whole lines, so that their dashes stay in place as the chart moves. */
export function findLaneLinesInBox(bbox: BoundingBox): LaneLine[] {
  return getLaneLines().filter(({ points }) => clipPolyline(points, bbox).length > 0);
}

export function encodeLaneLine({ id, name, points }: LaneLine): LaneLines['lanes'][number] {
  return { id, name, polyline: encodePolyline(points) };
}
