import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import { pino } from 'pino';
import type { Adapters } from './adapters.module.js';
import { AppModule } from './app.module.js';
import { SECOND_MS } from './common/units.js';
import { MAX_BODY_BYTES } from './http/error.filter.js';
import { createNestLogger, createRequestLogger } from './http/request-logger.js';
import type { Settings } from './settings/settings.js';

/** Longer than the app's polling intervals, and than the 60 s for which load balancers reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
/** A forecast of one wake is under the default of 1 KB, and still compresses by a third. */
const MIN_COMPRESSED_BYTES = 256;
/** The server returns no pages, so a browser may load nothing on behalf of a response. */
const CONTENT_SECURITY_POLICY = { useDefaults: false, directives: { defaultSrc: "'none'" } };

/** Builds the HTTP application. The caller listens and starts the jobs. */
export async function createApp(settings: Settings, adapters: Adapters): Promise<NestExpressApplication> {
  const logger = pino({ level: settings.LOG_LEVEL });
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(settings, adapters), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
  });
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  app.use(createRequestLogger(logger));
  app.use(compression({ threshold: MIN_COMPRESSED_BYTES }));
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });
  return app;
}
