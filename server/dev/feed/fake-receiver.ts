import { partition } from 'es-toolkit';
import { z } from 'zod';
import { getDistanceM } from '../../src/common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../../src/common/units.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';
import { encodeAisStream, encodeNmea, type MessageKind } from './ais-encoder.js';
import { STREAM_PROTOCOLS } from './stream-server.js';

const DETAILS_INTERVAL_MS = 6 * MINUTE_MS;
/** An older record is part of a backlog, and needs its time in a tag. */
const MAX_UNTAGGED_AGE_MS = 50 * SECOND_MS;

export const receiverSchema = z.strictObject({
  protocol: z.enum(['http', ...STREAM_PROTOCOLS]),
  lat: z.coerce.number().default(47.66),
  lon: z.coerce.number().default(-122.44),
  rangeKm: z.coerce.number().positive().optional(),
  delayS: z.coerce.number().min(0).default(0),
});
export type ReceiverOptions = z.infer<typeof receiverSchema>;

/** A receiver that hears the records within its range, and passes them on after its delay. */
export class FakeReceiver {
  private queuedRecords: JsonFeedRecord[] = [];
  private readonly detailsTimesMs = new Map<number, number>();

  constructor(readonly options: ReceiverOptions) {}

  addRecords(records: JsonFeedRecord[]): void {
    const { rangeKm } = this.options;
    const isInRange = ({ lat, lon }: JsonFeedRecord): boolean =>
      rangeKm === undefined || getDistanceM(this.options, { lat: lat ?? 0, lon: lon ?? 0 }) <= rangeKm * 1000;
    this.queuedRecords = this.queuedRecords.concat(records.filter(isInRange));
  }

  takeDueRecords(nowMs: number): JsonFeedRecord[] {
    if (this.options.delayS === 0) return this.queuedRecords.splice(0);
    const dueTimeMs = nowMs - this.options.delayS * SECOND_MS;
    const [dueRecords, laterRecords] = partition(
      this.queuedRecords,
      ({ updatedAt }) => Date.parse(updatedAt) <= dueTimeMs,
    );
    this.queuedRecords = laterRecords;
    return dueRecords;
  }

  /** Returns the due records as NMEA lines or AISStream frames. Neither states the delay. */
  takeDueMessages(nowMs: number): string[] {
    return this.takeDueRecords(nowMs).flatMap((record) => {
      const timeMs = Date.parse(record.updatedAt);
      const isBacklog = nowMs - timeMs > MAX_UNTAGGED_AGE_MS;
      return this.listMessageKinds(record, timeMs).flatMap((kind) => {
        if (this.options.protocol === 'aisstream')
          return encodeAisStream(record, kind, isBacklog ? timeMs : nowMs);
        return encodeNmea(record, kind).map((line) => (isBacklog ? `${timeMs} ${line}` : line));
      });
    });
  }

  private listMessageKinds({ mmsi, type }: JsonFeedRecord, timeMs: number): MessageKind[] {
    if (!type || timeMs - (this.detailsTimesMs.get(mmsi) ?? 0) < DETAILS_INTERVAL_MS) return ['position'];
    this.detailsTimesMs.set(mmsi, timeMs);
    return ['details', 'position'];
  }
}
