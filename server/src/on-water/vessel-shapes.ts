import { round } from 'es-toolkit';
import { METERS_PER_SECOND_PER_KNOT } from '../common/units.js';
import type { Vessel, VesselFix } from '../vessels/vessel.js';
import type { WakeSource } from '../wakes/wake-model.js';
import { createHull, getHullOutline, getHullRadiusM, isSmallCraft } from './hull.js';
import { getOffsetAtBearing, roundShape } from './offsets.js';
import { getTurnRateDegPerS } from './turn-rate.js';
import type { OnWaterVessel } from './vessel-shapes.schemas.js';
import { getWakeShapes } from './wake-shapes.js';
import { getWarningZones } from './warning-zones.js';
import { getSecurityRadiusM, getZoneShapes, STAND_OFF_DISTANCE_M } from './zones.js';

/** Returns everything that the app draws and intersects for `vessel`. `wakeSource` is null if it has no wake. */
export function getVesselShapes(
  vessel: Vessel,
  wakeSource: WakeSource | null,
  track: VesselFix[],
): OnWaterVessel {
  const hull = createHull(vessel);
  const zones = getZoneShapes(hull);
  const securityRadiusM = getSecurityRadiusM(hull, vessel.type);
  const standOffRadiusM = getHullRadiusM(hull) * (hull.isCenterKnown ? 1 : 2) + STAND_OFF_DISTANCE_M;
  const keepOutRadiusM = Math.max(securityRadiusM ?? 0, standOffRadiusM);
  const courseDeg = vessel.cog ?? vessel.heading;
  const [eastMPerS, northMPerS] =
    courseDeg === null ? [0, 0] : getOffsetAtBearing(courseDeg, hull.speedKn * METERS_PER_SECOND_PER_KNOT);
  return {
    mmsi: vessel.mmsi,
    name: vessel.name,
    type: vessel.type,
    ...hull.center,
    updatedAt: new Date(vessel.timeMs).toISOString(),
    sog: vessel.sog,
    velocityMPerS: [round(eastMPerS, 3), round(northMPerS, 3)],
    turnRateDegPerS: getTurnRateDegPerS(vessel, track),
    hullOutline: roundShape(getHullOutline(hull)),
    standOffZone: roundShape(zones.standOff),
    bowZone: zones.bow && roundShape(zones.bow),
    zoneOutline: roundShape(zones.outline),
    warningZones: getWarningZones(hull),
    isSmallCraft: isSmallCraft(vessel),
    securityRadiusM: securityRadiusM && Math.ceil(securityRadiusM),
    wake:
      wakeSource && courseDeg !== null
        ? getWakeShapes({
            source: wakeSource,
            courseDeg,
            keepOutRadiusM,
            track,
            isTowing: hull.towLengthM > 0,
          })
        : null,
  };
}
