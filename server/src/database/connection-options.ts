import type { DataSourceOptions } from 'typeorm';
import { SECOND_MS } from '../common/units.js';

export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

export function createConnectionOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: {
      // Ends the queries that wait on a database host that has vanished without closing its connections.
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
      // PostgreSQL would spend four times as long compiling the alert queries as running them.
      options: '-c jit=off',
    },
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}
