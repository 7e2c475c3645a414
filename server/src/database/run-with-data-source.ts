import { type DataSource, MigrationExecutor } from 'typeorm';
import { getErrorMessage } from '../common/errors.js';
import { databaseSettingsSchema, parseEnvironment } from '../settings/settings.js';
import { createDataSource } from './data-source.js';

type DatabaseCommand<Result> = (dataSource: DataSource) => Promise<Result>;

/** Runs `command` against `DATABASE_URL`, whatever its schema, and closes the connection afterwards. */
export async function runWithConnection<Result>(command: DatabaseCommand<Result>): Promise<Result> {
  const dataSource = createDataSource(parseEnvironment(databaseSettingsSchema, process.env).DATABASE_URL);
  await dataSource.initialize().catch((error: unknown) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${getErrorMessage(error)}`, { cause: error });
  });
  try {
    return await command(dataSource);
  } finally {
    await dataSource.destroy();
  }
}

/** Runs an operator command, which needs the schema of this release. */
export function runWithDataSource<Result>(command: DatabaseCommand<Result>): Promise<Result> {
  return runWithConnection(async (dataSource) => {
    await assertMigrated(dataSource);
    return command(dataSource);
  });
}

export async function assertMigrated(dataSource: DataSource): Promise<void> {
  const { length } = await new MigrationExecutor(dataSource).getPendingMigrations();
  if (length > 0)
    throw new Error(`The database has ${length} pending migrations. Run "npm run migrate" first.`);
}
