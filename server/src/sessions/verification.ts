import { range } from 'es-toolkit';
import { getDistanceM } from '../common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { createHull, getDistanceFromHullM, type Hull } from '../on-water/hull.js';
import { findZoneAt, getZoneShapes, type ZoneKind } from '../on-water/zones.js';
import { advanceFix, isFixStale } from '../vessels/vessel.js';
import type { VesselTrack } from '../vessels/vessel-history.js';
import { MAX_FIX_GAP_MS } from '../wakes/passes.js';
import { getPointAtTime, interpolate, type TrackPoint } from '../wakes/track.js';
import type { WakeCrossing } from './wake-crossings.js';

/** Checked on each side of a crossing. */
const VERIFICATION_WINDOW_MS = 30 * SECOND_MS;
const MAX_BOAT_GAP_MS = 10 * SECOND_MS;
/** The age at which the chart grays a moving ship. */
const MAX_SHIP_GAP_MS = 6 * MINUTE_MS;

export const VERIFICATION_FAILURES = ['stand-off-zone', 'bow-zone', 'track-gap', 'no-archived-wave'] as const;
export type VerificationFailure = (typeof VERIFICATION_FAILURES)[number];

export interface CheckedCrossing extends WakeCrossing {
  /** From the hull of the ship that made the wake, within the window. Null if its position is unknown. */
  minDistanceM: number | null;
  inZone: boolean;
  /** Null when a tick on this wake is verified. */
  failure: VerificationFailure | null;
}

/** Checks one crossing of the wake of `ship` against the zones of all `vessels`, which include `ship`. */
export function checkCrossing(
  crossing: WakeCrossing,
  boatTrack: TrackPoint[],
  ship: VesselTrack,
  vessels: VesselTrack[],
): CheckedCrossing {
  const fromMs = crossing.timeMs - VERIFICATION_WINDOW_MS;
  const toMs = crossing.timeMs + VERIFICATION_WINDOW_MS;
  const boatFixes = sliceAround(boatTrack, fromMs, toMs);
  const hasTrackGap = !spansWithoutGap(boatFixes, fromMs, toMs, MAX_BOAT_GAP_MS);
  // Across a gap only recorded positions count, so that a guessed one never puts the boat in a zone.
  const positions = hasTrackGap
    ? boatFixes.filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs)
    : range(fromMs, toMs + 1, SECOND_MS).flatMap((timeMs) => getPointAtTime(boatFixes, timeMs) ?? []);

  const boatRangeM = Math.max(0, ...positions.map((position) => getDistanceM(position, crossing)));
  const zones = new Set(
    vessels
      .filter((vessel) => isNearby(vessel, crossing, boatRangeM))
      .flatMap((vessel) => positions.map((position) => findZone(vessel, position))),
  );
  const distancesM = [crossing, ...positions].flatMap((position) => {
    const hull = findHull(ship, position.timeMs);
    return hull ? [getDistanceFromHullM(hull, position)] : [];
  });
  const isFailed: Record<VerificationFailure, boolean> = {
    'stand-off-zone': zones.has('stand-off'),
    'bow-zone': zones.has('bow'),
    'track-gap': hasTrackGap,
    'no-archived-wave': !isWaveArchived(ship, crossing),
  };
  return {
    ...crossing,
    minDistanceM: distancesM.length > 0 ? Math.min(...distancesM) : null,
    inZone: zones.has('stand-off') || zones.has('bow'),
    failure: VERIFICATION_FAILURES.find((failure) => isFailed[failure]) ?? null,
  };
}

/**
 * Returns the result of a meeting from its crossings, which are in time order. A crossing in a zone fails the
 * meeting. Otherwise one verifiable crossing is enough.
 */
export function judgeMeeting(crossings: [CheckedCrossing, ...CheckedCrossing[]]): CheckedCrossing {
  const decisiveCrossing =
    crossings.find(({ inZone }) => inZone) ??
    crossings.find(({ failure }) => failure === null) ??
    crossings[0];
  const distancesM = crossings.flatMap(({ minDistanceM }) => minDistanceM ?? []);
  return { ...decisiveCrossing, minDistanceM: distancesM.length > 0 ? Math.min(...distancesM) : null };
}

/** Whether the feed was tracking the ship when it made the wave. */
function isWaveArchived({ fixes }: VesselTrack, { passTimeMs }: WakeCrossing): boolean {
  const previous = fixes.findLast(({ timeMs }) => timeMs <= passTimeMs);
  const next = fixes.find(({ timeMs }) => timeMs >= passTimeMs);
  return previous !== undefined && (next?.timeMs ?? passTimeMs) - previous.timeMs <= MAX_SHIP_GAP_MS;
}

/** Returns the points in the range, and the nearest one outside each end. */
function sliceAround(track: TrackPoint[], fromMs: number, toMs: number): TrackPoint[] {
  const startIndex = track.findLastIndex(({ timeMs }) => timeMs <= fromMs);
  const endIndex = track.findIndex(({ timeMs }) => timeMs >= toMs);
  return track.slice(Math.max(0, startIndex), endIndex < 0 ? undefined : endIndex + 1);
}

function spansWithoutGap(points: TrackPoint[], fromMs: number, toMs: number, maxGapMs: number): boolean {
  return (
    points.some(({ timeMs }) => timeMs <= fromMs) &&
    points.some(({ timeMs }) => timeMs >= toMs) &&
    points.every(({ timeMs }, index) => timeMs - (points[index - 1]?.timeMs ?? timeMs) <= maxGapMs)
  );
}

/** Rules out a distant vessel with one zone shape, where the check itself needs one for each second. */
function isNearby(vessel: VesselTrack, crossing: WakeCrossing, boatRangeM: number): boolean {
  const windowS = (2 * VERIFICATION_WINDOW_MS) / SECOND_MS;
  return [-VERIFICATION_WINDOW_MS, VERIFICATION_WINDOW_MS].some((offsetMs) => {
    const hull = findHull(vessel, crossing.timeMs + offsetMs);
    if (!hull) return false;
    const zoneRadiusM = Math.max(...getZoneShapes(hull).outline.map((offset) => Math.hypot(...offset)));
    const travelM = hull.speedKn * METERS_PER_SECOND_PER_KNOT * windowS;
    return getDistanceM(hull.center, crossing) <= zoneRadiusM + travelM + boatRangeM;
  });
}

function findZone(vessel: VesselTrack, position: TrackPoint): ZoneKind | null {
  const hull = findHull(vessel, position.timeMs);
  return hull && findZoneAt(hull, position);
}

/** Interpolates between fixes, and advances the last one until it is stale. */
function findHull({ fixes, ...details }: VesselTrack, timeMs: number): Hull | null {
  const index = fixes.findLastIndex((fix) => fix.timeMs <= timeMs);
  const [previous, next] = [fixes[index], fixes[index + 1]];
  if (!previous) return null;
  if (next && next.timeMs - previous.timeMs <= MAX_FIX_GAP_MS) {
    const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
    const lat = interpolate(previous.lat, next.lat, fraction);
    const lon = interpolate(previous.lon, next.lon, fraction);
    return createHull({ ...details, ...previous, lat, lon });
  }
  return isFixStale(previous, timeMs)
    ? null
    : createHull({ ...details, ...previous, ...advanceFix(previous, timeMs) });
}
