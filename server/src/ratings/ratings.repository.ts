import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull, MoreThan, Not } from 'typeorm';
import { SpotsRepository } from '../spots/spots.repository.js';
import { Rating } from './rating.entity.js';
import type { TuningField } from './ratings.schemas.js';
import { TuningReset } from './tuning-reset.entity.js';

/** `spotId` is the spot's `clientId`. */
export type SpotKey = Pick<Rating, 'userId' | 'spotId'>;

export interface RatingsTransaction {
  ratings: RatingsRepository;
  spots: SpotsRepository;
}

@Injectable()
export class RatingsRepository {
  constructor(private readonly manager: EntityManager) {}

  /** Runs `work` in a transaction that is serialized with the other changes to the user's spots. */
  runWithUserLock<Result>(
    userId: string,
    work: (transaction: RatingsTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.manager.transaction(async (manager) => {
      const spots = new SpotsRepository(manager);
      await spots.lockOwner({ userId });
      return work({ ratings: new RatingsRepository(manager), spots });
    });
  }

  /** Newest wave first. */
  findLatestRatings(userId: string, limit: number): Promise<Rating[]> {
    return this.manager.find(Rating, { where: { userId }, order: { arrivalTime: 'DESC' }, take: limit });
  }

  findRating(userId: string, predictionId: string): Promise<Rating | null> {
    return this.manager.findOneBy(Rating, { userId, predictionId });
  }

  /** Oldest first. */
  findRatingsAfter({ userId, spotId }: SpotKey, time: Date): Promise<Rating[]> {
    return this.manager.find(Rating, {
      where: { userId, spotId, createdAt: MoreThan(time) },
      order: { createdAt: 'ASC' },
    });
  }

  async findLatestObservedOffsets(
    { userId, spotId }: SpotKey,
    after: Date,
    limit: number,
  ): Promise<number[]> {
    const ratings = await this.manager.find(Rating, {
      where: { userId, spotId, createdAt: MoreThan(after), observedOffsetMinutes: Not(IsNull()) },
      order: { arrivalTime: 'DESC' },
      take: limit,
    });
    return ratings.flatMap(({ observedOffsetMinutes }) => observedOffsetMinutes ?? []);
  }

  async saveRatings(ratings: Rating[]): Promise<void> {
    await this.manager.save(Rating, ratings);
  }

  /** Returns the epoch for a value that was never reset. */
  async findResetTime({ userId, spotId }: SpotKey, field: TuningField): Promise<Date> {
    return (await this.manager.findOneBy(TuningReset, { userId, spotId, field }))?.resetAt ?? new Date(0);
  }

  async saveReset(reset: TuningReset): Promise<void> {
    await this.manager.upsert(TuningReset, reset, ['userId', 'spotId', 'field']);
  }
}
