import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { Feedback } from './feedback.entity.js';
import type { FeedbackInput } from './feedback.schemas.js';

@Injectable()
export class FeedbackRepository {
  constructor(@InjectRepository(Feedback) private readonly feedback: Repository<Feedback>) {}

  /** Ignores a row whose id is already stored. */
  async insertFeedback(row: FeedbackInput & Pick<Feedback, 'userId' | 'createdAt'>): Promise<void> {
    await this.feedback.createQueryBuilder().insert().values(row).orIgnore().execute();
  }

  async deleteFeedbackBefore(time: Date): Promise<void> {
    await this.feedback.delete({ createdAt: LessThan(time) });
  }
}
