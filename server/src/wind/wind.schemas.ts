import { z } from 'zod';
import { timeSchema } from '../common/schemas.js';

const hourlyValuesSchema = z.array(z.number().nullable());

/** Each array has one value an hour from the forecast's `start`. */
const seriesSchema = z.object({
  speedsKn: hourlyValuesSchema,
  gustsKn: hourlyValuesSchema,
  directionsDeg: hourlyValuesSchema.describe('Where the wind comes from, in degrees true'),
});

const modelSchema = seriesSchema
  .extend({
    id: z.string(),
    name: z.string(),
    issuedAt: timeSchema.describe('When the server first received these values'),
    correctedSpeedsKn: hourlyValuesSchema.describe('Covers only the hours that the buoy corrects'),
  })
  .meta({ id: 'WindModel' });

const forecastSchema = z
  .object({
    pointId: z.string(),
    start: timeSchema,
    fetchedAt: timeSchema,
    correctedHourCount: z.number().describe('The hours from start that a buoy corrects; 0 with no buoy'),
    blend: seriesSchema.describe('The mean of the models, corrected where possible'),
    models: z.array(modelSchema),
  })
  .meta({ id: 'WindForecast' });

const buoySchema = z
  .object({
    id: z.string(),
    distanceM: z.number(),
    time: timeSchema,
    speedKn: z.number(),
    gustKn: z.number().nullable(),
    directionDeg: z.number().nullable(),
  })
  .meta({ id: 'BuoyReading' });

export const windSchema = z
  .object({
    forecast: forecastSchema.nullable().describe('null while no forecast covers the present hour'),
    buoy: buoySchema.nullable(),
  })
  .meta({ id: 'Wind' });

export const windStatusSchema = z
  .object({
    isConfigured: z.boolean(),
    pointCount: z.number(),
    newestForecastAgeS: z.number().nullable().describe('Since the last successful download by any server'),
    newestBuoyReadingAgeS: z.number().nullable(),
    weightedCallCount: z.number().describe('Since midnight UTC, by all servers'),
    dailyCallLimit: z.number(),
    isOverBudget: z.boolean().describe('The budget prevented a download inside coverage in the last 15 min'),
    lastError: z.string().nullable().describe("Set while this server's last download has failed"),
  })
  .meta({ id: 'WindStatus' });

export type WindStatus = z.infer<typeof windStatusSchema>;
export type WindModelResponse = z.infer<typeof modelSchema>;
export type WindForecastResponse = z.infer<typeof forecastSchema>;
export type WindResponse = z.infer<typeof windSchema>;
