import { z } from 'zod';
import { createQueryNumberSchema, latitudeSchema, longitudeSchema, timeSchema } from '../common/schemas.js';
import { FEED_STATUSES } from '../reception/reception.js';
import { MAX_MMSI } from './ais-values.js';
import { VESSEL_TYPES } from './vessel.js';

export const feedStatusSchema = z.enum(FEED_STATUSES).meta({ id: 'FeedStatus' });
export const isNeverHeardSchema = z
  .boolean()
  .optional()
  .describe('True when feedStatus is uncovered only because no receiver has heard this water');
export const vesselTypeSchema = z.enum(VESSEL_TYPES).meta({ id: 'VesselType' });

export const mmsiSchema = z.int().min(1).max(MAX_MMSI);
export const mmsiParamsSchema = z.object({ mmsi: createQueryNumberSchema(mmsiSchema) });
export type MmsiParams = z.infer<typeof mmsiParamsSchema>;

const vesselSchema = z
  .object({
    mmsi: z.int(),
    name: z.string().nullable(),
    type: vesselTypeSchema,
    lengthM: z.number().nullable(),
    beamM: z.number().nullable(),
    sog: z.number().nullable().describe('Speed over ground in knots'),
    cog: z.number().nullable().describe('Course over ground in degrees true'),
    heading: z.number().nullable(),
    lat: latitudeSchema,
    lon: longitudeSchema,
    updatedAt: timeSchema.describe('Time of the fix that lat and lon give'),
    isStale: z.boolean().describe('Whether the fix is old enough to draw the vessel grayed'),
    wakeHeightM: z.number().nullable().describe('At 1 km from the track. 0 below 8 kn'),
    wakePeriodS: z.number().nullable().describe('Null below 8 kn'),
  })
  .meta({ id: 'Vessel' });
export type VesselResponse = z.infer<typeof vesselSchema>;

export const vesselListSchema = z
  .object({
    feedStatus: feedStatusSchema,
    isNeverHeard: isNeverHeardSchema,
    asOf: timeSchema.nullable().describe('When this water was last heard'),
    vessels: z.array(vesselSchema),
  })
  .meta({ id: 'VesselList' });
export type VesselList = z.infer<typeof vesselListSchema>;

export const vesselFeedSchema = z
  .object({ credit: z.string().nullable().describe("The operator's credit line for the vessel sources") })
  .meta({ id: 'VesselFeed' });
export type VesselFeed = z.infer<typeof vesselFeedSchema>;
