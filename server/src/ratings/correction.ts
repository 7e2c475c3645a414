import { clamp, mean } from 'es-toolkit';
import { MAX_CORRECTION, MIN_CORRECTION } from '../spots/spots.schemas.js';

const RATING_WEIGHT = 0.1;

export interface RatedWave {
  size: number;
  shape: number;
  length: number;
  predictedQuality: number;
}

/** Moves `correction` a tenth of the way toward the ratio of the mean slider to the predicted quality. */
export function applyRating(
  correction: number,
  { size, shape, length, predictedQuality }: RatedWave,
): number {
  const ratio = mean([size, shape, length]) / Math.max(1, predictedQuality);
  return clamp((1 - RATING_WEIGHT) * correction + RATING_WEIGHT * ratio, MIN_CORRECTION, MAX_CORRECTION);
}
