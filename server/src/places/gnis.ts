import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../common/schemas.js';
import { createDecimalCellSchema, readTableRecords } from '../common/table-records.js';
import type { Place } from './places.schemas.js';

const MAX_NAME_LENGTH = 200;

/** Other classes, such as streams, lakes and summits, are not places to ride. */
const KINDS_BY_FEATURE_CLASS = new Map<string, Place['kind']>([
  ['beach', 'beach'],
  ['cape', 'point'],
  ['cliff', 'point'],
  ['park', 'park'],
  ['populated place', 'town'],
  ['bay', 'bay'],
  ['island', 'island'],
  ['bar', 'landmark'],
  ['channel', 'landmark'],
  ['pillar', 'landmark'],
]);

const STATE_CODES = new Map([
  ['California', 'CA'],
  ['Louisiana', 'LA'],
  ['Oregon', 'OR'],
  ['Texas', 'TX'],
  ['Washington', 'WA'],
]);

const rowSchema = z.object({
  feature_id: createDecimalCellSchema(z.int32().nonnegative()),
  feature_name: createTextSchema(MAX_NAME_LENGTH),
  feature_class: createTextSchema(MAX_NAME_LENGTH),
  state_name: createTextSchema(MAX_NAME_LENGTH).catch(''),
  county_name: createTextSchema(MAX_NAME_LENGTH).catch(''),
  prim_lat_dec: createDecimalCellSchema(latitudeSchema),
  prim_long_dec: createDecimalCellSchema(longitudeSchema),
});

export type GnisRecord =
  | { status: 'place'; featureId: number; place: Place }
  | { status: 'ignored' }
  | { status: 'invalid'; reason: string };

/** Reads a GNIS Domestic Names text file. Throws when the file has no header with the expected columns. */
export async function* readGnisRecords(path: string): AsyncGenerator<GnisRecord> {
  for await (const { row, problem } of readTableRecords(path, rowSchema)) {
    yield row ? toRecord(row) : { status: 'invalid', reason: problem };
  }
}

function toRecord(row: z.infer<typeof rowSchema>): GnisRecord {
  const kind = KINDS_BY_FEATURE_CLASS.get(row.feature_class.toLowerCase());
  if (!kind || row.feature_name.endsWith('(historical)')) return { status: 'ignored' };
  const locality = formatLocality(row.county_name, row.state_name);
  const place = { name: row.feature_name, kind, lat: row.prim_lat_dec, lon: row.prim_long_dec, locality };
  return { status: 'place', featureId: row.feature_id, place };
}

function formatLocality(countyName: string, stateName: string): string | null {
  const county = countyName && `${countyName} ${stateName === 'Louisiana' ? 'Parish' : 'County'}`;
  return [county, STATE_CODES.get(stateName) ?? stateName].filter(Boolean).join(', ') || null;
}
