import { connect, type Socket } from 'node:net';
import { Logger } from '@nestjs/common';
import split from 'split2';
import type { Clock } from '../../common/clock.js';
import { getErrorMessage } from '../../common/errors.js';
import { SECOND_MS } from '../../common/units.js';
import type { FeedSource, ReportSink } from './feed-source.js';
import { NmeaDecoder } from './nmea-decoder.js';
import { RetryBackoff } from './retry-backoff.js';

/** A sentence has at most 82 characters, and its tag block about as many. */
const MAX_LINE_LENGTH = 1024;
/** Discards an endless line as it arrives, in place of buffering it. */
const SPLIT_OPTIONS = { maxLength: MAX_LINE_LENGTH, skipOverflow: true };
export const SILENCE_TIMEOUT_MS = 90 * SECOND_MS;

/** Reads AIS sentences from a TCP server, and reconnects when the connection fails or yields no report. */
export class NmeaFeed implements FeedSource {
  readonly readIntervalMs = SECOND_MS;
  private readonly logger = new Logger(NmeaFeed.name);
  private readonly decoder = new NmeaDecoder();
  private readonly backoff = new RetryBackoff();
  private socket: Socket | null = null;
  private lastActivityTimeMs = 0;

  constructor(
    private readonly url: URL,
    private readonly sink: ReportSink,
    private readonly clock: Clock,
  ) {
    if (!url.port) throw new Error('VESSEL_FEED_URL: a tcp:// address must have a port');
  }

  readReports(): void {
    const nowMs = this.clock.getTimeMs();
    if (!this.socket && this.backoff.isRetryDue(nowMs)) this.openSocket();
    if (this.socket && nowMs - this.lastActivityTimeMs > SILENCE_TIMEOUT_MS) {
      this.scheduleReconnect(this.socket, `no report for ${SILENCE_TIMEOUT_MS} ms`);
    }
  }

  closeConnection(): void {
    this.socket?.destroy();
    this.socket = null;
  }

  private openSocket(): void {
    // URL keeps the brackets of an IPv6 address.
    const socket = connect(Number(this.url.port), this.url.hostname.replaceAll(/[[\]]/g, ''));
    this.socket = socket;
    this.lastActivityTimeMs = this.clock.getTimeMs();
    socket.on('error', (error) => this.scheduleReconnect(socket, getErrorMessage(error)));
    socket.on('close', () => this.scheduleReconnect(socket, 'closed by the peer'));
    socket.pipe(split(SPLIT_OPTIONS)).on('data', (line: string) => this.readLine(line));
    // Node reads up to 2 MB from a busy socket in one turn. Pausing lets requests in between chunks.
    socket.on('data', () => {
      socket.pause();
      setImmediate(() => socket.resume());
    });
  }

  private readLine(line: string): void {
    const nowMs = this.clock.getTimeMs();
    const result = line.length > MAX_LINE_LENGTH ? 'invalid' : this.decoder.decodeLine(line, nowMs);
    if (result === 'invalid') {
      this.sink.countInvalidRecord();
    } else if (result !== 'ignored') {
      this.lastActivityTimeMs = nowMs;
      this.backoff.recordSuccess();
      this.sink.addReport(result);
    }
  }

  private scheduleReconnect(socket: Socket, reason: string): void {
    if (socket !== this.socket) return;
    this.closeConnection();
    this.logger.warn(`Vessel feed connection lost: ${reason}`);
    this.backoff.recordFailure(this.clock.getTimeMs());
  }
}
