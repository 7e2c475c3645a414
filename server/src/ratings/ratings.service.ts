import { Injectable, NotFoundException, UnprocessableEntityException } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, MoreThan, Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import { lockUserSpots } from '../spots/spot-sync.service.js';
import { Spot } from '../spots/spot.entity.js';
import { SPOT_NOT_FOUND_MESSAGE } from '../spots/spots.service.js';
import { applyRating } from './correction.js';
import { Rating } from './rating.entity.js';
import type { RatingInput, RatingList, RatingResponse } from './ratings.schemas.js';

const RATING_WINDOW_MS = DAY_MS;
const MAX_LISTED_RATING_COUNT = 200;

@Injectable()
export class RatingsService {
  constructor(
    @InjectRepository(Rating) private readonly ratings: Repository<Rating>,
    private readonly clock: Clock,
  ) {}

  async listRatings(userId: string): Promise<RatingList> {
    const ratings = await this.ratings.find({
      where: { userId },
      order: { arrivalTime: 'DESC' },
      take: MAX_LISTED_RATING_COUNT,
    });
    return { ratings: ratings.map(toResponse) };
  }

  /** A second rating of the same prediction changes nothing and returns the first. */
  createRating(userId: string, input: RatingInput): Promise<RatingResponse> {
    return this.ratings.manager.transaction(async (manager) => {
      await lockUserSpots(manager, userId);
      const existing = await manager.findOneBy(Rating, { userId, predictionId: input.predictionId });
      if (existing) return toResponse(existing);

      const spot = await manager.findOneBy(Spot, { userId, clientId: input.spotId });
      if (!spot) throw new NotFoundException(SPOT_NOT_FOUND_MESSAGE);

      const arrivalTime = new Date(input.arrivalTime);
      const createdAt = new Date(Math.min(Date.parse(input.createdAt), this.clock.getTimeMs()));
      assertWithinRatingWindow(createdAt.getTime() - arrivalTime.getTime());

      const rating = manager.create(Rating, { ...input, userId, arrivalTime, createdAt });
      await saveInTimeOrder(manager, spot, rating);
      return toResponse(rating);
    });
  }
}

function assertWithinRatingWindow(waveAgeMs: number): void {
  if (waveAgeMs < 0) throw new UnprocessableEntityException('This wave has not arrived yet');
  if (waveAgeMs > RATING_WINDOW_MS) {
    throw new UnprocessableEntityException('A wave can be rated for 24 hours after it arrives');
  }
}

/** An offline rating can arrive after later ones. Those are applied again, so upload order has no effect. */
async function saveInTimeOrder(manager: EntityManager, spot: Spot, rating: Rating): Promise<void> {
  const laterRatings = await manager.find(Rating, {
    where: { userId: rating.userId, spotId: rating.spotId, createdAt: MoreThan(rating.createdAt) },
    order: { createdAt: 'ASC' },
  });
  const ratings = [rating, ...laterRatings];
  let correction = laterRatings[0]?.previousCorrection ?? spot.correction;
  for (const next of ratings) {
    next.previousCorrection = correction;
    correction = applyRating(correction, next);
  }
  await manager.save(ratings);
  await manager.update(Spot, spot.id, { correction });
}

function toResponse(rating: Rating): RatingResponse {
  return {
    ...rating,
    arrivalTime: rating.arrivalTime.toISOString(),
    createdAt: rating.createdAt.toISOString(),
    correction: applyRating(rating.previousCorrection, rating),
  };
}
