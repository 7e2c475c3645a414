import type { DataSourceOptions } from 'typeorm';
import { SECOND_MS } from '../common/units.js';

export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

export function createConnectionOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    // Ends the queries that wait on a database host that has vanished without closing its connections.
    extra: { keepAlive: true, keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS },
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}
