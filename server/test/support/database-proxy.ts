import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { getDatabaseName, queryServer } from '../../dev/database.js';

const DEFAULT_POSTGRES_PORT = 5432;
const TERMINATE_TIMEOUT_MS = 10_000;

/** The shutdown modes of `pg_ctl`. */
export type ShutdownMode = 'fast' | 'immediate';

/** Returns the ErrorResponse with which PostgreSQL responds to a startup message while it starts. */
function createStartingUpError() {
  const fields = Buffer.from('SFATAL\0C57P03\0Mthe database system is starting up\0\0');
  const header = Buffer.from('E\0\0\0\0');
  header.writeInt32BE(Int32Array.BYTES_PER_ELEMENT + fields.length, 1);
  return Buffer.concat([header, fields]);
}

/**
 * Relays TCP to the database, and simulates a restart between `stopDatabase` and `startDatabase`.
 *
 * - `fast`: PostgreSQL ends each session with error 57P01, and a new connection gets error 57P03.
 * - `immediate`: each session's socket closes, and a new connection is reset.
 */
export async function startDatabaseProxy(databaseUrl: string, mode: ShutdownMode) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isStopped = false;

  function rejectConnection(client: Socket) {
    if (mode === 'immediate') client.resetAndDestroy();
    else client.on('error', () => client.destroy()).once('data', () => client.end(createStartingUpError()));
  }

  function relayConnection(client: Socket) {
    const upstream = connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(source);
      source.on('error', () => destination.destroy()).pipe(destination);
    }
  }

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  /** Stops relaying on the open connections without closing them, as when either process is frozen. */
  function freezeConnections() {
    for (const socket of sockets)
      socket
        .unpipe()
        .removeAllListeners('error')
        .on('error', () => socket.destroy());
  }

  async function terminateSessions() {
    await queryServer(
      `SELECT pg_terminate_backend(pid, ${TERMINATE_TIMEOUT_MS}) FROM pg_stat_activity WHERE datname = $1`,
      [getDatabaseName(databaseUrl)],
    );
  }

  async function stopDatabase() {
    isStopped = true;
    if (mode === 'fast') await terminateSessions();
    else destroySockets();
  }

  const server = createServer((client) => (isStopped ? rejectConnection(client) : relayConnection(client)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    destroySockets();
    server.close();
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    freezeConnections,
    stopDatabase,
    startDatabase: () => void (isStopped = false),
  };
}
