import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { getErrorMessage } from '../common/errors.js';
import { createQueryNumberSchema, latitudeSchema, longitudeSchema } from '../common/schemas.js';
import { createUntimedTransit, type Transit } from '../routes/transit.js';
import { getVesselType, normalizeLengthM } from '../vessels/ais-values.js';
import type { BacktestSpot } from './replay.js';

const spotSchema = z.object({
  name: z.string().min(1),
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
});

const routesSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({ vesselType: z.number().nullish(), length: z.number().nullish() }).nullish(),
      geometry: z.object({
        type: z.literal('LineString'),
        coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema], z.number())),
      }),
    }),
  ),
});

/** Reads a CSV file with the columns `name`, `lat` and `lon`. */
export function readSpots(path: string): Promise<BacktestSpot[]> {
  return readInputFile(path, (bytes) => {
    const spots = parse<BacktestSpot, Record<string, string>>(bytes, {
      bom: true,
      columns: (names: string[]) => names.map((name) => name.toLowerCase()),
      delimiter: [',', ';', '\t'],
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      on_record: (record, { lines }) => parseValue(spotSchema, record, `line ${lines}: `),
    });
    if (spots.length === 0) throw new Error('it has no spot');
    return spots;
  });
}

/** Reads GeoJSON LineStrings in travel order, with the optional properties `vesselType` (an AIS code) and `length`. */
export function readRoutes(path: string): Promise<Transit[]> {
  return readInputFile(path, (bytes) =>
    parseValue(routesSchema, JSON.parse(new TextDecoder().decode(bytes))).features.map(
      ({ properties, geometry }, index) =>
        createUntimedTransit(
          `route-${index}`,
          geometry.coordinates.map(([lon, lat]) => [lon, lat]),
          {
            type: getVesselType(properties?.vesselType ?? 0),
            lengthM: normalizeLengthM(properties?.length ?? null),
          },
        ),
    ),
  );
}

async function readInputFile<Result>(path: string, parseBytes: (bytes: Buffer) => Result): Promise<Result> {
  try {
    const bytes = await readFile(path);
    return parseBytes(/\.gz$/i.test(path) ? gunzipSync(bytes) : bytes);
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${getErrorMessage(error)}`, { cause: error });
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, errorPrefix = ''): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${errorPrefix}${issue?.path.join('.')}: ${issue?.message}`);
}
