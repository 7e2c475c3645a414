import { pointRotate } from 'geometric';
import type { OnWaterVessel } from '@/on-water/types';
import { RADIANS_PER_DEGREE } from '@/units/conversions';
import {
  addVectors,
  advancePosition,
  getVectorLength,
  scaleVector,
  subtractVectors,
  type Vector,
} from './vectors';
import { getDistanceToPolygonM, type RelativeTrack } from './zone-entry';

/** A turn can end at any angle. These are tried, up to that of a bend in a shipping lane. */
const TURN_ANGLES_DEG = [8, 16, 24, 34, 45];
const MIN_STEP_S = 1;

/** Returns how far a turning ship has moved and turned `elapsedS` after its fix. */
function advanceTurn(
  { velocityMPerS, turnRateDegPerS }: OnWaterVessel,
  maxTurnDeg: number,
  elapsedS: number,
): { offset: Vector; turnDeg: number } {
  const turnDurationS = Math.min(elapsedS, maxTurnDeg / Math.abs(turnRateDegPerS));
  const turnDeg = turnRateDegPerS * turnDurationS;
  // The chord of an arc points along the course at half the turn.
  const chordDurationS =
    (2 * Math.sin((turnDeg / 2) * RADIANS_PER_DEGREE)) / (turnRateDegPerS * RADIANS_PER_DEGREE);
  const chord = scaleVector(pointRotate(velocityMPerS, -turnDeg / 2), chordDurationS);
  const straight = scaleVector(pointRotate(velocityMPerS, -turnDeg), elapsedS - turnDurationS);
  return { offset: addVectors(chord, straight), turnDeg };
}

export interface TurningEncounter {
  vessel: OnWaterVessel;
  /** Over the ground, measured from the ship's fix. */
  boatTrack: RelativeTrack;
  fixAgeS: number;
  marginM: number;
}

function findEntryForAngleS(
  zone: Vector[],
  encounter: TurningEncounter,
  maxTurnDeg: number,
  horizonS: number,
): number | null {
  const { vessel, boatTrack, fixAgeS, marginM } = encounter;
  const swingSpeedMPerS =
    Math.max(...zone.map(getVectorLength)) * Math.abs(vessel.turnRateDegPerS) * RADIANS_PER_DEGREE;
  const maxClosingSpeedMPerS =
    getVectorLength(boatTrack.velocity) + getVectorLength(vessel.velocityMPerS) + swingSpeedMPerS;
  let timeS = 0;
  while (timeS <= horizonS) {
    const { offset, turnDeg } = advanceTurn(vessel, maxTurnDeg, fixAgeS + timeS);
    const boatPosition = advancePosition(boatTrack.position, boatTrack.velocity, timeS);
    // Rotating the boat's offset is the same as rotating the zone with the ship.
    const clearanceM =
      getDistanceToPolygonM(zone, pointRotate(subtractVectors(boatPosition, offset), turnDeg)) - marginM;
    if (clearanceM <= 0) return timeS;
    timeS += Math.max(MIN_STEP_S, clearanceM / maxClosingSpeedMPerS);
  }
  return null;
}

/** Returns the soonest entry into `zone` within `horizonS` if the ship continues its turn, or null. */
export function findTurningEntryTimeS(
  zone: Vector[],
  encounter: TurningEncounter,
  horizonS: number,
): number | null {
  if (encounter.vessel.turnRateDegPerS === 0) return null;
  return TURN_ANGLES_DEG.reduce<number | null>(
    (soonestS, angleDeg) => findEntryForAngleS(zone, encounter, angleDeg, soonestS ?? horizonS) ?? soonestS,
    null,
  );
}
