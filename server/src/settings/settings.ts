import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const httpUrlListSchema = z
  .string()
  .transform((text) => text.split(',').map((url) => url.trim()))
  .pipe(z.array(httpUrlSchema))
  .default([]);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
});

export const settingsSchema = databaseSettingsSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  VESSEL_FEED_URL: z.url({
    protocol: /^(https?|tcp)$/,
    error: 'must be an http://, https:// or tcp:// address',
  }),
  WIND_FORECAST_URL: httpUrlSchema.optional(),
  BUOY_OBSERVATIONS_URL: httpUrlListSchema,
  FERRY_SCHEDULE_URLS: httpUrlListSchema,
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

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
