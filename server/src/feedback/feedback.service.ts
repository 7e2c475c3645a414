import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { FeedbackRepository } from './feedback.repository.js';
import type { FeedbackInput } from './feedback.schemas.js';

export const FEEDBACK_RETENTION_MS = 730 * DAY_MS;

@Injectable()
export class FeedbackService {
  constructor(
    private readonly repository: FeedbackRepository,
    private readonly clock: Clock,
  ) {}

  async createFeedback(userId: string | null, input: FeedbackInput): Promise<void> {
    await this.repository.insertFeedback({ ...input, userId, createdAt: new Date(this.clock.getTimeMs()) });
  }

  @Job({ name: 'purge-feedback', intervalMs: DAY_MS, isLeaderOnly: true })
  async purgeFeedback(): Promise<void> {
    await this.repository.deleteFeedbackBefore(new Date(this.clock.getTimeMs() - FEEDBACK_RETENTION_MS));
  }
}
