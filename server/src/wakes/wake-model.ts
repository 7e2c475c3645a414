import { clamp } from 'es-toolkit';
import { METERS_PER_SECOND_PER_KNOT, RADIANS_PER_DEGREE } from '../common/units.js';

const GRAVITY_M_PER_S2 = 9.81;
/** Angle between the ship's course and the direction in which its cusp waves travel. */
export const CUSP_WAVE_ANGLE_DEG = 35;
const CUSP_WAVE_ANGLE_RAD = CUSP_WAVE_ANGLE_DEG * RADIANS_PER_DEGREE;

const OPEN_WATER_HEIGHT_COEFFICIENT = 9;
const CHANNEL_HEIGHT_COEFFICIENT = 0.0026;
const MAX_FROUDE_NUMBER = 0.5;
const MIN_DISTANCE_M = 100;
const FULL_HEIGHT_LENGTH_M = 250;
const FULL_HEIGHT_SPEED_KN = 17;
/** The waves at 60° to the track arrive this many times d/V after the pass, with 60% of the period. They end the set. */
const SET_END_DELAY_FACTOR = 4;
const MIN_SET_DURATION_S = 120;

export const MAX_QUALITY_HEIGHT_M = 0.6;
export const MAX_QUALITY = 10;
export const MIN_WAKE_SPEED_KN = 8;
export const MIN_RELEVANT_LENGTH_M = 100;
export const MAX_PASS_DISTANCE_M = 5000;
/** The distance from the track at which a vessel's own wake height is stated. */
export const WAKE_REFERENCE_DISTANCE_M = 1000;

/**
 * Angle between the track and the line that the wake has reached. The wake moves away from the track at the
 * group speed, V·cos(35°)/2, while the ship moves at V, so the angle is the same at every speed.
 */
export const WAKE_HALF_ANGLE_DEG = Math.atan(Math.cos(CUSP_WAVE_ANGLE_RAD) / 2) / RADIANS_PER_DEGREE;

export interface WakeSource {
  lengthM: number;
  beamM: number;
  draughtM: number;
  /** Over ground. It sets the period and the times. */
  speedKn: number;
  /** Through the water. It sets the height. */
  waterSpeedKn: number;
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

/** Returns the time from the ship's closest approach until the last wave of its set has covered `distanceM`. */
export function getSetEndDelayS(
  { lengthM, speedKn }: Pick<WakeSource, 'lengthM' | 'speedKn'>,
  distanceM: number,
): number {
  return Math.max(
    (SET_END_DELAY_FACTOR * distanceM + lengthM) / (speedKn * METERS_PER_SECOND_PER_KNOT),
    getWakeDelayS(speedKn, distanceM) + MIN_SET_DURATION_S,
  );
}

/** Returns the height at `distanceM` from the track, before a spot's correction. */
export function getWakeHeightM(source: WakeSource, distanceM: number): number {
  const amplitude = source.isShallowChannel ? getChannelAmplitude(source) : getOpenWaterAmplitude(source);
  return amplitude * Math.max(distanceM, MIN_DISTANCE_M) ** (-1 / 3);
}

/** The Kelvin wake, which grows with length and speed. */
function getOpenWaterAmplitude({ lengthM, waterSpeedKn }: WakeSource): number {
  const froudeNumber = (waterSpeedKn * METERS_PER_SECOND_PER_KNOT) / Math.sqrt(GRAVITY_M_PER_S2 * lengthM);
  const lengthFactor = Math.min(1, lengthM / FULL_HEIGHT_LENGTH_M);
  const speedFactor = (waterSpeedKn - MIN_WAKE_SPEED_KN) / (FULL_HEIGHT_SPEED_KN - MIN_WAKE_SPEED_KN);
  return (
    OPEN_WATER_HEIGHT_COEFFICIENT *
    lengthM ** 0.33 *
    Math.min(froudeNumber, MAX_FROUDE_NUMBER) ** 1.5 *
    lengthFactor *
    clamp(speedFactor, 0, 1)
  );
}

/** The long wave that the hull's displacement drives over the shoals, which grows with its submerged cross-section. */
function getChannelAmplitude({ beamM, draughtM, waterSpeedKn }: WakeSource): number {
  const speedMPerS = waterSpeedKn * METERS_PER_SECOND_PER_KNOT;
  return (CHANNEL_HEIGHT_COEFFICIENT * beamM * draughtM * speedMPerS ** 2) / GRAVITY_M_PER_S2;
}

export function getWakeQuality(heightM: number): number {
  return Math.round(MAX_QUALITY * Math.min(1, heightM / MAX_QUALITY_HEIGHT_M));
}
