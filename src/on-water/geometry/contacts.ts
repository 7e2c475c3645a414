import type { Coordinate } from '@/geometry/coordinates';
import type { OnWaterVessel, ZoneKind } from '@/on-water/types';
import { SECOND_MS } from '@/time/durations';
import { findTurningEntryTimeS } from './turning-entry';
import { advancePosition, getVectorLength, subtractVectors, type Vector, ZERO_VECTOR } from './vectors';
import { findFirstWakeCrossing, getFormedFraction, type WakeCrossing } from './wake-crossings';
import { findEntryTimeS, getDistanceToPolygonM, type RelativeTrack } from './zone-entry';

/** 1.5 times the required 60 s of warning. */
export const WARNING_HORIZON_S = 90;
const MIN_MOVING_SPEED_KN = 0.5;
const MARGIN_GROWTH_M_PER_S = 0.5;
const MAX_MARGIN_M = 150;

export interface ZoneEntry {
  zone: ZoneKind;
  /** 0 when the boat is in the zone or its margin. */
  timeS: number;
}

/** One ship, advanced to the present and related to the boat. */
export interface Contact {
  vessel: OnWaterVessel;
  /** Center of the hull, from the boat. */
  position: Vector;
  fixAgeS: number;
  marginM: number;
  /** From the boat to the hull. */
  distanceM: number;
  /** On the present course, up to `Observer.horizonS` ahead. */
  zoneEntries: ZoneEntry[];
  wakeFormedFraction: number;
  wakeCrossing: WakeCrossing | null;
}

export interface Observer {
  /** Maps a coordinate to its offset from the boat's present position. */
  project: (coordinate: Coordinate) => Vector;
  velocity: Vector;
  serverTimeMs: number;
  /** How far ahead the tracks are intersected. */
  horizonS: number;
}

/** An unreported speed counts as moving. */
export function mayBeMoving({ sog }: OnWaterVessel): boolean {
  return sog === null || sog >= MIN_MOVING_SPEED_KN;
}

/** Whether the fix of a moving ship is so old that the margin has stopped growing with it. */
export function hasUncertainPosition({ vessel, marginM }: Contact): boolean {
  return mayBeMoving(vessel) && marginM === MAX_MARGIN_M;
}

/** Returns the radius around the center of the hull that contains its zones, their margin and its ring. */
export function getReachM({ vessel, marginM }: Contact): number {
  const vertices = vessel.warningZones.flatMap(({ polygon }) => polygon);
  return Math.max(vessel.securityRadiusM ?? 0, ...vertices.map(getVectorLength)) + marginM;
}

function getAgeS(time: string, nowMs: number): number {
  return Math.max(0, nowMs - Date.parse(time)) / SECOND_MS;
}

export function createContact(vessel: OnWaterVessel, observer: Observer): Contact {
  const { project, velocity, serverTimeMs, horizonS } = observer;
  const fixAgeS = getAgeS(vessel.updatedAt, serverTimeMs);
  const marginM = Math.min(MAX_MARGIN_M, fixAgeS * MARGIN_GROWTH_M_PER_S);
  const position = advancePosition(project(vessel), vessel.velocityMPerS, fixAgeS);
  const track: RelativeTrack = {
    position: subtractVectors(ZERO_VECTOR, position),
    velocity: subtractVectors(velocity, vessel.velocityMPerS),
  };
  const boatTrack = { position: subtractVectors(ZERO_VECTOR, project(vessel)), velocity };
  const zoneEntries = vessel.warningZones.flatMap(({ kind, polygon }) => {
    const straightTimeS = findEntryTimeS(polygon, track, marginM, horizonS);
    // A turning ship can continue its turn or end it at any moment, so the soonest entry counts.
    const turnHorizonS = Math.min(straightTimeS ?? Infinity, WARNING_HORIZON_S);
    const timeS =
      findTurningEntryTimeS(polygon, { vessel, boatTrack, fixAgeS, marginM }, turnHorizonS) ?? straightTimeS;
    return timeS === null ? [] : [{ zone: kind, timeS }];
  });

  const { wake } = vessel;
  const steadyS = wake?.formedSince ? getAgeS(wake.formedSince, serverTimeMs) : Infinity;

  return {
    vessel,
    position,
    fixAgeS,
    marginM,
    distanceM: getDistanceToPolygonM(vessel.hullOutline, track.position),
    zoneEntries,
    wakeFormedFraction: wake ? getFormedFraction(wake, steadyS) : 0,
    wakeCrossing: wake && findFirstWakeCrossing(wake, track, steadyS, horizonS),
  };
}
