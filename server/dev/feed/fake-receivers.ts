import { z } from 'zod';
import type { Clock } from '../../src/common/clock.js';
import { SECOND_MS } from '../../src/common/units.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import type { FakeFeed } from './fake-feed.js';
import { FakeReceiver, type ReceiverOptions, receiverSchema } from './fake-receiver.js';
import { getStreamUrl, startStreamServer } from './stream-server.js';

const REPORT_INTERVAL_MS = 5 * SECOND_MS;
/** From the control server's port to that of the first receiver. */
const PORT_OFFSET = 9;

/** Parses a list such as `tcp?rangeKm=20,udp?lat=47.9&lon=-122.5&rangeKm=30&delayS=40`. */
export const receiverListSchema = z
  .string()
  .transform((text): unknown[] =>
    text.split(',').map((entry) => {
      const [protocol, query] = entry.trim().split('?');
      return { protocol, ...Object.fromEntries(new URLSearchParams(query)) };
    }),
  )
  .pipe(z.array(receiverSchema));

/** Serves the fake feed through the receivers that `DEV_FEED` lists. */
export class FakeReceivers {
  private readonly receivers: FakeReceiver[];

  constructor(
    options: ReceiverOptions[],
    private readonly feed: FakeFeed,
    private readonly clock: Clock,
    private readonly controlUrl: string,
  ) {
    this.receivers = options.map((receiverOptions) => new FakeReceiver(receiverOptions));
  }

  listUrls(): string[] {
    return this.receivers.map(({ options: { protocol } }, index) =>
      protocol === 'http'
        ? `${this.controlUrl}/feed/vessels?receiver=${index}`
        : getStreamUrl(protocol, this.getPort(index)),
    );
  }

  takePolledRecords(receiverIndex: number): JsonFeedRecord[] {
    this.distributeRecords();
    return this.receivers[receiverIndex]?.takeDueRecords(this.clock.getTimeMs()) ?? [];
  }

  /** Returns a line for each stream, with its address. */
  async startStreams(): Promise<string[]> {
    const lines: string[] = [];
    for (const [index, receiver] of this.receivers.entries()) {
      const { protocol } = receiver.options;
      if (protocol === 'http') continue;
      const server = await startStreamServer(protocol, this.getPort(index));
      lines.push(`Vessel source: ${server.url}`);
      setInterval(() => {
        if (server.hasClient()) server.sendMessages(receiver.takeDueMessages(this.clock.getTimeMs()));
      }, SECOND_MS);
    }
    if (lines.length > 0) setInterval(() => this.distributeRecords(), REPORT_INTERVAL_MS);
    return lines;
  }

  private distributeRecords(): void {
    const records = this.feed.takeRecords();
    for (const receiver of this.receivers) receiver.addRecords(records);
  }

  private getPort(receiverIndex: number): number {
    return Number(new URL(this.controlUrl).port) + PORT_OFFSET + receiverIndex;
  }
}
