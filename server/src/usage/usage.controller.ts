import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { RateLimit } from '../accounts/rate-limit.js';
import { Public } from '../http/public.decorator.js';
import { type UsageReport, usageReportSchema } from './usage.schemas.js';
import { UsageService } from './usage.service.js';

@Controller('usage')
export class UsageController {
  constructor(private readonly usage: UsageService) {}

  /** Public, because a token would identify the sender. */
  @Post()
  @Public()
  @RateLimit({ perHour: 300 })
  @HttpCode(HttpStatus.NO_CONTENT)
  reportUsage(@Body({ schema: usageReportSchema }) report: UsageReport): Promise<void> {
    return this.usage.addCounts(report);
  }
}
