import { z } from 'zod';
import { timeSchema } from '../common/schemas.js';
import { vesselTypeSchema } from '../vessels/vessels.schemas.js';

const vectorSchema = z.tuple([z.number(), z.number()]);
const shapeSchema = z.array(vectorSchema).describe('Meters east and north of the center of the hull');

const onWaterWakeSchema = z
  .object({
    lineEnds: shapeSchema.describe('Each wake line runs from the center of the hull to one of these offsets'),
    heightsM: z.array(z.number()).describe('Heights at equal steps along a line, from its start to its end'),
    durationS: z.number().describe('Age of the wake at the end of a line'),
    formedSince: timeSchema
      .nullable()
      .describe('When the ship settled on this course and speed. The lines do not describe an older wake.'),
    waitBands: z.array(shapeSchema),
  })
  .meta({ id: 'OnWaterWake' });

const warningZoneSchema = z
  .object({ kind: z.enum(['stand-off', 'bow', 'tow']), polygon: shapeSchema })
  .meta({ id: 'WarningZone' });

export const onWaterVesselSchema = z
  .object({
    mmsi: z.number().int(),
    name: z.string().nullable(),
    type: vesselTypeSchema,
    lat: z.number().describe('Center of the hull at updatedAt'),
    lon: z.number(),
    updatedAt: timeSchema,
    sog: z.number().nullable(),
    velocityMPerS: vectorSchema.describe('East and north'),
    turnRateDegPerS: z.number().describe('Positive to starboard. 0 when no turn is evident.'),
    hullOutline: shapeSchema,
    standOffZone: shapeSchema.describe('Convex'),
    bowZone: shapeSchema.nullable().describe('Convex'),
    zoneOutline: shapeSchema.describe('Boundary of all zones together'),
    warningZones: z
      .array(warningZoneSchema)
      .describe('Every zone, convex, and enlarged when the position of the antenna on the hull is unknown'),
    isSmallCraft: z.boolean().describe('Under 50 m, so it can be the boat of the rider'),
    securityRadiusM: z.number().nullable(),
    wake: onWaterWakeSchema.nullable(),
  })
  .meta({ id: 'OnWaterVessel' });

export type WarningZone = z.infer<typeof warningZoneSchema>;
export type OnWaterWake = z.infer<typeof onWaterWakeSchema>;
export type OnWaterVessel = z.infer<typeof onWaterVesselSchema>;
