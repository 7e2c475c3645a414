import { LRUCache } from 'lru-cache';
import { SECOND_MS } from '../../common/units.js';
import { decodeAisPayload, type DecodeResult } from './ais-payload.js';

/** A sentence has at most 82 characters, and its tag block about as many. */
export const MAX_LINE_LENGTH = 1024;
/** Captures the checksummed text, and in it the fragment count, fragment number, sequence id, channel and payload. */
const SENTENCE_PATTERN = /!(\w\wVD[MO],([1-9]),([1-9]),(\d{0,2}),(\w?),([0-W`-w]*),\d)\*([\dA-Fa-f]{2})/;
const OTHER_SENTENCE_PATTERN = /(?:^|[\\ ])\$[A-Z]{2}/;
const TAG_BLOCK_SOURCE_PATTERN = /[\\,]s:([^,*]*)/;
const TAG_BLOCK_GROUP_PATTERN = /[\\,]g:\d+-\d+-(\d+)/;
/** A Unix time has 10 digits of seconds. Milliseconds, microseconds or nanoseconds follow, with or without a point. */
const UNIX_TIME = String.raw`(\d{10})(?:\.(\d+)|((?:\d{3}){1,3}))?(?!\d)`;
/** A tag block's `c:` parameter, or the time that a logger puts first on the line. */
const LEADING_TIME_PATTERN = new RegExp(String.raw`(?:^|[\\,]c:)${UNIX_TIME}`);
/** The U.S. Coast Guard's format has the time as the last field after the checksum. */
const TRAILING_TIME_PATTERN = new RegExp(String.raw`[,; \t]${UNIX_TIME}\s*$`);

const MAX_PENDING_MESSAGE_COUNT = 1000;
/** Sequence ids repeat within seconds, so an older fragment belongs to another message. */
const MAX_FRAGMENT_GAP_MS = 10 * SECOND_MS;
/** Shorter, because a later fragment on its own is usually the end of a message whose start was lost. */
const MAX_REVERSED_FRAGMENT_GAP_MS = 2 * SECOND_MS;

interface PendingMessage {
  /** Indexed by fragment number minus 1. */
  payloads: (string | null)[];
  expiryTimeMs: number;
  statedTimeMs: number | null;
}

/** Decodes AIS messages from NMEA 0183 lines. Fragments can interleave and arrive in any order. */
export class NmeaDecoder {
  private readonly pendingMessages = new LRUCache<string, PendingMessage>({ max: MAX_PENDING_MESSAGE_COUNT });

  /** `receivedAtMs` is the time of the fix unless the line states one. `sender` separates the senders to one port. */
  decodeLine(line: string, receivedAtMs: number, sender = ''): DecodeResult {
    if (line.length > MAX_LINE_LENGTH) return 'invalid';
    const match = SENTENCE_PATTERN.exec(line);
    if (!match) return !line.trim() || OTHER_SENTENCE_PATTERN.test(line) ? 'ignored' : 'invalid';
    const [
      sentence,
      body = '',
      fragmentCount,
      fragmentNumber,
      sequenceId,
      channel,
      payload = '',
      checksum = '',
    ] = match;
    if (getChecksum(body) !== Number.parseInt(checksum, 16)) return 'invalid';

    const prefix = line.slice(0, match.index);
    const statedTimeMs =
      parseTimeMs(LEADING_TIME_PATTERN, prefix) ??
      parseTimeMs(TRAILING_TIME_PATTERN, line.slice(match.index + sentence.length));
    if (fragmentCount === '1') return decodeAisPayload(payload, statedTimeMs ?? receivedAtMs);

    const fragmentIndex = Number(fragmentNumber) - 1;
    if (fragmentIndex >= Number(fragmentCount)) return 'invalid';
    // Within a tag block group, only the first line names its source.
    const origin = TAG_BLOCK_GROUP_PATTERN.exec(prefix) ?? TAG_BLOCK_SOURCE_PATTERN.exec(prefix);
    const key = [sender, origin?.[1], body.slice(0, 2), fragmentCount, sequenceId, channel].join();
    const pending = this.getPendingMessage(key, fragmentIndex, Number(fragmentCount), receivedAtMs);
    pending.payloads[fragmentIndex] = payload;
    pending.statedTimeMs ??= statedTimeMs;
    if (pending.payloads.includes(null)) return 'ignored';
    this.pendingMessages.delete(key);
    return decodeAisPayload(pending.payloads.join(''), pending.statedTimeMs ?? receivedAtMs);
  }

  private getPendingMessage(
    key: string,
    fragmentIndex: number,
    fragmentCount: number,
    nowMs: number,
  ): PendingMessage {
    const pending = this.pendingMessages.get(key);
    if (pending?.payloads[fragmentIndex] === null && nowMs <= pending.expiryTimeMs) return pending;
    const message: PendingMessage = {
      payloads: Array.from({ length: fragmentCount }, () => null),
      expiryTimeMs: nowMs + (fragmentIndex === 0 ? MAX_FRAGMENT_GAP_MS : MAX_REVERSED_FRAGMENT_GAP_MS),
      statedTimeMs: null,
    };
    this.pendingMessages.set(key, message);
    return message;
  }
}

/** Returns the XOR of the characters of `text`, as NMEA 0183 defines it. */
export function getChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) checksum ^= text.charCodeAt(index);
  return checksum;
}

function parseTimeMs(pattern: RegExp, text: string): number | null {
  const match = pattern.exec(text);
  return match && Math.round(Number(`${match[1]}.${match[2] ?? match[3] ?? 0}`) * SECOND_MS);
}
