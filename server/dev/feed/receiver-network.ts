import { setTimeout as sleep } from 'node:timers/promises';
import { chunk, sum, sumBy } from 'es-toolkit';
import { SECOND_MS } from '../../src/common/units.js';
import type { FeedIngester } from '../../src/vessels/feed/feed-ingester.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import { FakeReceiver } from './fake-receiver.js';
import { receiverListSchema } from './fake-receivers.js';
import { startStreamServer, type StreamServer } from './stream-server.js';

/** Fits the default receive buffer of a UDP socket on Linux. */
const BATCH_MESSAGE_COUNT = 480;
const POLL_INTERVAL_MS = 1;
const DELIVERY_TIMEOUT_MS = 20 * SECOND_MS;
const FIRST_FRAGMENT_PATTERN = /!AIVDM,2,1,/;

interface Link {
  receiver: FakeReceiver;
  server: StreamServer;
}

/** Receivers on real sockets, for a server in the same process whose clock the caller controls. */
export class ReceiverNetwork {
  private constructor(readonly links: Link[]) {}

  /** `receiverList` has the form of `DEV_FEED`, without `http`. */
  static async start(receiverList: string): Promise<ReceiverNetwork> {
    const links: Link[] = [];
    for (const options of receiverListSchema.parse(receiverList)) {
      if (options.protocol === 'http') throw new Error('receiverList must contain only stream protocols');
      links.push({ receiver: new FakeReceiver(options), server: await startStreamServer(options.protocol) });
    }
    return new ReceiverNetwork(links);
  }

  getFeedUrl(): string {
    return this.links.map(({ server }) => server.url).join();
  }

  /** Passes `records` to every receiver, and resolves when the server has read what is due at `nowMs`. */
  async deliverRecords(records: JsonFeedRecord[], nowMs: number, ingester: FeedIngester): Promise<void> {
    for (const { receiver } of this.links) receiver.addRecords(records);
    await this.deliverMessages(
      this.links.map(({ receiver }) => receiver.takeDueMessages(nowMs)),
      ingester,
    );
  }

  /** Sends each link its messages, all links at once, and resolves when the server has read them. */
  async deliverMessages(messagesByLink: string[][], ingester: FeedIngester): Promise<void> {
    await Promise.all(
      this.links.map(async ({ server }, index) => {
        const getReadCount = (): number => {
          const health = ingester.getSourceHealths()[index];
          return health ? health.acceptedCount + sum(Object.values(health.rejectedCounts)) : 0;
        };
        await waitUntil(() => server.hasClient() && ingester.getSourceHealths()[index]?.isConnected === true);
        for (const batch of chunk(messagesByLink[index] ?? [], BATCH_MESSAGE_COUNT)) {
          const expectedCount =
            getReadCount() + sumBy(batch, (line) => (FIRST_FRAGMENT_PATTERN.test(line) ? 0 : 1));
          server.sendMessages(batch);
          await waitUntil(() => getReadCount() >= expectedCount);
        }
      }),
    );
  }

  close(): void {
    for (const { server } of this.links) server.close();
  }
}

async function waitUntil(isDone: () => boolean): Promise<void> {
  const deadlineMs = performance.now() + DELIVERY_TIMEOUT_MS;
  while (!isDone()) {
    if (performance.now() > deadlineMs)
      throw new Error(`The server did not read a source within ${DELIVERY_TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
