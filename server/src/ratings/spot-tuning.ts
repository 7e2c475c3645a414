import type { Spot } from '../spots/spot.entity.js';
import { getArrivalOffsetMinutes, TIMED_RATING_COUNT } from './arrival-offset.js';
import { applyRating } from './correction.js';
import type { Rating } from './rating.entity.js';
import type { RatingsRepository, SpotKey } from './ratings.repository.js';

const DEFAULT_CORRECTION = 1;

/**
 * Stores `rating` and returns the spot's new correction. An offline rating can arrive after later ones. Those are
 * applied again, so upload order has no effect.
 */
export async function saveInTimeOrder(
  repository: RatingsRepository,
  spot: Spot,
  rating: Rating,
): Promise<number> {
  if (rating.createdAt <= (await repository.findResetTime(rating, 'correction'))) {
    await repository.saveRatings([rating]);
    return spot.correction;
  }
  const laterRatings = await repository.findRatingsAfter(rating, rating.createdAt);
  const initialCorrection = laterRatings[0]?.previousCorrection ?? spot.correction;
  return replayRatings(repository, [rating, ...laterRatings], initialCorrection);
}

/** Returns the correction that the ratings since its last reset give. */
export async function recomputeCorrection(repository: RatingsRepository, key: SpotKey): Promise<number> {
  const ratings = await repository.findRatingsAfter(key, await repository.findResetTime(key, 'correction'));
  return replayRatings(repository, ratings, DEFAULT_CORRECTION);
}

/** Returns the arrival offset that the ratings since its last reset give. */
export async function recomputeArrivalOffset(repository: RatingsRepository, key: SpotKey): Promise<number> {
  const resetAt = await repository.findResetTime(key, 'arrivalOffsetMinutes');
  return getArrivalOffsetMinutes(
    await repository.findLatestObservedOffsets(key, resetAt, TIMED_RATING_COUNT),
  );
}

async function replayRatings(
  repository: RatingsRepository,
  ratings: Rating[],
  initialCorrection: number,
): Promise<number> {
  let correction = initialCorrection;
  for (const rating of ratings) {
    rating.previousCorrection = correction;
    correction = applyRating(correction, rating);
  }
  await repository.saveRatings(ratings);
  return correction;
}
