import { sortBy } from 'es-toolkit';
import { forEachInSlices } from '../common/event-loop.js';
import type { Coordinate } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { isInsideStandOff } from '../forecast/pin-hazards.js';
import { isWakeBlocked } from '../geography/land.js';
import type { RecordedTransit } from '../route-prediction/transit.js';
import { unpackPoints } from '../ship-history/history-tracks.js';
import type { VesselType } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { type Pass, PassFinder } from '../wakes/passes.js';
import { getWakeHeightM } from '../wakes/wake-model.js';
import { createWakeSource } from '../wakes/wake-source.js';

/** Transits of one vessel overlap after a change of leader, and where an import repeats the live feed. */
const DUPLICATE_INTERVAL_MS = 10 * MINUTE_MS;

export interface PastWake {
  mmsi: number;
  vesselType: VesselType;
  pass: Pass;
  /** Before the spot's correction. */
  heightM: number;
}

/** Returns the wakes of `transits` that reached `spot` from a safe distance, each once. */
export async function findPastWakes(
  transits: readonly RecordedTransit[],
  spot: Coordinate,
): Promise<PastWake[]> {
  const wakes: PastWake[] = [];
  await forEachInSlices(transits, (transit) => {
    for (const pass of new PassFinder(unpackPoints(transit.track)).findPasses(spot)) {
      if (isWakeBlocked(pass.point, spot)) continue;
      const source = createWakeSource(transit, { ...pass.point, courseDeg: pass.courseDeg });
      if (isInsideStandOff(pass.distanceM, source.beamM)) continue;
      const heightM = getWakeHeightM(source, pass.distanceM);
      wakes.push({
        mmsi: transit.mmsi,
        vesselType: isShuttle(transit) ? 'ferry' : transit.type,
        pass,
        heightM,
      });
    }
  });
  return sortBy(wakes, ['mmsi', ({ pass }) => pass.point.timeMs]).filter((wake, index, sortedWakes) => {
    const previous = sortedWakes[index - 1];
    return (
      previous?.mmsi !== wake.mmsi ||
      wake.pass.point.timeMs - previous.pass.point.timeMs > DUPLICATE_INTERVAL_MS
    );
  });
}
