import type { DataSource } from 'typeorm';
import { databaseSettingsSchema, parseEnvironment } from '../settings/settings.js';
import { createDataSource } from './data-source.js';

/** Runs an operator command against `DATABASE_URL` and closes the connection afterwards. */
export async function runWithDataSource<Result>(
  run: (dataSource: DataSource) => Promise<Result>,
): Promise<Result> {
  const dataSource = await createDataSource(
    parseEnvironment(databaseSettingsSchema, process.env).DATABASE_URL,
  ).initialize();
  try {
    return await run(dataSource);
  } finally {
    await dataSource.destroy();
  }
}
