import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { getErrorMessage } from '../common/errors.js';
import { FieldErrorException } from './field-error.exception.js';

export const MAX_BODY_BYTES = 1_000_000;

/** The errors of pg's pool have no code. Each of them, and each timeout of PostgreSQL, has this word in its message. */
const TIMEOUT_PATTERN = /\btimeout\b/;

/** Serializes every error as `{ message, fieldErrors? }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<FastifyReply>();
    if (error instanceof HttpException) {
      const fieldErrors = error instanceof FieldErrorException ? error.fieldErrors : undefined;
      const status = error.getStatus();
      // The body parser's own message does not state the limit.
      const message =
        status === HttpStatus.PAYLOAD_TOO_LARGE
          ? `Request body exceeds ${MAX_BODY_BYTES} bytes`
          : error.message;
      response.status(status).send({ message, fieldErrors });
    } else if (TIMEOUT_PATTERN.test(getErrorMessage(error))) {
      this.logger.warn(getErrorMessage(error));
      response
        .status(HttpStatus.SERVICE_UNAVAILABLE)
        .send({ message: 'The server is busy. Try again shortly.' });
    } else {
      // Only the stack is logged: a query error object also contains its parameters, which can be coordinates.
      this.logger.error(error instanceof Error && error.stack ? error.stack : getErrorMessage(error));
      response.status(HttpStatus.INTERNAL_SERVER_ERROR).send({ message: 'Internal server error' });
    }
  }
}
