import { Socket } from 'node:net';
import type { PoolConfig } from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';

/** Also bounds the wait for a free connection of the pool. */
export const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
/** PostgreSQL gets this long to report its own timeout before the socket is closed. */
const SOCKET_TIMEOUT_MARGIN_MS = 2 * SECOND_MS;

export interface DatabaseTimeouts {
  /** For one statement, and for the pause between two statements of a transaction. */
  statementMs: number;
  lockMs: number;
}

export const SERVER_TIMEOUTS: DatabaseTimeouts = { statementMs: 10 * SECOND_MS, lockMs: 5 * SECOND_MS };
/** A migration can index weeks of fixes, but while it waits for a table lock, the servers wait behind it. */
export const COMMAND_TIMEOUTS: DatabaseTimeouts = { statementMs: HOUR_MS, lockMs: MINUTE_MS };

export function createPoolOptions({ statementMs, lockMs }: DatabaseTimeouts = SERVER_TIMEOUTS): PoolConfig {
  return {
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // The pool closes an unused connection before its socket would time out.
    idleTimeoutMillis: statementMs,
    stream: () => createSocket(statementMs + SOCKET_TIMEOUT_MARGIN_MS),
    // PgBouncer rejects these settings as startup parameters.
    onConnect: (client) =>
      client.query(`
        SET statement_timeout = ${statementMs};
        SET idle_in_transaction_session_timeout = ${statementMs};
        SET tcp_user_timeout = ${statementMs};
        SET lock_timeout = ${lockMs}`),
  };
}

export function createConnectionOptions(databaseUrl: string, timeouts: DatabaseTimeouts): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    extra: createPoolOptions(timeouts),
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}

/**
 * A frozen PostgreSQL enforces no timeout. The `query_timeout` of pg is no substitute: it keeps the connection,
 * which can then return to the pool inside an open transaction.
 */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () =>
    socket.destroy(new Error(`PostgreSQL sent no response within the timeout of ${timeoutMs} ms`)),
  );
}
