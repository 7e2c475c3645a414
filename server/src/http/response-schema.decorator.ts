import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  SerializeOptions,
  StandardSchemaSerializerInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

/** Validates and strips a route's response with `schema`, and documents it. */
export function ResponseSchema(schema: z.ZodType, status: HttpStatus = HttpStatus.OK): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    UseInterceptors(StandardSchemaSerializerInterceptor),
    SerializeOptions({ schema }),
    ApiResponse({ status, standardSchema: schema }),
  );
}
