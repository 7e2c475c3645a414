import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { resolveDataFile } from '../common/data-files.js';
import { latitudeSchema, longitudeSchema } from '../common/schemas.js';

export const lonLatSchema = z.tuple([longitudeSchema, latitudeSchema]);

/** Reads and validates a JSON file of `server/data`. */
export function readDataFile<Data>(relativePath: string, schema: z.ZodType<Data>): Data {
  return schema.parse(JSON.parse(readFileSync(resolveDataFile(relativePath), 'utf8')));
}
