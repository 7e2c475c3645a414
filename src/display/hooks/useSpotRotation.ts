import { usePredictions } from '@/forecast/hooks/usePredictions';
import { useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { SECOND_MS } from '@/time/durations';
import { useClockValue } from '@/time/useNow';
import { useRotationSpotIds } from './useDisplay';

export const ROTATION_INTERVAL_MS = 20 * SECOND_MS;
const MIN_ROTATION_SPOT_COUNT = 2;

/** Returns the spots that the board rotates through, in list order. Empty when too few are chosen. */
export function useRotationSpots(): Spot[] {
  const spotIds = useRotationSpotIds();
  const spots = useSpots().filter(({ id }) => spotIds.includes(id));
  return spots.length >= MIN_ROTATION_SPOT_COUNT ? spots : [];
}

/** Returns the spot whose turn it is, or undefined without a rotation. */
export function useRotatingSpot(): Spot | undefined {
  const spots = useRotationSpots();
  const spotCount = Math.max(1, spots.length);
  const index = useClockValue(
    ROTATION_INTERVAL_MS,
    (nowMs) => Math.floor(nowMs / ROTATION_INTERVAL_MS) % spotCount,
  );
  // The next spot's forecast loads ahead, so that its turn does not start with an outdated one.
  usePredictions(spots[(index + 1) % spotCount]);
  return spots[index];
}
