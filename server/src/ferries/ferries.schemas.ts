import { z } from 'zod';
import { timeSchema } from '../common/schemas.js';

const sailingSchema = z
  .object({
    origin: z.string(),
    destination: z.string(),
    departureTime: timeSchema,
    arrivalTime: timeSchema,
    timeZone: z.string().describe('IANA zone of the origin'),
  })
  .meta({ id: 'Sailing' });
export type SailingResponse = z.infer<typeof sailingSchema>;

export const ferryMapSchema = z
  .object({
    routes: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        polyline: z.string().describe('Encoded polyline, precision 5'),
        sailings: z.array(sailingSchema).describe('The next departures within 24 h, in both directions'),
      }),
    ),
    ferries: z.array(z.object({ mmsi: z.int(), nextSailing: sailingSchema })),
  })
  .meta({ id: 'FerryMap' });
export type FerryMap = z.infer<typeof ferryMapSchema>;

export const ferrySailingsSchema = z
  .object({
    agencyName: z.string().nullable().describe('Null when the vessel fits no imported timetable'),
    currentSailing: sailingSchema.nullable(),
    sailings: z.array(sailingSchema).describe('The sailings that the vessel is likely to make next'),
    passageIds: z
      .array(z.uuid())
      .describe('Of the predictions for `sailings`, which have no `mmsi` before departure'),
  })
  .meta({ id: 'FerrySailings' });
export type FerrySailings = z.infer<typeof ferrySailingsSchema>;
