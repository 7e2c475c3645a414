import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { CurrentPrincipal, type Principal } from '../accounts/principal.js';
import { RateLimit } from '../accounts/rate-limit.js';
import { type FeedbackInput, feedbackInputSchema } from './feedback.schemas.js';
import { FeedbackService } from './feedback.service.js';

@Controller('feedback')
export class FeedbackController {
  constructor(private readonly feedback: FeedbackService) {}

  @Post()
  @RateLimit({ perHour: 30 })
  @HttpCode(HttpStatus.NO_CONTENT)
  createFeedback(
    @CurrentPrincipal() { userId }: Principal,
    @Body({ schema: feedbackInputSchema }) input: FeedbackInput,
  ): Promise<void> {
    return this.feedback.createFeedback(userId, input);
  }
}
