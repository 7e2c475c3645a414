import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { pino } from 'pino';
import type { Adapters } from './adapters.module.js';
import { AppModule } from './app.module.js';
import { MINUTE_MS, SECOND_MS } from './common/units.js';
import { registerBodyParsers } from './http/body-parsers.js';
import { registerCompression } from './http/compression.js';
import { MAX_BODY_BYTES } from './http/error.filter.js';
import { createNestLogger, createRequestLogger } from './http/request-logger.js';
import type { Settings } from './settings/settings.js';

/** Longer than the app's polling intervals, and than the 60 s for which load balancers reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
/** For receiving a request. Fastify has no limit by default. */
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
/** The server returns no pages, so a browser may load nothing on behalf of a response. */
const CONTENT_SECURITY_POLICY = { useDefaults: false, directives: { defaultSrc: "'none'" } };

/** Builds the HTTP application. The caller listens and starts the jobs. */
export async function createApp(settings: Settings, adapters: Adapters): Promise<NestFastifyApplication> {
  const logger = pino({ level: settings.LOG_LEVEL });
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_BODY_BYTES,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { ignoreTrailingSlash: true },
    trustProxy: (_address, hopIndex) => hopIndex < settings.TRUSTED_PROXY_COUNT,
  });
  registerBodyParsers(adapter.getInstance());
  adapter.getInstance().addHook('onResponse', createRequestLogger(logger));
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(settings, adapters),
    adapter,
    {
      logger: createNestLogger(logger),
      bodyParser: false,
      abortOnError: false,
    },
  );
  app.useSecurityHeaders({ contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  await registerCompression(app);
  return app;
}
