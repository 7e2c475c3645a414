import { round } from 'es-toolkit';
import { roundCoordinate } from '../common/geometry.js';
import { SECOND_MS } from '../common/units.js';
import {
  getWakeHeightM,
  getWakePeriodS,
  MIN_WAKE_SPEED_KN,
  WAKE_REFERENCE_DISTANCE_M,
} from '../wakes/wake-model.js';
import { createWakeSource } from '../wakes/wake-source.js';
import { isFixStale, type Vessel } from './vessel.js';
import type { VesselResponse } from './vessels.schemas.js';

/** The store replaces a vessel object on change, and many requests list it before then. */
const responsesByVessel = new WeakMap<Vessel, VesselResponse>();

export function toVesselResponse(vessel: Vessel, nowMs: number): VesselResponse {
  let response = responsesByVessel.get(vessel);
  if (response?.isStale !== isFixStale(vessel, nowMs)) {
    response = createVesselResponse(vessel, nowMs);
    responsesByVessel.set(vessel, response);
  }
  return response;
}

/** Rounds each value to the precision that it has in AIS, since further digits do not compress. */
function createVesselResponse(vessel: Vessel, nowMs: number): VesselResponse {
  const { mmsi, name, type, lengthM, beamM, sog, cog, heading } = vessel;
  return {
    mmsi,
    name,
    type,
    lengthM,
    beamM,
    sog: sog === null ? null : round(sog, 1),
    cog: cog === null ? null : round(cog, 1) % 360,
    heading: heading === null ? null : round(heading) % 360,
    ...roundCoordinate(vessel),
    updatedAt: new Date(Math.floor(vessel.timeMs / SECOND_MS) * SECOND_MS).toISOString(),
    isStale: isFixStale(vessel, nowMs),
    wakeHeightM: getReferenceWakeHeightM(vessel),
    wakePeriodS: sog === null || sog < MIN_WAKE_SPEED_KN ? null : round(getWakePeriodS(sog), 1),
  };
}

function getReferenceWakeHeightM(vessel: Vessel): number | null {
  const { lengthM, lat, lon, timeMs, sog, cog } = vessel;
  if (sog !== null && sog < MIN_WAKE_SPEED_KN) return 0;
  if (sog === null || lengthM === null) return null;
  const source = createWakeSource(vessel, { lat, lon, timeMs, speedKn: sog, courseDeg: cog });
  return round(getWakeHeightM(source, WAKE_REFERENCE_DISTANCE_M), 2);
}
