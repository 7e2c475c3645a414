import { extname, join } from 'node:path';
import { DataSource } from 'typeorm';
import { COMMAND_TIMEOUTS, createConnectionOptions } from './connection-options.js';

const SOURCE_DIRECTORY = join(import.meta.dirname, '..');
const MODULE_EXTENSION = extname(import.meta.filename);

/** Returns a data source with every entity and migration, for commands that run outside the Nest application. */
export function createDataSource(databaseUrl: string): DataSource {
  return new DataSource({
    ...createConnectionOptions(databaseUrl, COMMAND_TIMEOUTS),
    entities: [join(SOURCE_DIRECTORY, `**/*.entity${MODULE_EXTENSION}`)],
    migrations: [join(SOURCE_DIRECTORY, `migrations/*${MODULE_EXTENSION}`)],
  });
}
