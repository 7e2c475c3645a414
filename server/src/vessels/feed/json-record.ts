import { z } from 'zod';
import { describeFirstIssue } from '../../common/errors.js';
import { isMmsi, normalizeBeamM, normalizeLengthM, normalizeName, normalizePosition } from '../ais-values.js';
import { VESSEL_TYPES, type VesselReport } from '../vessel.js';

const optionalNumberSchema = z.number().nullish();

const recordSchema = z.object({
  mmsi: z.number().refine(isMmsi),
  name: z.string().nullish(),
  type: z.enum(VESSEL_TYPES).nullish().catch('other'),
  lengthM: optionalNumberSchema,
  beamM: optionalNumberSchema,
  sog: optionalNumberSchema,
  cog: optionalNumberSchema,
  heading: optionalNumberSchema,
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  updatedAt: z.iso.datetime({ offset: true }),
});

/** One element of the polled JSON array. */
export type JsonFeedRecord = z.infer<typeof recordSchema>;

/** Returns null when `value` is not a valid record. */
export function parseJsonRecord(value: unknown): VesselReport | null {
  const record = recordSchema.safeParse(value).data;
  if (!record) return null;
  return {
    mmsi: record.mmsi,
    details: {
      name: normalizeName(record.name),
      type: record.type ?? undefined,
      lengthM: normalizeLengthM(record.lengthM),
      beamM: normalizeBeamM(record.beamM),
    },
    position: normalizePosition({ ...record, timeMs: Date.parse(record.updatedAt) }),
  };
}

/** Throws when `records` has elements but no valid one, which means that the feed has another format. */
export function assertFeedFormat(records: unknown[]): void {
  if (records.length === 0 || records.some((record) => recordSchema.safeParse(record).success)) return;
  const { error } = recordSchema.safeParse(records[0]);
  throw new Error(`No record is valid. In the first, ${error && describeFirstIssue(error)}`);
}
