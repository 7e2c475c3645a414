import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { getErrorMessage } from '../common/errors.js';
import { FieldErrorException } from './field-error.exception.js';

export const MAX_BODY_BYTES = 1_000_000;

/** Answers every error as `{ message, fieldErrors? }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    if (error instanceof HttpException) {
      const fieldErrors = error instanceof FieldErrorException ? error.fieldErrors : undefined;
      const status = error.getStatus();
      // The body parser's own message does not state the limit.
      const message =
        status === HttpStatus.PAYLOAD_TOO_LARGE
          ? `Request body exceeds ${MAX_BODY_BYTES} bytes`
          : error.message;
      response.status(status).json({ message, fieldErrors });
    } else {
      // Only the stack is logged: a query error object also holds its parameters, which can be coordinates.
      this.logger.error(error instanceof Error && error.stack ? error.stack : getErrorMessage(error));
      response.status(HttpStatus.INTERNAL_SERVER_ERROR).json({ message: 'Internal server error' });
    }
  }
}
