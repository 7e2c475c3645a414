import compress, { type FastifyCompressOptions } from '@fastify/compress';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';

const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  encodings: ['gzip'],
  // A forecast of one wake is under the default of 1 KB, and still compresses by a third.
  threshold: 256,
  // Up to this size, a compression stream costs more than the compression.
  syncThreshold: 32_000,
};

/** The chart polls a large body. Level 2 takes a third of the default level's time, for a fifth more bytes. */
const VESSEL_LIST_OPTIONS = { zlibOptions: { level: 2 }, syncThreshold: 200_000 };

export async function registerCompression(app: NestFastifyApplication): Promise<void> {
  // Nest has no decorator for a route's `compress` option, and the plugin reads it in a later hook.
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRoute', (route) => {
      if (route.url === '/vessels') route.compress = VESSEL_LIST_OPTIONS;
    });
  await app.register(compress, COMPRESSION_OPTIONS);
}
