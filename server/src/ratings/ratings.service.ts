import { Injectable, NotFoundException, UnprocessableEntityException } from '@nestjs/common';
import { groupBy, mean } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import type { Spot } from '../spots/spot.entity.js';
import type { SpotsRepository } from '../spots/spots.repository.js';
import { SPOT_NOT_FOUND_MESSAGE } from '../spots/spots.service.js';
import { TidesService } from '../tides/tides.service.js';
import { getObservedOffsetMinutes } from './arrival-offset.js';
import { applyRating } from './correction.js';
import { findRatingPattern, type ScoredWave } from './rating-pattern.js';
import type { Rating } from './rating.entity.js';
import { RatingsRepository } from './ratings.repository.js';
import type {
  PatternList,
  RatingInput,
  RatingList,
  RatingResponse,
  RatingResult,
  ResetRequest,
  SpotTuning,
} from './ratings.schemas.js';
import { recomputeArrivalOffset, recomputeCorrection, saveInTimeOrder } from './spot-tuning.js';

const RATING_WINDOW_MS = DAY_MS;
const MAX_LISTED_RATING_COUNT = 200;
/** Per spot. A sandbar changes, and the cost of the significance test grows with the cube of the count. */
const MAX_PATTERN_RATING_COUNT = 50;

@Injectable()
export class RatingsService {
  constructor(
    private readonly repository: RatingsRepository,
    private readonly tides: TidesService,
    private readonly clock: Clock,
  ) {}

  async listRatings(userId: string): Promise<RatingList> {
    const ratings = await this.repository.findLatestRatings(userId, MAX_LISTED_RATING_COUNT);
    return { ratings: ratings.map(toResponse) };
  }

  async listPatterns(userId: string): Promise<PatternList> {
    const ratings = await this.repository.findLatestRatings(userId, MAX_LISTED_RATING_COUNT);
    const ratingsBySpotId = groupBy(ratings, ({ spotId }) => spotId);
    const patterns = Object.entries(ratingsBySpotId).flatMap(([spotId, spotRatings]) => {
      const waves = spotRatings.flatMap((rating) => toScoredWave(rating) ?? []);
      const pattern = findRatingPattern(waves.slice(0, MAX_PATTERN_RATING_COUNT));
      return pattern ? { spotId, ...pattern } : [];
    });
    return { patterns };
  }

  /** A second rating of the same prediction changes nothing and returns the first. */
  createRating(userId: string, input: RatingInput): Promise<RatingResult> {
    return this.repository.runWithUserLock(userId, async ({ ratings, spots }) => {
      const spot = await getUserSpot(spots, userId, input.spotId);
      const existing = await ratings.findRating(userId, input.predictionId);
      if (existing) return { ...toResponse(existing), tuning: spot };

      const rating = this.toRating(userId, spot, input);
      assertWithinRatingWindow(rating);
      const correction = await saveInTimeOrder(ratings, spot, rating);
      const isTimed = rating.observedOffsetMinutes !== null;
      const arrivalOffsetMinutes = isTimed
        ? await recomputeArrivalOffset(ratings, rating)
        : spot.arrivalOffsetMinutes;
      const tuning = { correction, arrivalOffsetMinutes };
      await spots.updateSpot(spot.id, tuning);
      return { ...toResponse(rating), tuning };
    });
  }

  /** Ratings made after `createdAt` still count, so a late or repeated upload loses none. */
  resetTuning(userId: string, { spotId, field, createdAt }: ResetRequest): Promise<SpotTuning> {
    return this.repository.runWithUserLock(userId, async ({ ratings, spots }) => {
      const spot = await getUserSpot(spots, userId, spotId);
      const key = { userId, spotId: spot.clientId };
      const resetAt = this.parsePastTime(createdAt);
      if (resetAt > (await ratings.findResetTime(key, field)))
        await ratings.saveReset({ ...key, field, resetAt });
      const recomputeValue = field === 'correction' ? recomputeCorrection : recomputeArrivalOffset;
      const changes = { [field]: await recomputeValue(ratings, key) };
      await spots.updateSpot(spot.id, changes);
      return { ...spot, ...changes };
    });
  }

  private toRating(userId: string, spot: Spot, { pass, lateMinutes, ...input }: RatingInput): Rating {
    const arrivalTimeMs = Date.parse(input.arrivalTime);
    const observedOffsetMinutes =
      pass && lateMinutes !== undefined
        ? getObservedOffsetMinutes({ ...pass, passTimeMs: Date.parse(pass.time), arrivalTimeMs, lateMinutes })
        : null;
    return {
      ...input,
      userId,
      spotId: spot.clientId,
      arrivalTime: new Date(arrivalTimeMs),
      createdAt: this.parsePastTime(input.createdAt),
      previousCorrection: spot.correction,
      tideFt: this.tides.getFilterHeightFt(spot, spot.tideStationId, arrivalTimeMs),
      courseDeg: pass?.courseDeg ?? null,
      speedKn: pass?.speedKn ?? null,
      vesselType: pass?.vesselType ?? null,
      observedOffsetMinutes,
    };
  }

  /** A device's clock can be ahead. */
  private parsePastTime(time: string): Date {
    return new Date(Math.min(Date.parse(time), this.clock.getTimeMs()));
  }
}

async function getUserSpot(spots: SpotsRepository, userId: string, spotId: string): Promise<Spot> {
  const spot = await spots.findUserSpot(userId, spotId);
  if (!spot) throw new NotFoundException(SPOT_NOT_FOUND_MESSAGE);
  return spot;
}

function assertWithinRatingWindow({ createdAt, arrivalTime }: Rating): void {
  const waveAgeMs = createdAt.getTime() - arrivalTime.getTime();
  if (waveAgeMs < 0) throw new UnprocessableEntityException('This wave has not arrived yet');
  if (waveAgeMs > RATING_WINDOW_MS) {
    throw new UnprocessableEntityException('A wave can be rated for 24 hours after it arrives');
  }
}

function toScoredWave({ size, shape, length, courseDeg, vesselType, tideFt }: Rating): ScoredWave | null {
  if (courseDeg === null || vesselType === null) return null;
  return { score: mean([size, shape, length]), courseDeg, vesselType, tideFt };
}

function toResponse(rating: Rating): RatingResponse {
  return {
    ...rating,
    arrivalTime: rating.arrivalTime.toISOString(),
    createdAt: rating.createdAt.toISOString(),
    correction: applyRating(rating.previousCorrection, rating),
  };
}
