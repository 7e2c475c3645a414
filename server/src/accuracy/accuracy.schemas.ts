import { z } from 'zod';

export const localAccuracyResponseSchema = z
  .object({
    accuracy: z
      .object({
        leadMinutes: z.int(),
        toleranceMinutes: z.int(),
        forecastCount: z.int().describe('Forecasts scored against ship tracks in the last 7 days'),
        accurateCount: z.int().describe('Those with an error of at most `toleranceMinutes`'),
      })
      .nullable()
      .describe('Null until enough forecasts have been scored in the region of the pin'),
  })
  .meta({ id: 'LocalAccuracy' });
export type LocalAccuracyResponse = z.infer<typeof localAccuracyResponseSchema>;

const fractionSchema = z.number().nullable();

export const accuracyReportSchema = z
  .array(
    z.object({
      regionId: z.string(),
      leadMinutes: z.int(),
      forecastCount: z.int(),
      accurateFraction: fractionSchema.describe('Of the forecasts, those within 2 min'),
      possibleFraction: fractionSchema.describe('Of the forecasts, those marked as possible'),
      unmarkedTrueFraction: fractionSchema.describe('Of the unmarked forecasts, those within 10 min'),
      insideWindowFraction: fractionSchema.describe('Of the observed passes, those inside the issued window'),
      windowScale: z.number().describe('The present multiplier of the arrival window'),
    }),
  )
  .describe(
    'Forecasts of the last 7 days, scored against ship tracks, for each region and lead that has any',
  );
export type AccuracyReport = z.infer<typeof accuracyReportSchema>;
