import { z } from 'zod';
import { parseEnvironment } from '../src/settings/settings.js';
import { receiverListSchema } from './feed/fake-receivers.js';

const optionsSchema = z.object({
  PORT: z.coerce.number().int().default(3000),
  /** A phone needs 0.0.0.0. The control server stays on loopback in any case. */
  DEV_API_HOST: z.string().default('127.0.0.1'),
  DEV_PREVIEW_ORIGIN: z.url().default('http://localhost:8081'),
  /** Names a database that is created empty at start and dropped at exit, in place of the dev database. */
  DEV_TEMPORARY_DATABASE: z.string().optional(),
  DEV_START_TIME: z.iso.datetime().optional(),
  DEV_FEED: receiverListSchema.prefault('http'),
  DEV_SAMPLE_DATA: z.stringbool().default(true),
  /** The sample rides and four weeks of the fleet take seconds to save, so most end-to-end tests leave them out. */
  DEV_SAMPLE_HISTORY: z.stringbool().default(true),
});

export function readDevOptions(): z.infer<typeof optionsSchema> {
  return parseEnvironment(optionsSchema, process.env);
}
