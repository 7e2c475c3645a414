import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';
import { FakeFeed } from '../../dev/feed/fake-feed.js';
import type { ShipRequest } from '../../dev/feed/injected-ship.js';
import type { RecordSource } from '../../dev/feed/record-source.js';
import { ManualClock } from './manual-clock.js';
import { startTestServer, type TestServerOptions } from './test-server.js';

/** Serves `listener` on loopback until the current test ends, and returns its address. */
export async function startHttpServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Starts the application on a fake feed that is live along the bundled lanes and by default has no ship under way. */
export async function startTestServerWithFeed(
  options: TestServerOptions = {},
  getTrafficRecords?: RecordSource,
) {
  const clock = options.clock ?? new ManualClock();
  const feed = new FakeFeed(clock, getTrafficRecords);
  const feedUrl = await startHttpServer((_request, response) =>
    response.end(JSON.stringify(feed.takeRecords())),
  );
  const server = await startTestServer({
    ...options,
    clock,
    environment: { VESSEL_FEED_URL: feedUrl, ...options.environment },
  });

  /** Adds a ship, by default of 300 m at 18 kn, and returns its `mmsi`, `passTimeMs` and `arrivalTimeMs`. */
  async function injectShip(request: ShipRequest) {
    const ship = feed.injectShip(request);
    await server.runCycle();
    return ship;
  }

  await server.runCycle();
  return { ...server, feed, feedUrl, injectShip };
}

export type TestServerWithFeed = Awaited<ReturnType<typeof startTestServerWithFeed>>;
