import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import { TaskScheduler } from '../scheduler/task-scheduler.js';
import { Feedback } from './feedback.entity.js';
import type { FeedbackInput } from './feedback.schemas.js';

export const FEEDBACK_RETENTION_MS = 730 * DAY_MS;

@Injectable()
export class FeedbackService implements OnModuleInit {
  constructor(
    @InjectRepository(Feedback) private readonly feedback: Repository<Feedback>,
    private readonly scheduler: TaskScheduler,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.scheduler.registerTask({
      name: 'purge-feedback',
      stage: 'cleanup',
      intervalMs: DAY_MS,
      isLeaderOnly: true,
      run: () => this.purgeFeedback(),
    });
  }

  async createFeedback(userId: string | null, input: FeedbackInput): Promise<void> {
    await this.feedback
      .createQueryBuilder()
      .insert()
      .values({ ...input, userId, createdAt: new Date(this.clock.getTimeMs()) })
      .orIgnore()
      .execute();
  }

  private async purgeFeedback(): Promise<void> {
    await this.feedback.delete({
      createdAt: LessThan(new Date(this.clock.getTimeMs() - FEEDBACK_RETENTION_MS)),
    });
  }
}
