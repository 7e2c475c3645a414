import type { Schemas } from '@/api/client';
import { MAX_QUALITY } from '@/forecast/quality';

export type Scores = Pick<Schemas['Rating'], 'size' | 'shape' | 'length'>;

/**
 * Returns the scores that move the spot's correction least. A rating moves it toward the ratio of the mean score
 * to the predicted quality, so that ratio must be as near `correction` as three whole scores allow.
 */
export function getNeutralScores(predictedQuality: number, correction: number): Scores {
  const meanScore = Math.min(MAX_QUALITY, correction * Math.max(1, predictedQuality));
  const total = Math.round(3 * meanScore);
  const size = Math.ceil(total / 3);
  const length = Math.floor(total / 3);
  return { size, shape: total - size - length, length };
}
