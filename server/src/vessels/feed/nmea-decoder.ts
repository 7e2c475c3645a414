import ggencoder, { type AisMessage } from 'ggencoder';
import { LRUCache } from 'lru-cache';
import { SECOND_MS } from '../../common/units.js';
import {
  getVesselType,
  isMmsi,
  normalizeBeamM,
  normalizeLengthM,
  normalizeName,
  normalizePosition,
} from '../ais-values.js';
import type { VesselDetails, VesselReport } from '../vessel.js';

/** Captures the talker, fragment count, fragment number, sequence id, channel and payload. */
const SENTENCE_PATTERN = /!(\w\w)VD[MO],([1-9]),([1-9]),(\d{0,2}),(\w?),([0-W`-w]*),\d\*[\dA-Fa-f]{2}/;
const OTHER_SENTENCE_PATTERN = /(?:^|[\\ ])\$[A-Z]{2}/;
const TAG_BLOCK_SOURCE_PATTERN = /[\\,]s:([^,*]*)/;
const TAG_BLOCK_GROUP_PATTERN = /[\\,]g:\d+-\d+-(\d+)/;
/** A tag block's `c:` parameter, or the Unix time that a logger puts first on the line. */
const TIME_PATTERN = /(?:^|[\\,]c:)(\d{13}|\d{10}(?:\.\d+)?)(?!\d)/;
const MILLISECOND_TIME_PATTERN = /^\d{13}$/;

/** Payload characters up to the last field that is read. ggencoder reads missing bits as zeros. */
const MIN_PAYLOAD_LENGTHS: Record<string, number> = { 1: 23, 2: 23, 3: 23, 5: 45, 18: 23, 19: 51, 24: 27 };
const MAX_PENDING_MESSAGE_COUNT = 1000;
/** Sequence ids repeat within seconds, so an older first fragment belongs to another message. */
const MAX_FRAGMENT_GAP_MS = 10 * SECOND_MS;

/** `ignored` is a well-formed line with no report: a fragment, another AIS type or another NMEA sentence. */
export type DecodeResult = VesselReport | 'ignored' | 'invalid';

interface PendingMessage {
  session: object;
  fragmentCount: number;
  receivedAtMs: number;
  timeMs: number;
}

/** Decodes AIS types 1, 2, 3, 5, 18, 19 and 24 from NMEA 0183 lines. */
export class NmeaDecoder {
  /** Fragments from several receivers interleave, so each message has its own decoder state. */
  private readonly pendingMessages = new LRUCache<string, PendingMessage>({ max: MAX_PENDING_MESSAGE_COUNT });

  /** `receivedAtMs` is the time of the fix unless the line states one. */
  decodeLine(line: string, receivedAtMs: number): DecodeResult {
    const match = SENTENCE_PATTERN.exec(line);
    if (!match) return !line.trim() || OTHER_SENTENCE_PATTERN.test(line) ? 'ignored' : 'invalid';
    const [sentence, , fragmentCount, , , , payload = ''] = match;
    const prefix = line.slice(0, match.index);
    const timeMs = parseLineTimeMs(prefix) ?? receivedAtMs;
    if (fragmentCount !== '1') return this.decodeFragment(match, prefix, timeMs, receivedAtMs);
    if (!isSupportedPayload(payload)) return 'ignored';
    return createReport(new ggencoder.AisDecode(sentence), timeMs);
  }

  private decodeFragment(
    match: RegExpExecArray,
    prefix: string,
    timeMs: number,
    receivedAtMs: number,
  ): DecodeResult {
    const [sentence, talker, fragmentCount, fragmentNumber, sequenceId, channel, payload = ''] = match;
    // Within a tag block group, only the first line names its source.
    const origin = TAG_BLOCK_GROUP_PATTERN.exec(prefix) ?? TAG_BLOCK_SOURCE_PATTERN.exec(prefix);
    const key = [origin?.[1], talker, fragmentCount, sequenceId, channel].join();
    const pending =
      fragmentNumber === '1'
        ? { session: {}, fragmentCount: 0, receivedAtMs, timeMs }
        : this.pendingMessages.get(key);
    this.pendingMessages.delete(key);
    if (fragmentNumber === '1' && !isSupportedPayload(payload)) return 'ignored';
    if (!pending || receivedAtMs - pending.receivedAtMs > MAX_FRAGMENT_GAP_MS) return 'ignored';
    if (Number(fragmentNumber) !== pending.fragmentCount + 1) return 'invalid';

    const message = new ggencoder.AisDecode(sentence, pending.session);
    if (message.error) return 'invalid';
    if (fragmentNumber === fragmentCount) return createReport(message, pending.timeMs);
    this.pendingMessages.set(key, { ...pending, fragmentCount: pending.fragmentCount + 1 });
    return 'ignored';
  }
}

function parseLineTimeMs(prefix: string): number | null {
  const time = TIME_PATTERN.exec(prefix)?.[1];
  if (!time) return null;
  return MILLISECOND_TIME_PATTERN.test(time) ? Number(time) : Math.round(Number(time) * SECOND_MS);
}

/** The first character holds the message type. Other types are not decoded: ggencoder prints on some. */
function isSupportedPayload(payload: string): boolean {
  return payload.charCodeAt(0) - '0'.charCodeAt(0) in MIN_PAYLOAD_LENGTHS;
}

function createReport(message: AisMessage, timeMs: number): DecodeResult {
  const { aistype = 0, immsi: mmsi = 0, lat, lon, sog, cog, hdg: heading } = message;
  if (message.error || !isMmsi(mmsi)) return 'invalid';
  if (message.msglen < (MIN_PAYLOAD_LENGTHS[aistype] ?? Infinity)) return 'invalid';
  const hasDetails = message.shipname !== undefined || message.cargo !== undefined;
  return {
    mmsi,
    details: hasDetails ? getDetails(message) : undefined,
    position: normalizePosition({ timeMs, lat, lon, sog, cog, heading }),
  };
}

function getDetails({ shipname, cargo, length, width, dimA, dimC }: AisMessage): Partial<VesselDetails> {
  const lengthM = normalizeLengthM(length);
  return {
    name: normalizeName(shipname),
    type: cargo ? getVesselType(cargo) : undefined,
    lengthM,
    beamM: normalizeBeamM(width),
    // A distance of 0 means that the antenna's position is unknown.
    antennaToBowM: lengthM === null ? null : dimA || null,
    antennaToPortM: width ? dimC || null : null,
  };
}
