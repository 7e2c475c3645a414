import type { LoggerService } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { type HttpLogger, pinoHttp } from 'pino-http';

/** Logs the route pattern of each request. The URL and headers are left out: they contain coordinates and tokens. */
export function createRequestLogger(logger: Logger): HttpLogger<Request, Response> {
  return pinoHttp<Request, Response>({
    logger,
    serializers: { req: () => undefined },
    wrapSerializers: false,
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields) => describeRequest(request, response, fields),
  });
}

function describeRequest(request: Request, response: Response, fields: { responseTime: number }): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs: fields.responseTime,
  };
}

/** Sends Nest's own log lines to pino. Nest passes the context name as the last argument. */
export function createNestLogger(logger: Logger): LoggerService {
  const createMethod =
    (level: 'debug' | 'info' | 'warn' | 'error') =>
    (message: unknown, ...details: unknown[]): void =>
      logger[level]({ context: details.at(-1) }, String(message));
  return {
    debug: createMethod('debug'),
    log: createMethod('info'),
    warn: createMethod('warn'),
    error: createMethod('error'),
  };
}
