import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  SerializeOptions,
  StandardSchemaSerializerInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

/** Validates and strips a route's response with `schema`, and documents it. */
export function ResponseSchema(schema: z.ZodType, status: HttpStatus = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    UseInterceptors(StandardSchemaSerializerInterceptor),
    // A compiled schema gives the same result with less work for each value.
    SerializeOptions({ schema: z.compile(schema) }),
    ApiResponse({ status, standardSchema: schema }),
  );
}
