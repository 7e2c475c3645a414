import type { RideState } from './ride/ride-monitor';
import type { OnWaterVessel } from './types';

/** A transponder on a small boat reports every 30 s, so its position can differ from the phone's. */
const MAX_DISTANCE_M = 60;

/** Returns the nearest vessel if it is a small craft that raises a warning from the boat's own position. */
export function findOwnBoatCandidate({ snapshot, warnings }: RideState): OnWaterVessel | null {
  const nearest = snapshot?.contacts[0];
  if (!warnings.zoneWarning || !nearest?.vessel.isSmallCraft) return null;
  return nearest.distanceM <= MAX_DISTANCE_M ? nearest.vessel : null;
}
