import { polygonHull } from 'geometric';
import type { Hull } from './hull.js';
import { type Offset, rotateToHeading, roundShape } from './offsets.js';
import type { WarningZone } from './vessel-shapes.schemas.js';
import { getZoneShapes, type ZoneShapes } from './zones.js';

/** Returns the zones that contain the real ones wherever on the hull the antenna is. */
function getZonesForAnyAntenna(hull: Hull): Omit<ZoneShapes, 'outline'> {
  const { lengthM, beamM, bowBearingDeg } = hull;
  if (bowBearingDeg === null) return getZoneShapes({ ...hull, lengthM: 2 * lengthM, beamM: 2 * beamM });

  // The hull can be half its length ahead or astern, but only half its beam to either side.
  const corners = [-1, 1].flatMap((x) => [-1, 1].map((y): Offset => [(x * beamM) / 2, (y * lengthM) / 2]));
  const shifts = rotateToHeading(corners, bowBearingDeg);
  const expandZone = (zone: Offset[]): Offset[] =>
    polygonHull(shifts.flatMap(([eastM, northM]) => zone.map(([x, y]): Offset => [x + eastM, y + northM]))) ??
    zone;
  const { standOff, bow, tow } = getZoneShapes(hull);
  return { standOff: expandZone(standOff), bow: bow && expandZone(bow), tow: tow && expandZone(tow) };
}

/** Returns the convex polygons that the app warns about. Verification uses the plain zones. */
export function getWarningZones(hull: Hull): WarningZone[] {
  const { standOff, bow, tow } = hull.isCenterKnown ? getZoneShapes(hull) : getZonesForAnyAntenna(hull);
  const zones = [
    ['stand-off', standOff],
    ['bow', bow],
    ['tow', tow],
  ] as const;
  return zones.flatMap(([kind, polygon]) => (polygon ? [{ kind, polygon: roundShape(polygon) }] : []));
}
