import { clamp } from 'es-toolkit';
import { METERS_PER_SECOND_PER_KNOT, RADIANS_PER_DEGREE } from '../common/units.js';

const GRAVITY_M_PER_S2 = 9.81;
/** Angle between the ship's course and the direction in which its cusp waves travel. */
const CUSP_WAVE_ANGLE_RAD = 35 * RADIANS_PER_DEGREE;

const HEIGHT_COEFFICIENT = 9;
const MAX_FROUDE_NUMBER = 0.5;
const MIN_DISTANCE_M = 100;
const FULL_HEIGHT_LENGTH_M = 250;
const FULL_HEIGHT_SPEED_KN = 17;
const MAX_QUALITY_HEIGHT_M = 0.6;

export const MAX_QUALITY = 10;
export const MIN_WAKE_SPEED_KN = 8;
export const MIN_RELEVANT_LENGTH_M = 100;
export const MAX_PASS_DISTANCE_M = 5000;

/**
 * Angle between the track and the line that the wake has reached. The wake moves away from the track at the
 * group speed, V·cos(35°)/2, while the ship moves at V, so the angle is the same at every speed.
 */
export const WAKE_HALF_ANGLE_DEG = Math.atan(Math.cos(CUSP_WAVE_ANGLE_RAD) / 2) / RADIANS_PER_DEGREE;

export interface WakeSource {
  lengthM: number;
  speedKn: number;
  /** In a shallow channel a slow ship also makes a wave, so height does not fall off with speed. */
  isShallowChannel: boolean;
}

export function getWakePeriodS(speedKn: number): number {
  return (
    (2 * Math.PI * speedKn * METERS_PER_SECOND_PER_KNOT * Math.cos(CUSP_WAVE_ANGLE_RAD)) / GRAVITY_M_PER_S2
  );
}

/** Returns the time from the ship's closest approach until its wake has covered `distanceM`. */
export function getWakeDelayS(speedKn: number, distanceM: number): number {
  const groupSpeedMPerS = (GRAVITY_M_PER_S2 * getWakePeriodS(speedKn)) / (4 * Math.PI);
  return distanceM / groupSpeedMPerS;
}

/** Returns the height at `distanceM` from the track, before a spot's correction. */
export function getWakeHeightM(
  { lengthM, speedKn, isShallowChannel }: WakeSource,
  distanceM: number,
): number {
  const froudeNumber = (speedKn * METERS_PER_SECOND_PER_KNOT) / Math.sqrt(GRAVITY_M_PER_S2 * lengthM);
  const lengthFactor = Math.min(1, lengthM / FULL_HEIGHT_LENGTH_M);
  const speedFactor = isShallowChannel
    ? 1
    : clamp((speedKn - MIN_WAKE_SPEED_KN) / (FULL_HEIGHT_SPEED_KN - MIN_WAKE_SPEED_KN), 0, 1);
  return (
    HEIGHT_COEFFICIENT *
    lengthM ** 0.33 *
    Math.min(froudeNumber, MAX_FROUDE_NUMBER) ** 1.5 *
    Math.max(distanceM, MIN_DISTANCE_M) ** (-1 / 3) *
    lengthFactor *
    speedFactor
  );
}

export function getWakeQuality(heightM: number): number {
  return Math.round(MAX_QUALITY * Math.min(1, heightM / MAX_QUALITY_HEIGHT_M));
}
