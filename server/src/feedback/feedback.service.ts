import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { Feedback } from './feedback.entity.js';
import type { FeedbackInput } from './feedback.schemas.js';

export const FEEDBACK_RETENTION_MS = 730 * DAY_MS;

@Injectable()
export class FeedbackService {
  constructor(
    @InjectRepository(Feedback) private readonly feedback: Repository<Feedback>,
    private readonly clock: Clock,
  ) {}

  async createFeedback(userId: string | null, input: FeedbackInput): Promise<void> {
    await this.feedback
      .createQueryBuilder()
      .insert()
      .values({ ...input, userId, createdAt: new Date(this.clock.getTimeMs()) })
      .orIgnore()
      .execute();
  }

  @Job({ name: 'purge-feedback', intervalMs: DAY_MS, isLeaderOnly: true })
  async purgeFeedback(): Promise<void> {
    await this.feedback.delete({
      createdAt: LessThan(new Date(this.clock.getTimeMs() - FEEDBACK_RETENTION_MS)),
    });
  }
}
