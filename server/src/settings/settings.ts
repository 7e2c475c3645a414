import { z } from 'zod';
import { sourceListSchema } from '../vessels/feed/source-settings.js';

const MIN_STATUS_TOKEN_LENGTH = 16;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const httpUrlListSchema = z
  .string()
  .transform((text) => text.split(',').map((url) => url.trim()))
  .pipe(z.array(httpUrlSchema))
  .default([]);

const proxyCountSchema = z.coerce
  .number('must be the number of proxies in front of the server, usually 1')
  .int()
  .min(0);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
});

export const settingsSchema = databaseSettingsSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  VESSEL_FEED_URL: sourceListSchema,
  VESSEL_FEED_CREDIT: z.string().trim().max(500).optional(),
  WIND_FORECAST_URL: httpUrlSchema.optional(),
  WIND_DAILY_CALL_LIMIT: z.coerce.number().int().positive().default(10_000),
  BUOY_OBSERVATIONS_URL: httpUrlListSchema,
  FERRY_SCHEDULE_URLS: httpUrlListSchema,
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TRUSTED_PROXY_COUNT: proxyCountSchema.default(0),
  STATUS_TOKEN: z
    .string()
    .min(MIN_STATUS_TOKEN_LENGTH, `must have at least ${MIN_STATUS_TOKEN_LENGTH} characters`)
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** No proxy count is a safe default: too low makes all riders one client, and too high lets a client choose its address. */
export const productionSettingsSchema = settingsSchema.extend({ TRUSTED_PROXY_COUNT: proxyCountSchema });

export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** Validates environment variables. A variable that is set to the empty string counts as unset. */
export function parseEnvironment<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid settings. ${problems.join('; ')}`);
}
