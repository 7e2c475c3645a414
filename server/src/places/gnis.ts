import { pipeline, type Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import {
  createQueryNumberSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../common/schemas.js';
import type { Place } from './places.schemas.js';

const MAX_LINE_LENGTH = 10_000;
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
  feature_id: createQueryNumberSchema(z.int32().nonnegative()),
  feature_name: createTextSchema(MAX_NAME_LENGTH),
  feature_class: createTextSchema(MAX_NAME_LENGTH),
  state_name: createTextSchema(MAX_NAME_LENGTH).catch(''),
  county_name: createTextSchema(MAX_NAME_LENGTH).catch(''),
  prim_lat_dec: createQueryNumberSchema(latitudeSchema),
  prim_long_dec: createQueryNumberSchema(longitudeSchema),
});
const COLUMN_NAMES = Object.keys(rowSchema.shape);

export type GnisRecord =
  | { status: 'place'; featureId: number; place: Place }
  | { status: 'ignored' }
  | { status: 'invalid'; reason: string };

/** Reads a GNIS Domestic Names text file. Throws when the file has no header with the expected columns. */
export async function* readGnisRecords(input: Readable): AsyncGenerator<GnisRecord> {
  const parser = parse({
    bom: true,
    delimiter: '|',
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_LINE_LENGTH,
    info: true,
  });
  // The loop below receives any error of the pipeline through `parser`.
  pipeline(input, parser, noop);

  let header: string[] | null = null;
  for await (const { record, info } of parser as AsyncIterable<{
    record: string[];
    info: { lines: number };
  }>) {
    const names = record.map((field) => field.trim().toLowerCase());
    if (names.includes('feature_id')) header = validateHeader(names);
    else if (header) yield parseRow(header, record, info.lines);
  }
  if (!header) throw new Error(`no "|"-delimited header row with the columns ${COLUMN_NAMES.join(', ')}`);
}

function validateHeader(names: string[]): string[] {
  const missingNames = COLUMN_NAMES.filter((name) => !names.includes(name));
  if (missingNames.length > 0) throw new Error(`the header row lacks the columns ${missingNames.join(', ')}`);
  return names;
}

function parseRow(header: string[], fields: string[], lineNumber: number): GnisRecord {
  if (fields.length !== header.length) {
    return {
      status: 'invalid',
      reason: `line ${lineNumber}: ${fields.length} fields, expected ${header.length}`,
    };
  }
  const values = Object.fromEntries(header.map((name, index) => [name, fields[index]]));
  const result = rowSchema.safeParse(values);
  if (!result.success) {
    const column = String(result.error.issues[0]?.path[0]);
    return { status: 'invalid', reason: `line ${lineNumber}: invalid ${column} "${values[column] ?? ''}"` };
  }

  const row = result.data;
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
