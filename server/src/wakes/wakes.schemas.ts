import { z } from 'zod';

export const wakeModelSchema = z
  .object({
    halfAngleDeg: z.number().describe('Between the track and each arm of a wake'),
    crestAngleDeg: z.number().describe('Between the track and each crest'),
    referenceDistanceM: z.number().describe('From the track, for the `wakeHeightM` of a vessel'),
    maxQualityHeightM: z
      .number()
      .describe('Quality is proportional to height up to this one, which scores 10'),
  })
  .meta({ id: 'WakeModel' });
export type WakeModelResponse = z.infer<typeof wakeModelSchema>;

export const shipVoyageSchema = z
  .object({
    draughtM: z.number().nullable().describe('Null when the vessel reports neither draught nor length'),
    isDraughtEstimated: z.boolean(),
    load: z
      .enum(['loaded', 'light'])
      .nullable()
      .describe('Of a cargo ship or tanker that reports its draught'),
    destination: z.string().nullable().describe('As the crew entered it'),
  })
  .meta({ id: 'ShipVoyage' });
export type ShipVoyage = z.infer<typeof shipVoyageSchema>;
