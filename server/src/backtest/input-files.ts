import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import { describeFirstIssue, getErrorMessage } from '../common/errors.js';
import { latitudeSchema, longitudeSchema } from '../common/schemas.js';
import { createDecimalCellSchema, readValidRows } from '../common/table-records.js';
import { createUntimedTransit, type Transit } from '../route-prediction/transit.js';
import { getVesselType, normalizeLengthM } from '../vessels/ais-values.js';
import type { BacktestSpot } from './replay.js';

const spotSchema = z.object({
  name: z.string().min(1),
  lat: createDecimalCellSchema(latitudeSchema),
  lon: createDecimalCellSchema(longitudeSchema),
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
export async function readSpots(path: string): Promise<BacktestSpot[]> {
  const spots = await readValidRows(path, spotSchema);
  if (spots.length === 0) throw new Error(`${path} has no spot`);
  return spots;
}

/** Reads GeoJSON LineStrings in travel order, with the optional properties `vesselType` (an AIS code) and `length`. */
export async function readRoutes(path: string): Promise<Transit[]> {
  const { features } = await readGeoJson(path).catch((error: unknown) => {
    throw new Error(`Cannot read ${path}: ${getErrorMessage(error)}`, { cause: error });
  });
  return features.map(({ properties, geometry }, index) =>
    createUntimedTransit(
      `route-${index}`,
      geometry.coordinates.map(([lon, lat]) => [lon, lat]),
      {
        type: getVesselType(properties?.vesselType ?? 0),
        lengthM: normalizeLengthM(properties?.length ?? null),
      },
    ),
  );
}

async function readGeoJson(path: string): Promise<z.infer<typeof routesSchema>> {
  const bytes = await readFile(path);
  const text = new TextDecoder().decode(/\.gz$/i.test(path) ? gunzipSync(bytes) : bytes);
  const result = routesSchema.safeParse(JSON.parse(text));
  if (!result.success) throw new Error(describeFirstIssue(result.error));
  return result.data;
}
