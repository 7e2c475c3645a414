import { sortBy } from 'es-toolkit';
import { forEachInSlices } from '../common/event-loop.js';
import { type Coordinate, createRuler } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { isInsideStandOff } from '../forecast/pin-hazards.js';
import { isWakeBlocked } from '../geography/land.js';
import type { RecordedTransit } from '../route-prediction/transit.js';
import { unpackPoints } from '../ship-history/history-tracks.js';
import type { VesselType } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { PassFinder } from '../wakes/passes.js';
import { getWakeHeightM, MAX_PASS_DISTANCE_M } from '../wakes/wake-model.js';
import { createWakeSource } from '../wakes/wake-source.js';

/** Tracks of one vessel overlap at their ends, after a change of leader, and where an import repeats the live feed. */
const DUPLICATE_INTERVAL_MS = 10 * MINUTE_MS;
/** Every segment of 5 min that comes within the largest pass distance has an end within this radius. */
export const PAST_WAKE_SEARCH_RADIUS_M = MAX_PASS_DISTANCE_M + 1000;

/** It has few fields, because a busy spot has thousands. */
export interface PastWake extends Coordinate {
  vesselType: VesselType;
  courseDeg: number;
  arrivalTimeMs: number;
  /** Before the spot's correction. */
  heightM: number;
}

/** Returns the wakes of `transits` that reached `spot` from a safe distance, each once, at the position of its pass. */
export async function findPastWakes(
  transits: readonly RecordedTransit[],
  spot: Coordinate,
): Promise<PastWake[]> {
  const ruler = createRuler(spot.lat);
  const lastPassTimesMsByMmsi = new Map<number, number>();
  const wakes: PastWake[] = [];
  await forEachInSlices(sortBy(transits, [({ track }) => track.startMs]), (transit) => {
    const vesselType = isShuttle(transit) ? 'ferry' : transit.type;
    const passes = new PassFinder(unpackPoints(transit.track)).findPasses(spot, { ruler });
    for (const { point, distanceM, courseDeg, arrivalTimeMs } of passes) {
      const { lat, lon, timeMs, speedKn } = point;
      if (timeMs - (lastPassTimesMsByMmsi.get(transit.mmsi) ?? -Infinity) <= DUPLICATE_INTERVAL_MS) continue;
      lastPassTimesMsByMmsi.set(transit.mmsi, timeMs);
      // The current is left out: it averages out over four weeks, and predicting each day of it is slow.
      const source = createWakeSource(transit, { lat, lon, timeMs, speedKn, courseDeg: null });
      if (isInsideStandOff(distanceM, source.beamM) || isWakeBlocked(point, spot)) continue;
      wakes.push({
        lat,
        lon,
        vesselType,
        courseDeg,
        arrivalTimeMs,
        heightM: getWakeHeightM(source, distanceM),
      });
    }
  });
  return wakes;
}
