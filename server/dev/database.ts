import { existsSync } from 'node:fs';
import pg from 'pg';
import { getErrorMessage } from '../src/common/errors.js';
import { createDataSource } from '../src/database/data-source.js';

/** Relative to the server's directory, in which every command runs. */
const ENV_FILE = '.env';
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/wakefront_dev';

const FIXES_BY_ERROR_CODE: Record<string, string> = {
  '28P01': 'Put the right user and password in DATABASE_URL in server/.env.',
  '28000': 'Put a role that may log in in DATABASE_URL in server/.env.',
  '42501': 'Give the role the CREATEDB privilege.',
};
const DEFAULT_FIX = 'Start PostgreSQL, or set DATABASE_URL in server/.env.';

export function getDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the address of the database `name` on the dev database's server. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = name;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfAbsent(name: string, templateName = 'template1'): Promise<void> {
  const existing = await queryServer('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (existing.rowCount) return;
  await queryServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

/** Creates the database `name` if it is absent, applies the pending migrations and returns its address. */
export async function prepareDatabase(name: string): Promise<string> {
  await createDatabaseIfAbsent(name);
  const databaseUrl = getDatabaseUrl(name);
  const dataSource = await createDataSource(databaseUrl).initialize();
  await dataSource.runMigrations().finally(() => dataSource.destroy());
  return databaseUrl;
}

/** Runs `sql` on a new connection to the maintenance database. */
export async function queryServer(sql: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    const fix = (error instanceof pg.DatabaseError && FIXES_BY_ERROR_CODE[error.code ?? '']) || DEFAULT_FIX;
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port}: ${getErrorMessage(error)}. ${fix}`,
      {
        cause: error,
      },
    );
  } finally {
    await client.end();
  }
}
