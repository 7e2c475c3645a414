import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { COVERAGE_REGIONS } from '../../geography/coverage.js';
import {
  isMmsi,
  normalizeAisDetails,
  normalizeNavigationalStatus,
  normalizePosition,
  normalizeUtcSecond,
} from '../ais-values.js';
import type { VesselReport } from '../vessel.js';
import type { DecodeResult } from './ais-payload.js';

const CLASS_A_POSITION_TYPE = 'PositionReport';
const CLASS_B_POSITION_TYPES = ['StandardClassBPositionReport', 'ExtendedClassBPositionReport'];
const MESSAGE_TYPES = [
  CLASS_A_POSITION_TYPE,
  ...CLASS_B_POSITION_TYPES,
  'ShipStaticData',
  'StaticDataReport',
  'BaseStationReport',
  'AidsToNavigationReport',
];
/** Go's default time format, such as "2027-01-10 22:02:03.548559821 +0000 UTC". */
const GO_TIME_PATTERN = /^(\S+) (\S+) ([+-]\d\d)(\d\d)\b.*$/;

const numberSchema = z.number().nullish();
const textSchema = z.string().nullish();
const dimensionsSchema = z
  .object({ A: z.number(), B: z.number(), C: z.number(), D: z.number() })
  .transform(({ A, B, C, D }) => ({ bow: A, stern: B, port: C, starboard: D }))
  .optional();

/** The fields of all message types that are read. The types share their field names. */
const messageSchema = z.object({
  UserID: z.number().refine(isMmsi),
  Valid: z.literal(true).optional(),
  Latitude: numberSchema,
  Longitude: numberSchema,
  Sog: numberSchema,
  Cog: numberSchema,
  TrueHeading: numberSchema,
  Timestamp: numberSchema,
  NavigationalStatus: numberSchema,
  Name: textSchema,
  Type: numberSchema,
  Dimension: dimensionsSchema,
  MaximumStaticDraught: numberSchema,
  Destination: textSchema,
  ReportA: z.object({ Valid: z.boolean(), Name: textSchema }).optional(),
  ReportB: z.object({ Valid: z.boolean(), ShipType: numberSchema, Dimension: dimensionsSchema }).optional(),
});

const frameSchema = z.union([
  z.object({
    MessageType: z.string(),
    MetaData: z.object({ time_utc: z.string().optional() }).optional(),
    Message: z.record(z.string(), z.unknown()).optional(),
  }),
  z.object({ error: z.string() }),
]);

/** Returns the message that the server expects within 3 s of the connection. */
export function createSubscription(apiKey: string): string {
  return JSON.stringify({
    APIKey: apiKey,
    BoundingBoxes: COVERAGE_REGIONS.map(({ bbox: [west, south, east, north] }) => [
      [south, west],
      [north, east],
    ]),
    FilterMessageTypes: MESSAGE_TYPES,
  });
}

/** Decodes one WebSocket frame. The server sends `{ error }` before it closes a connection that it rejects. */
export function decodeAisStreamFrame(text: string, receivedAtMs: number): DecodeResult | { error: string } {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const frame = frameSchema.safeParse(json).data;
  if (!frame) return 'invalid';
  if ('error' in frame) return frame;
  const { MessageType: type, MetaData, Message } = frame;
  if (!MESSAGE_TYPES.includes(type)) return 'ignored';

  const message = messageSchema.safeParse(Message?.[type]).data;
  const statedTime = MetaData?.time_utc?.replace(GO_TIME_PATTERN, '$1T$2$3:$4');
  const timeMs = statedTime ? Date.parse(statedTime) : receivedAtMs;
  return message && !Number.isNaN(timeMs) ? createReport(type, message, timeMs) : 'invalid';
}

function createReport(type: string, message: z.infer<typeof messageSchema>, timeMs: number): VesselReport {
  const {
    Latitude: lat,
    Longitude: lon,
    Sog: sog,
    Cog: cog,
    TrueHeading: heading,
    ReportA,
    ReportB,
  } = message;
  const report: VesselReport = {
    mmsi: message.UserID,
    position: normalizePosition({ timeMs, lat, lon, sog, cog, heading }),
    utcSecond: normalizeUtcSecond(message.Timestamp),
  };
  if (CLASS_B_POSITION_TYPES.includes(type)) report.isClassB = true;
  if (type === CLASS_A_POSITION_TYPE) {
    report.isClassB = false;
    report.navigationalStatus = normalizeNavigationalStatus(message.NavigationalStatus);
  }
  if (ReportA?.Valid || ReportB?.Valid || message.Dimension) {
    report.details = normalizeAisDetails({
      name: ReportA?.Valid ? ReportA.Name : message.Name,
      shipType: ReportB?.Valid ? ReportB.ShipType : message.Type,
      dimensionsM: ReportB?.Valid ? ReportB.Dimension : message.Dimension,
      draughtM: message.MaximumStaticDraught,
      destination: message.Destination,
    });
  }
  return report;
}
