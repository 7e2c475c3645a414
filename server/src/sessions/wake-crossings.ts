import { type Coordinate, createRuler } from '../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { isWakeBlocked } from '../geography/land.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import { advanceFix } from '../vessels/vessel.js';
import { isRelevantVessel } from '../vessels/vessel-classes.js';
import type { VesselTrack } from '../vessels/vessel-history.js';
import { type Pass, PassFinder } from '../wakes/passes.js';
import { interpolate, interpolatePoint, type TrackPoint } from '../wakes/track.js';
import { getWakeHeightM, getWakeQuality } from '../wakes/wake-model.js';
import { createWakeSource, type HullDimensions } from '../wakes/wake-source.js';
import { MAX_TRACK_GAP_MS } from './track-statistics.js';

const SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
/** The closest approaches to two neighboring boat positions are one pass when they are this close in time. */
const MAX_PASS_SHIFT_MS = 5 * MINUTE_MS;
/** A session can be uploaded before the feed has delivered the ship's latest fixes. */
const SHIP_EXTRAPOLATION_MS = 3 * MINUTE_MS;

/** The moment at which the boat and the front of a wake were at the same position. */
export interface WakeCrossing extends Coordinate {
  timeMs: number;
  heightM: number;
  /** When the ship made this part of the wake. */
  passTimeMs: number;
}

interface Sample {
  boat: TrackPoint;
  passes: Pass[];
}

/** Returns each crossing of the wake of `ship`, in either direction, in time order. */
export function findWakeCrossings(boatTrack: TrackPoint[], ship: VesselTrack): WakeCrossing[] {
  const [start] = boatTrack;
  if (!start || !isRelevantVessel(ship)) return [];
  const passFinder = new PassFinder(getExtrapolatedTrack(ship));
  const ruler = createRuler(start.lat);

  const crossings: WakeCrossing[] = [];
  let previous: Sample | null = null;
  for (const boat of boatTrack) {
    const intervalMs = boat.timeMs - (previous?.boat.timeMs ?? -Infinity);
    if (intervalMs < SAMPLE_INTERVAL_MS && boat !== boatTrack.at(-1)) continue;
    const sample = { boat, passes: passFinder.findPasses(boat, { ruler }) };
    if (previous && intervalMs <= MAX_TRACK_GAP_MS)
      crossings.push(...findCrossingsBetween(previous, sample, ship));
    previous = sample;
  }
  return crossings;
}

function getExtrapolatedTrack({ fixes }: VesselTrack): TrackPoint[] {
  const last = fixes.at(-1);
  if (!last) return [];
  const timeMs = last.timeMs + SHIP_EXTRAPOLATION_MS;
  return toTrack([...fixes, { ...last, ...advanceFix(last, timeMs), timeMs }]);
}

/** The boat crossed a wake if the wake had yet to arrive at one sample and had arrived at the other. */
function findCrossingsBetween(from: Sample, to: Sample, hull: HullDimensions): WakeCrossing[] {
  return to.passes.flatMap((pass) => {
    const earlierPass = from.passes.find(
      ({ point }) => Math.abs(point.timeMs - pass.point.timeMs) <= MAX_PASS_SHIFT_MS,
    );
    if (!earlierPass) return [];
    const fromLeadMs = earlierPass.arrivalTimeMs - from.boat.timeMs;
    const toLeadMs = pass.arrivalTimeMs - to.boat.timeMs;
    if (fromLeadMs > 0 === toLeadMs > 0) return [];

    const fraction = fromLeadMs / (fromLeadMs - toLeadMs);
    const { lat, lon, timeMs } = interpolatePoint(from.boat, to.boat, fraction);
    const ship = interpolatePoint(earlierPass.point, pass.point, fraction);
    const heightM = getWakeHeightM(
      createWakeSource(hull, { ...ship, courseDeg: pass.courseDeg }),
      interpolate(earlierPass.distanceM, pass.distanceM, fraction),
    );
    if (getWakeQuality(heightM) === 0 || isWakeBlocked(ship, { lat, lon })) return [];
    return [{ lat, lon, timeMs: Math.round(timeMs), heightM, passTimeMs: ship.timeMs }];
  });
}
