import { clamp } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import { type Coordinate, getDestination } from '@/geometry/coordinates';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import type { ColorRole } from '@/ui/theme';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';

export type Vessel = Schemas['Vessel'];
export type VesselType = Vessel['type'];

/** A moored ship's GPS noise reads as a few tenths of a knot. */
const MIN_MOVING_SPEED_KN = 0.5;
/** The age at which the server marks a moving ship's fix stale. Past it a straight line is a poor guess. */
const MAX_DEAD_RECKONING_MS = 6 * MINUTE_MS;

export const VESSEL_COLORS: Record<VesselType, ColorRole> = {
  cargo: 'cargo',
  tanker: 'tanker',
  ferry: 'ferry',
  passenger: 'ferry',
  other: 'labelSecondary',
};

export function isMoving({ sog }: Vessel): boolean {
  return sog !== null && sog >= MIN_MOVING_SPEED_KN;
}

export function hasWake({ wakeHeightM, cog }: Vessel): boolean {
  return wakeHeightM !== null && wakeHeightM > 0 && cog !== null;
}

/** Returns where the bow points, or null when unknown. The course of a ship at rest is noise. */
export function getHeadingDeg(vessel: Vessel): number | null {
  return vessel.heading ?? (isMoving(vessel) ? vessel.cog : null);
}

export function getSpeedMPerS(vessel: Vessel): number {
  return isMoving(vessel) && vessel.cog !== null ? (vessel.sog ?? 0) * METERS_PER_SECOND_PER_KNOT : 0;
}

/** Advances the ship's last fix along its course to `timeMs`. */
export function getVesselCoordinate(vessel: Vessel, timeMs: number): Coordinate {
  const ageMs = clamp(timeMs - Date.parse(vessel.updatedAt), 0, MAX_DEAD_RECKONING_MS);
  return getDestination(vessel, (getSpeedMPerS(vessel) * ageMs) / SECOND_MS, vessel.cog ?? 0);
}
