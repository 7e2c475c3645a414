import { onTestFinished } from 'vitest';
import { ReceiverNetwork } from '../../dev/feed/receiver-network.js';
import { FeedIngester } from '../../src/vessels/feed/feed-ingester.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import { startTestServer, type TestServerOptions } from './test-server.js';

/** Starts the application on the stream sources of `receiverList`, which has the form of `DEV_FEED`. */
export async function startTestServerWithReceivers(receiverList: string, options: TestServerOptions = {}) {
  const network = await ReceiverNetwork.start(receiverList);
  onTestFinished(() => network.close());
  const server = await startTestServer({
    ...options,
    environment: { VESSEL_FEED_URL: network.getFeedUrl() },
  });
  const ingester = server.app.get(FeedIngester);
  await server.runCycle();

  return {
    ...server,
    network,
    /** Delivers `records` to every receiver in range, then runs a cycle. */
    async deliverRecords(records: JsonFeedRecord[]) {
      await network.deliverRecords(records, server.clock.timeMs, ingester);
      await server.runCycle();
    },
    /** Sends NMEA lines or AISStream frames from the first receiver, then runs a cycle. */
    async deliverMessages(messages: string[]) {
      await network.deliverMessages([messages], ingester);
      await server.runCycle();
    },
  };
}
