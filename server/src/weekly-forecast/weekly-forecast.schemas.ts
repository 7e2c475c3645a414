import { z } from 'zod';
import { timeSchema } from '../common/schemas.js';
import { predictionSchema } from '../forecast/forecast.schemas.js';

const scoreSchema = z.int().min(0).max(10);

const scheduledWakeSchema = predictionSchema
  .pick({
    passageId: true,
    arrivalTime: true,
    earliestArrivalTime: true,
    endTime: true,
    heightM: true,
    quality: true,
    courseDeg: true,
    lengthM: true,
    filterReason: true,
    isUnsafe: true,
  })
  .extend({ origin: z.string(), destination: z.string(), departureTime: timeSchema })
  .meta({ id: 'ScheduledWake' });
export type ScheduledWake = z.infer<typeof scheduledWakeSchema>;

const typicalShipsSchema = z
  .object({
    count: z.number().describe('Mean number of wakes in this hour of the day that pass the filters'),
    goodDayRatio: z.number().describe('Share of the days on which one of them had quality 5 or more'),
  })
  .meta({ id: 'TypicalShips' });
export type TypicalShips = z.infer<typeof typicalShipsSchema>;

const hourSchema = z
  .object({
    time: timeSchema,
    score: scoreSchema.describe('0 for an hour that is more than half over'),
    isDaylight: z.boolean().describe('At the half hour, as are the tide fields'),
    tideFt: z.number().nullable(),
    isTideFiltered: z.boolean(),
    windKn: z.int().nullable().describe('Null when no forecast covers the hour'),
    windDirectionDeg: z.number().nullable(),
    typicalShips: typicalShipsSchema.nullable().describe('Null when the water has never been heard'),
  })
  .meta({ id: 'ForecastHour' });
export type ForecastHour = z.infer<typeof hourSchema>;

const windowSchema = z
  .object({
    startTime: timeSchema,
    endTime: timeSchema,
    score: scoreSchema.describe('Of its best hour'),
    meanScore: z.number().describe('Of its hours, for ranking windows with one score'),
  })
  .meta({ id: 'BestWindow' });
export type BestWindow = z.infer<typeof windowSchema>;

const daySchema = z
  .object({
    date: z.iso.date(),
    scheduledWakes: z.array(scheduledWakeSchema).describe('From the timetables, without live delays'),
    untimetabledRoutes: z
      .array(z.string())
      .describe('Routes in range whose timetable has a gap or has expired'),
    hours: z.array(hourSchema).describe('23 or 25 when the clocks change'),
    bestWindow: windowSchema.nullable().describe('Null when every hour scores 0'),
  })
  .meta({ id: 'ForecastDay' });
export type ForecastDay = z.infer<typeof daySchema>;

export const weeklyForecastSchema = z
  .object({
    asOf: timeSchema,
    timeZone: z.string(),
    isCovered: z.boolean(),
    windIssuedAt: timeSchema.nullable().describe('Of the newest model run'),
    history: z.object({
      dayCount: z.int().describe('Heard hours behind the typical ships, in whole days, up to 28'),
      isHourly: z.boolean().describe('False when there are too few days to tell the hours of the day apart'),
      endTime: timeSchema
        .nullable()
        .describe('End of the latest heard hour, which is old for imported tracks'),
    }),
    days: z.array(daySchema).length(7),
  })
  .meta({ id: 'WeeklyForecast' });
export type WeeklyForecast = z.infer<typeof weeklyForecastSchema>;
