import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Relays TCP to the database. While it is stopped, its clients see what they would during a restart. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isStopped = false;
  const server = createServer((client) => {
    if (isStopped) return client.resetAndDestroy();
    const upstream = connect(Number(target.port || DEFAULT_POSTGRES_PORT), target.hostname);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ] as const) {
      sockets.add(source);
      source.on('error', () => destination.destroy()).pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopProxy() {
    isStopped = true;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  onTestFinished(() => {
    stopProxy();
    server.close();
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { databaseUrl: proxyUrl.href, stopProxy, resumeProxy: () => void (isStopped = false) };
}
