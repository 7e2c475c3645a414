import type { LoggerService } from '@nestjs/common';
import type { onResponseHookHandler } from 'fastify';
import type { Logger } from 'pino';

/** Logs the route pattern of each request. The URL and headers are left out: they contain coordinates and tokens. */
export function createRequestLogger(logger: Logger): onResponseHookHandler {
  return ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const fields = {
      method,
      route: routeOptions.url,
      status: statusCode,
      durationMs: Math.round(elapsedTime),
    };
    logger.info(fields, 'request completed');
    done();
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
