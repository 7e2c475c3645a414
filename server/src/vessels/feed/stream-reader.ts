import { unescape } from 'node:querystring';
import type { Clock } from '../../common/clock.js';
import { SECOND_MS } from '../../common/units.js';
import type { DecodeResult } from './ais-payload.js';
import { decodeAisStreamFrame } from './aisstream.js';
import { type Connection, openConnection } from './connections.js';
import type { FeedReader, ReaderListener } from './feed-reader.js';
import { NmeaDecoder } from './nmea-decoder.js';
import { RetryBackoff } from './retry-backoff.js';
import type { SourceSettings } from './source-settings.js';

export const SILENCE_TIMEOUT_MS = 90 * SECOND_MS;
const MAX_REASON_LENGTH = 200;
/** A shorter value in an address is an option rather than a key. */
const MIN_KEY_LENGTH = 4;

/** Reads a TCP, UDP or WebSocket source, and reconnects when the connection fails or yields no report. */
export class StreamReader implements FeedReader {
  private readonly decoder = new NmeaDecoder();
  private readonly backoff = new RetryBackoff();
  private connection: Connection | null = null;
  private lastActivityTimeMs = 0;

  constructor(
    private readonly settings: SourceSettings,
    private readonly listener: ReaderListener,
    private readonly clock: Clock,
  ) {}

  startReading(): void {
    const nowMs = this.clock.getTimeMs();
    const isSilent = nowMs - this.lastActivityTimeMs > SILENCE_TIMEOUT_MS;
    // A dead connection looks like a quiet receiver, which must not be made to wait. A UDP port cannot die.
    if (isSilent && !this.settings.url.startsWith('udp:')) this.stopReading();
    if (!this.connection && this.backoff.isRetryDue(nowMs)) this.connect();
  }

  markDue(): void {}

  async waitForPoll(): Promise<void> {}

  stopReading(): void {
    const { connection } = this;
    this.connection = null;
    connection?.close();
  }

  private connect(): void {
    this.lastActivityTimeMs = this.clock.getTimeMs();
    const connection = openConnection(this.settings, {
      onOpen: () => this.listener.recordConnection(),
      onText: (text, sender) => {
        if (connection === this.connection) this.readText(text, sender);
      },
      onClose: (reason) => {
        if (connection === this.connection) this.handleFailure(reason);
      },
    });
    this.connection = connection;
  }

  private readText(text: string, sender: string | undefined): void {
    const nowMs = this.clock.getTimeMs();
    if (this.settings.format === 'nmea') {
      for (const line of text.split(/[\r\n]+/))
        this.handleResult(this.decoder.decodeLine(line, nowMs, sender), nowMs);
      return;
    }
    const result = decodeAisStreamFrame(text, nowMs);
    if (typeof result === 'object' && 'error' in result) this.handleFailure(`rejected: ${result.error}`);
    else this.handleResult(result, nowMs);
  }

  private handleResult(result: DecodeResult, nowMs: number): void {
    if (result === 'invalid') {
      this.listener.countInvalidRecord();
    } else if (result !== 'ignored') {
      this.lastActivityTimeMs = nowMs;
      this.backoff.recordSuccess();
      this.listener.addReport(result);
    }
  }

  private handleFailure(reason: string): void {
    this.stopReading();
    this.backoff.recordFailure(this.clock.getTimeMs());
    this.listener.recordFailure(removeKeys(reason, new URL(this.settings.url)).slice(0, MAX_REASON_LENGTH));
  }
}

/** A server can quote the key in its reason for rejecting it. */
function removeKeys(text: string, { username, password, searchParams }: URL): string {
  return [unescape(username), unescape(password), ...searchParams.values()]
    .filter((key) => key.length >= MIN_KEY_LENGTH)
    .reduce((redactedText, key) => redactedText.replaceAll(key, '[key]'), text);
}
