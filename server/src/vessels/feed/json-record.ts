import { isNil } from 'es-toolkit';
import { z } from 'zod';
import { describeFirstIssue } from '../../common/errors.js';
import {
  getVesselType,
  isMmsi,
  normalizeAisShipType,
  normalizeDraughtM,
  normalizeNavigationalStatus,
  normalizeBeamM,
  normalizeLengthM,
  normalizeName,
  normalizePosition,
} from '../ais-values.js';
import { VESSEL_TYPES, type VesselReport } from '../vessel.js';

const optionalNumberSchema = z.number().nullish();

const recordSchema = z.object({
  mmsi: z.number().refine(isMmsi),
  name: z.string().nullish(),
  type: z.enum(VESSEL_TYPES).nullish().catch('other'),
  lengthM: optionalNumberSchema,
  beamM: optionalNumberSchema,
  // Feeds use these names in other forms too, such as a status as text, which must not cost the position.
  aisShipType: optionalNumberSchema.catch(null),
  draughtM: optionalNumberSchema.catch(null),
  destination: z.string().nullish().catch(null),
  navigationalStatus: optionalNumberSchema.catch(null),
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
  const aisShipType = normalizeAisShipType(record.aisShipType);
  return {
    mmsi: record.mmsi,
    details: {
      name: normalizeName(record.name),
      type: record.type ?? (aisShipType === null ? undefined : getVesselType(aisShipType)),
      aisShipType,
      lengthM: normalizeLengthM(record.lengthM),
      beamM: normalizeBeamM(record.beamM),
      draughtM: normalizeDraughtM(record.draughtM),
      destination: normalizeName(record.destination),
    },
    navigationalStatus: isNil(record.navigationalStatus)
      ? undefined
      : normalizeNavigationalStatus(record.navigationalStatus),
    position: normalizePosition({ ...record, timeMs: Date.parse(record.updatedAt) }),
  };
}

/** Throws when `records` has elements but no valid one, which means that the feed has another format. */
export function assertFeedFormat(records: unknown[]): void {
  if (records.length === 0 || records.some((record) => recordSchema.safeParse(record).success)) return;
  const { error } = recordSchema.safeParse(records[0]);
  throw new Error(`No record is valid. In the first, ${error && describeFirstIssue(error)}`);
}
