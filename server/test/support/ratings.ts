import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '../../src/common/units.js';
import type { RatingInput } from '../../src/ratings/ratings.schemas.js';
import { START_TIME_MS } from './manual-clock.js';

export function createRatingInput(spotId: string, overrides: Partial<RatingInput> = {}): RatingInput {
  return {
    spotId,
    predictionId: randomUUID(),
    vesselName: 'MSC AURORA',
    arrivalTime: new Date(START_TIME_MS - 20 * MINUTE_MS).toISOString(),
    heightM: 0.3,
    predictedQuality: 5,
    size: 10,
    shape: 10,
    length: 10,
    createdAt: new Date(START_TIME_MS).toISOString(),
    ...overrides,
  };
}

/** A cargo ship at 18 kn and 1 km, whose wake takes 264 s, for a rating whose wave arrived at `arrivalTime`. */
export function createPass(
  courseDeg = 180,
  arrivalTime = createRatingInput('').arrivalTime,
): RatingInput['pass'] {
  const time = new Date(Date.parse(arrivalTime) - 264 * SECOND_MS).toISOString();
  return { time, distanceM: 1000, speedKn: 18, courseDeg, vesselType: 'cargo' };
}
