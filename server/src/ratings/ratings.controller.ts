import { Body, Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { CurrentUserId } from '../accounts/principal.js';
import { RateLimit } from '../accounts/rate-limit.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import {
  type RatingInput,
  ratingInputSchema,
  type RatingList,
  ratingListSchema,
  type RatingResponse,
  ratingSchema,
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

  @Post()
  @RateLimit({ perHour: 300 })
  @ResponseSchema(ratingSchema, HttpStatus.CREATED)
  createRating(
    @CurrentUserId() userId: string,
    @Body({ schema: ratingInputSchema }) input: RatingInput,
  ): Promise<RatingResponse> {
    return this.ratings.createRating(userId, input);
  }
}
