import { isInShallowChannel } from '../geography/coverage.js';
import { getFollowingCurrentKn } from '../tides/following-current.js';
import type { VesselDetails } from '../vessels/vessel.js';
import type { TrackPoint } from './track.js';
import type { WakeSource } from './wake-model.js';

/** Only a ferry has a wake without a known length. A small one keeps the score from promising too much. */
const ASSUMED_FERRY_LENGTH_M = 50;
// Medians of the ships recorded in the Houston Ship Channel.
const TYPICAL_BEAM_TO_LENGTH = 0.16;
const TYPICAL_DRAUGHT_TO_BEAM = 0.29;

export type HullDimensions = Pick<VesselDetails, 'lengthM' | 'beamM' | 'draughtM'>;

export interface ShipMotion extends TrackPoint {
  /** With no course, the current is ignored. */
  courseDeg: number | null;
}

/** Fills each missing dimension from the one before it. */
export function estimateHull(hull: HullDimensions): Pick<WakeSource, 'lengthM' | 'beamM' | 'draughtM'> {
  const lengthM = hull.lengthM ?? ASSUMED_FERRY_LENGTH_M;
  const beamM = hull.beamM ?? lengthM * TYPICAL_BEAM_TO_LENGTH;
  return { lengthM, beamM, draughtM: hull.draughtM ?? beamM * TYPICAL_DRAUGHT_TO_BEAM };
}

/** Returns the wake model's input for a ship at one point of its track. */
export function createWakeSource(hull: HullDimensions, motion: ShipMotion): WakeSource {
  const { lengthM, beamM, draughtM } = estimateHull(hull);
  const { timeMs, speedKn, courseDeg } = motion;
  const currentKn = courseDeg === null ? 0 : getFollowingCurrentKn(motion, timeMs, courseDeg);
  return {
    lengthM,
    beamM,
    draughtM,
    speedKn,
    waterSpeedKn: Math.max(0, speedKn - currentKn),
    isShallowChannel: isInShallowChannel(motion),
  };
}
