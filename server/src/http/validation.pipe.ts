import { StandardSchemaValidationPipe } from '@nestjs/common';
import { FieldErrorException } from './field-error.exception.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const fieldErrors: Record<string, string> = {};
      for (const { path = [], message } of issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
        const field = path
          .map((segment) => String(typeof segment === 'object' ? segment.key : segment))
          .join('.');
        fieldErrors[field || 'request'] ??= message;
      }
      return new FieldErrorException(fieldErrors);
    },
  });
}
