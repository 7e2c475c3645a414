import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { CurrentUserId } from '../accounts/principal.js';
import { RateLimit } from '../accounts/rate-limit.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import {
  type PatternList,
  patternListSchema,
  type RatingInput,
  ratingInputSchema,
  type RatingList,
  ratingListSchema,
  type RatingResult,
  ratingResultSchema,
  type ResetRequest,
  resetRequestSchema,
  type SpotTuning,
  spotTuningSchema,
} from './ratings.schemas.js';
import { RatingsService } from './ratings.service.js';

@Controller('ratings')
export class RatingsController {
  constructor(private readonly ratings: RatingsService) {}

  @Get()
  @ResponseSchema(ratingListSchema)
  listRatings(@CurrentUserId() userId: string): Promise<RatingList> {
    return this.ratings.listRatings(userId);
  }

  @Get('patterns')
  @ResponseSchema(patternListSchema)
  listPatterns(@CurrentUserId() userId: string): Promise<PatternList> {
    return this.ratings.listPatterns(userId);
  }

  @Post()
  @RateLimit({ perHour: 300 })
  @ResponseSchema(ratingResultSchema, HttpStatus.CREATED)
  createRating(
    @CurrentUserId() userId: string,
    @Body({ schema: ratingInputSchema }) input: RatingInput,
  ): Promise<RatingResult> {
    return this.ratings.createRating(userId, input);
  }

  @Post('resets')
  @RateLimit({ perHour: 300 })
  @ResponseSchema(spotTuningSchema)
  resetTuning(
    @CurrentUserId() userId: string,
    @Body({ schema: resetRequestSchema }) request: ResetRequest,
  ): Promise<SpotTuning> {
    return this.ratings.resetTuning(userId, request);
  }
}
