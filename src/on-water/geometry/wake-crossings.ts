import { minBy } from 'es-toolkit';
import { lineIntersection } from 'geometric';
import type { OnWaterWake } from '@/on-water/types';
import { advancePosition, getVectorLength, subtractVectors, ZERO_VECTOR } from './vectors';
import type { RelativeTrack } from './zone-entry';

export interface WakeCrossing {
  timeS: number;
  heightM: number;
}

/** Returns the share of each line that the ship has made after `steadyS` on its course. */
export function getFormedFraction(wake: OnWaterWake, steadyS: number): number {
  return Math.min(1, Math.max(0, steadyS / wake.durationS));
}

function interpolateHeightM(heightsM: number[], fraction: number): number {
  const position = fraction * (heightsM.length - 1);
  const [lowerM = 0, upperM = lowerM] = heightsM.slice(Math.floor(position));
  return lowerM + (upperM - lowerM) * (position % 1);
}

/** Returns where `track` first crosses one of the wake's lines. `steadyS` is the ship's time on its course. */
export function findFirstWakeCrossing(
  wake: OnWaterWake,
  track: RelativeTrack,
  steadyS: number,
  horizonS: number,
): WakeCrossing | null {
  const speedMPerS = getVectorLength(track.velocity);
  if (speedMPerS === 0) return null;
  const trackEnd = advancePosition(track.position, track.velocity, horizonS);
  const crossings = wake.lineEnds.flatMap((lineEnd) => {
    const offset = lineIntersection([track.position, trackEnd], [ZERO_VECTOR, lineEnd]);
    if (!offset) return [];
    const timeS = getVectorLength(subtractVectors(offset, track.position)) / speedMPerS;
    const fraction = getVectorLength(offset) / getVectorLength(lineEnd);
    if (fraction > getFormedFraction(wake, steadyS + timeS)) return [];
    return [{ timeS, heightM: interpolateHeightM(wake.heightsM, fraction) }];
  });
  return minBy(crossings, ({ timeS }) => timeS) ?? null;
}
