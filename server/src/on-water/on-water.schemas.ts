import { z } from 'zod';
import { timeSchema } from '../common/schemas.js';
import { feedStatusSchema, isNeverHeardSchema } from '../vessels/vessels.schemas.js';
import { onWaterVesselSchema } from './vessel-shapes.schemas.js';

export const onWaterTrafficSchema = z
  .object({
    feedStatus: feedStatusSchema,
    isNeverHeard: isNeverHeardSchema,
    serverTime: timeSchema.describe('Lets a device with a wrong clock work out the age of each fix'),
    vessels: z.array(onWaterVesselSchema),
  })
  .meta({ id: 'OnWaterTraffic' });

export type OnWaterTraffic = z.infer<typeof onWaterTrafficSchema>;
