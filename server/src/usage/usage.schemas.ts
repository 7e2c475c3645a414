import { z } from 'zod';

const MAX_EVENT_COUNT = 1000;

const usageEventSchema = z.enum([
  'app_opened',
  'spot_saved',
  'ship_card_opened',
  'tide_and_wind_opened',
  'display_mode_opened',
  'wave_rated',
  'paywall_opened',
  'alerts_enabled',
  'on_water_started',
  'session_recorded',
]);

export const usageReportSchema = z
  .strictObject({
    counts: z
      .array(z.strictObject({ event: usageEventSchema, count: z.int().min(1).max(MAX_EVENT_COUNT) }))
      .max(usageEventSchema.options.length),
  })
  .meta({ id: 'UsageReport' });
export type UsageReport = z.infer<typeof usageReportSchema>;
