import { METERS_PER_SECOND_PER_KNOT } from '../common/units.js';

/** Keyed by the unit labels of Open-Meteo and NDBC. */
const KNOTS_PER_UNIT = new Map([
  ['kn', 1],
  ['kts', 1],
  ['m/s', 1 / METERS_PER_SECOND_PER_KNOT],
  ['km/h', 1 / 1.852],
  ['mp/h', 1.609344 / 1.852],
  ['mph', 1.609344 / 1.852],
]);

/** Above any wind that a station survives, and below NDBC's missing-value code of 99 m/s. */
const MAX_SPEED_KN = 190;

export function getKnotsPerUnit(unit: string | undefined, fieldName: string): number {
  const knotsPerUnit = KNOTS_PER_UNIT.get(unit ?? '');
  if (knotsPerUnit === undefined) {
    throw new Error(
      `${fieldName} has unit "${unit ?? ''}"; expected ${[...KNOTS_PER_UNIT.keys()].join(', ')}`,
    );
  }
  return knotsPerUnit;
}

/** Returns `null` for a missing or impossible speed. */
export function toSpeedKn(speed: number | null, knotsPerUnit: number): number | null {
  if (speed === null) return null;
  const speedKn = speed * knotsPerUnit;
  return speedKn >= 0 && speedKn <= MAX_SPEED_KN ? speedKn : null;
}

/** Returns `null` for a missing or impossible direction, such as NDBC's code 999. */
export function toDirectionDeg(directionDeg: number | null): number | null {
  return directionDeg !== null && directionDeg >= 0 && directionDeg <= 360 ? directionDeg % 360 : null;
}
